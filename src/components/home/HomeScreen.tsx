import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon, useSetting } from '@/hooks/useSalon';
import { useAppSelector } from '@/hooks/useStore';
import { bookingsOn } from '@/rules/booking/diary';
import type { LocalTime } from '@/types/primitives';
import { minuteOf } from '@/utils/minutes';

import { BackupNudge } from '../backup/BackupNudge';
import { IconButton } from '../common/IconButton';
import { Logo } from '../common/Logo';
import { TabScreen } from '../layout/Screen';
import { FollowUpTiles } from './FollowUpTiles';
import { IncomeCard } from './IncomeCard';
import { NeedsCheckout } from './NeedsCheckout';
import { NextClientCard } from './NextClientCard';
import { Shortcuts } from './Shortcuts';
import { TodaysBookings } from './TodaysBookings';
import { UndecidedDeposits } from './UndecidedDeposits';

function partOfDay(now: LocalTime) {
  if (minuteOf(now) < minuteOf('12:00')) return 'morning';
  return minuteOf(now) < minuteOf('18:00') ? 'afternoon' : 'evening';
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { longDate, weekdayDate } = useFormats();
  const today = useToday();
  const salonName = useSetting('salonName');
  const greeting = useAppSelector(({ now }) => partOfDay(now));
  const bookings = useSalon((salon) => bookingsOn(salon, today));

  return (
    <TabScreen
      title={t(`home.greeting.${greeting}`)}
      subtitle={salonName ? `${weekdayDate(today)} · ${salonName}` : longDate(today)}
      leading={<Logo size={36} />}
      actions={
        <IconButton
          icon="bell-outline"
          tone="neutral"
          label={t('followUps.notification.title')}
          onPress={() => router.push('/follow-ups')}
        />
      }
    >
      <IncomeCard bookings={bookings} />
      <NextClientCard bookings={bookings} />
      <FollowUpTiles />
      <UndecidedDeposits />
      <NeedsCheckout />
      <TodaysBookings bookings={bookings} />
      <BackupNudge />
      <Shortcuts />
    </TabScreen>
  );
}
