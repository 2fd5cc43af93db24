import { DEFAULT_DURATION_MIN } from '@/constants/limits';
import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import type { LocalTime } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { addDays, dayOf } from '@/utils/days';
import { localTimeOf, minuteOf } from '@/utils/minutes';

import { freeSlotsOn, hasElapsed, type Schedule } from './availability';
import { findConflict, type Placement } from './conflicts';
import { durationOf, serviceKeyOf, servicesFor } from './services';

const SEARCH_DAYS = 28;

/** The wanted time if it is free, or else that day's closest slot still to come. */
export function nearestThatDay(salon: Schedule, wanted: Placement, now: LocalTime) {
  if (wanted.start >= now && !findConflict(salon, wanted)) return wanted.start;
  const [day, minute] = [dayOf(wanted.start), minuteOf(wanted.start)];
  const [closest] = freeSlotsOn(salon, day, wanted.durationMin, wanted.id)
    .filter((start) => !hasElapsed(day, start, now))
    .sort((a, b) => Math.abs(a - minute) - Math.abs(b - minute) || b - a);
  return closest === undefined ? undefined : localTimeOf(day, closest);
}

/** Tries the wanted day, then the day after, the day before, and so on outwards. */
function nearestFreeStart(salon: Schedule, wanted: Placement, now: LocalTime) {
  for (let distance = 0; distance <= SEARCH_DAYS; distance++) {
    for (const offset of new Set([distance, -distance])) {
      const start = localTimeOf(addDays(dayOf(wanted.start), offset), minuteOf(wanted.start));
      const found = nearestThatDay(salon, { ...wanted, start }, now);
      if (found) return found;
    }
  }
  return undefined;
}

/** The same services at the nearest free time one revisit interval on, and never before today. */
export function suggestRebooking(
  salon: Schedule & Tables<'presets'>,
  { booking, client, now }: { booking: Booking; client: Client; now: LocalTime },
) {
  const services = servicesFor(salon, booking.presetIds);
  const due = addDays(dayOf(booking.start), client.revisitDays);
  const day = due < dayOf(now) ? dayOf(now) : due;
  const wanted = {
    start: localTimeOf(day, minuteOf(booking.start)),
    durationMin: durationOf(services) || DEFAULT_DURATION_MIN,
  };
  return {
    clientId: client.id,
    presetIds: services.map(serviceKeyOf),
    day,
    start: nearestFreeStart(salon, wanted, now),
  };
}
