import type { Booking } from '@/types/booking';

// UNBUILT(money)
export function CheckoutSheet(_props: { booking: Booking; onClose: () => void }) {
  return null;
}
