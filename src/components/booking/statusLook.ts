import { isTimed } from '@/rules/booking/diary';
import type { Booking } from '@/types/booking';
import type { Day } from '@/types/primitives';

const LOOKS = {
  booked: { tone: 'info', icon: 'clock-outline' },
  needsCheckout: { tone: 'warning', icon: 'cash-clock' },
  completed: { tone: 'success', icon: 'check-all' },
  imported: { tone: 'success', icon: 'tray-arrow-down' },
  noShow: { tone: 'danger', icon: 'account-off-outline' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
} as const;

function shownStatusOf(booking: Booking, today: Day): keyof typeof LOOKS {
  if (!isTimed(booking)) return 'imported';
  return booking.status === 'booked' && booking.start < today ? 'needsCheckout' : booking.status;
}

export function statusLookOf(booking: Booking, today: Day) {
  const status = shownStatusOf(booking, today);
  return { ...LOOKS[status], labelKey: `booking.status.${status}` as const };
}
