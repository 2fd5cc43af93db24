import type { Booking } from '@/types/booking';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import type { DayHours } from '@/types/settings';
import { dayOf } from '@/utils/days';

import { spanOf, stillBooked } from '../booking/diary';
import { checkHours, type HoursRefusal, openSpanOn } from '../hours';
import { updateSettings } from '../salon/changes';
import { accept, type Rule } from '../salon/rule';
import { contains } from '../slots';

export const bookingsOutside = (salon: Tables<'bookings'>, hours: DayHours[], today: Day) =>
  stillBooked(salon).filter((booking) => {
    const open = openSpanOn(hours, dayOf(booking.start));
    return booking.start >= today && !(open && contains(open, spanOf(booking)));
  });

/** Existing bookings are kept. The value is the future ones that now fall outside. */
export const changeHours: Rule<DayHours[], Booking[], HoursRefusal> = (
  salon,
  entered,
  { today },
) => {
  const checked = checkHours(entered);
  if (!checked.ok) return checked;
  const { hours } = checked;
  return accept('hoursChanged', [updateSettings({ hours })], bookingsOutside(salon, hours, today));
};
