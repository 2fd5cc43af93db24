import type { Booking } from '@/types/booking';

// UNBUILT(portfolio)
export function BookingPhotos(_props: { booking: Booking }) {
  return null;
}
