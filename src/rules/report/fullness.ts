import type { Day, DayRange } from '@/types/primitives';
import type { SalonParts } from '@/types/salon';
import { dayOf, daysIn } from '@/utils/days';
import { sumBy } from '@/utils/sum';

import { workingSpansOn } from '../booking/availability';
import { bookingsOn, holdsTime } from '../booking/diary';
import { lastDaySoFar } from './periods';

/**
 * Minutes booked against minutes open, less time off. Days still to come and days before she kept
 * her diary here would only read as empty, so they are left out. Undefined when none remain.
 */
export function fullnessOf(
  salon: SalonParts<'settings' | 'timeOff' | 'bookings'>,
  range: DayRange,
  today: Day,
) {
  const startedOn = dayOf(salon.settings.onboardedAt ?? range.from);
  let [bookedMin, openMin] = [0, 0];
  for (const day of daysIn({ from: range.from, to: lastDaySoFar(range, today) })) {
    const booked = sumBy(bookingsOn(salon, day).filter(holdsTime), (each) => each.durationMin);
    bookedMin += booked;
    if (bookedMin === 0 && day < startedOn) continue;
    // Only her present hours are known, and she may have worked longer ones on that day.
    const open = sumBy(workingSpansOn(salon, day), ({ start, end }) => end - start);
    openMin += Math.max(open, booked);
  }
  return openMin > 0 ? { bookedMin, openMin } : undefined;
}
