import type { Booking } from '@/types/booking';

// UNBUILT(money)
export function BookingMoney(_props: { booking: Booking }) {
  return null;
}
