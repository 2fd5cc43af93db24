import type { Booking } from '@/types/booking';

// UNBUILT(booking)
export function AppointmentCard(_props: { booking: Booking; compact?: boolean }) {
  return null;
}
