import type { Booking } from '@/types/booking';

// UNBUILT(portfolio)
export function BookingNails(_props: { booking: Booking }) {
  return null;
}
