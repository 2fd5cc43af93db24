import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSalon } from '@/hooks/useSalon';
import { countRows } from '@/rules/salon/queries';
import type { Booking } from '@/types/booking';

import { AppointmentCard } from '../booking/AppointmentCard';
import { ImportClientsButton } from '../client/ImportClientsButton';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Section } from '../common/Section';

const addBooking = () => router.push('/booking/new');

export function TodaysBookings({ bookings }: { bookings: readonly Booking[] }) {
  const { t } = useTranslation();
  const hasClients = useSalon(({ clients }) => countRows(clients) > 0);
  if (bookings.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('home.bookings.none')}
        action={{ label: t('home.bookings.add'), onPress: addBooking }}
      >
        {!hasClients && <ImportClientsButton />}
      </EmptyState>
    );
  }
  return (
    <Section
      title={t('home.bookings.title')}
      trailing={
        <Button
          compact
          variant="quiet"
          icon="plus"
          label={t('home.bookings.add')}
          className="-my-2 -mr-2 max-w-[65%]"
          onPress={addBooking}
        />
      }
    >
      {bookings.map((booking) => (
        <AppointmentCard key={booking.id} booking={booking} />
      ))}
    </Section>
  );
}
