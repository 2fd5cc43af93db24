import { Redirect } from 'expo-router';

import { useRow } from '@/hooks/useSalon';

import { MissingScreen } from '../../layout/MissingScreen';
import { BookingForm } from './BookingForm';

export function EditBookingScreen({ id }: { id: string }) {
  const booking = useRow('bookings', id);
  if (!booking) return <MissingScreen />;
  if (booking.status !== 'booked') return <Redirect href={`/booking/${id}`} />;
  return <BookingForm draft={booking} booking={booking} />;
}
