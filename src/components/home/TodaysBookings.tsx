import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/types/booking';

import { AppointmentCard } from '../booking/AppointmentCard';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Section } from '../common/Section';

const addBooking = () => router.push('/booking/new');

export function TodaysBookings({ bookings }: { bookings: readonly Booking[] }) {
  const { t } = useTranslation();
  if (bookings.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('home.bookings.none')}
        action={{ label: t('home.bookings.add'), onPress: addBooking }}
      />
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
          label={t('common.add')}
          aria-label={t('home.bookings.add')}
          className="-my-2 -mr-2"
          onPress={addBooking}
        />
      }
    >
      {bookings.map((booking) => (
        <AppointmentCard key={booking.id} compact booking={booking} />
      ))}
    </Section>
  );
}
