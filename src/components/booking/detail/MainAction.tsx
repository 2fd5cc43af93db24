import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBookingActions } from '@/hooks/booking/useBookingActions';
import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useToday } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { useAppStore } from '@/hooks/useStore';
import { findConflict } from '@/rules/booking/conflicts';
import { suggestRebooking } from '@/rules/booking/nearest';
import { futureBookingsOf } from '@/rules/visits';
import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import { dayOf } from '@/utils/days';

import { Button } from '../../common/Button';
import { Text } from '../../common/Text';
import type { BookingPartProps } from './BookingSheets';

function Rebook({ booking, client }: { booking: Booking; client: Client }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const text = useScheduleText();
  const today = useToday();
  const next = useSalon((salon) => futureBookingsOf(salon, client.id, today)[0]);

  function rebook() {
    const { salon, now } = store.getState();
    const { presetIds, ...params } = suggestRebooking(salon, { booking, client, now });
    router.push({ pathname: '/booking/new', params: { ...params, presetIds: presetIds.join() } });
  }

  return (
    <>
      {next && (
        <Text size="caption" color="muted" className="text-center">
          {t('booking.nextBooking', { when: text.moment(next.start) })}
        </Text>
      )}
      <Button
        icon="calendar-refresh-outline"
        label={t('booking.actions.rebook')}
        onPress={rebook}
      />
    </>
  );
}

function Reinstate({ booking, onOpen }: BookingPartProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { reinstate } = useBookingActions(booking.id);
  return (
    <Button
      icon="backup-restore"
      label={t('booking.actions.reinstate')}
      onPress={() =>
        findConflict(store.getState().salon, booking) ? onOpen({ name: 'move' }) : reinstate()
      }
    />
  );
}

export function MainAction({ booking, client, onOpen }: BookingPartProps) {
  const { t } = useTranslation();
  const isFutureDay = dayOf(booking.start) > useToday();
  if (booking.status === 'completed') return client && <Rebook booking={booking} client={client} />;
  if (booking.status !== 'booked') return <Reinstate booking={booking} onOpen={onOpen} />;
  return (
    <Button
      icon="check"
      variant={isFutureDay ? 'tinted' : 'primary'}
      tone="success"
      label={t('booking.actions.complete')}
      onPress={() => onOpen({ name: 'checkout' })}
    />
  );
}
