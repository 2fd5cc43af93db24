import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBookingActions } from '@/hooks/booking/useBookingActions';
import { useCallPhone } from '@/hooks/client/useCallPhone';
import { useToday } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { isTimed } from '@/rules/booking/diary';
import { laterInSeries } from '@/rules/booking/status';
import type { Booking } from '@/types/booking';
import type { MessageKind } from '@/types/message';
import type { Day } from '@/types/primitives';
import { dayOf, daysBetween } from '@/utils/days';

import { ActionWell } from '../../common/ActionWell';
import { Button } from '../../common/Button';
import type { BookingPartProps } from './BookingSheets';

const ROW_BUTTON = { compact: true, variant: 'tinted', className: 'shrink grow' } as const;

function getMessageKind(booking: Booking, today: Day): MessageKind | undefined {
  if (booking.status === 'completed' && isTimed(booking)) return 'thanks';
  const daysAway = daysBetween(today, dayOf(booking.start));
  if (booking.status !== 'booked' || daysAway < 0) return undefined;
  return daysAway <= 1 ? 'reminder' : 'confirmation';
}

function ReleaseButtons({ booking, onOpen }: BookingPartProps) {
  const { t } = useTranslation();
  const { markNoShow, cancel } = useBookingActions(booking.id);
  const hasLater = useSalon((salon) => laterInSeries(salon, booking).length > 0);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...ROW_BUTTON}
        tone="danger"
        icon="account-off-outline"
        label={t('booking.status.noShow')}
        onPress={markNoShow}
      />
      <Button
        {...ROW_BUTTON}
        tone="neutral"
        icon="close-circle-outline"
        label={t('booking.actions.cancel')}
        onPress={() => (hasLater ? onOpen({ name: 'cancelSeries' }) : cancel({ andLater: false }))}
      />
    </View>
  );
}

export function BookingActions({ booking, client, onOpen }: BookingPartProps) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const today = useToday();
  const phone = client?.phone;
  const messageAction = {
    icon: 'message-text-outline',
    tone: 'info',
    label: t('booking.actions.message'),
    onPress: () => onOpen({ name: 'message', kind: getMessageKind(booking, today) }),
  } as const;
  const callAction = phone
    ? ({
        icon: 'phone-outline',
        tone: 'success',
        label: t('booking.actions.call'),
        onPress: () => callPhone(phone),
      } as const)
    : undefined;

  if (booking.status !== 'booked') {
    if (!client) return null;
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button {...ROW_BUTTON} {...messageAction} />
        {callAction && <Button {...ROW_BUTTON} {...callAction} />}
      </View>
    );
  }
  return (
    <>
      {client && (
        <View className="flex-row">
          <ActionWell {...messageAction} />
          {callAction && <ActionWell {...callAction} />}
          <ActionWell
            icon="calendar-arrow-right"
            label={t('booking.actions.move')}
            onPress={() => onOpen({ name: 'move' })}
          />
          <ActionWell
            icon="repeat"
            label={t('booking.actions.repeat')}
            onPress={() => onOpen({ name: 'repeat' })}
          />
        </View>
      )}
      <ReleaseButtons booking={booking} onOpen={onOpen} />
    </>
  );
}
