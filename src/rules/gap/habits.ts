import type { Booking } from '@/types/booking';
import { dayOf, daysBetween, weekdayOf } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import { isTimed } from '../booking/diary';
import { serviceKeyOf } from '../booking/services';

/** Habits change, so only her latest visits count. They are given oldest first. */
const RECENT_VISITS = 6;

/** Two times of day this close are "about the same". */
export const SAME_HOUR_MIN = 60;

/** How far, as a share of her usual interval, a visit may stray and still keep the rhythm. */
const RHYTHM_TOLERANCE = 0.25;

const recentOf = (visits: readonly Booking[]) => visits.slice(-RECENT_VISITS).filter(isTimed);

/** The median, provided that at least two of the values, and more than half, lie close to it. */
function typicalOf(values: number[], toleranceAt: (median: number) => number) {
  const median = values.sort((a, b) => a - b)[Math.floor(values.length / 2)];
  if (median === undefined) return undefined;
  const close = values.filter((value) => Math.abs(value - median) <= toleranceAt(median));
  return close.length >= 2 && close.length > values.length / 2 ? median : undefined;
}

/** Her latest visit with the services that she has most often. */
export function usualVisitOf(visits: readonly Booking[]): Booking | undefined {
  const counts = new Map<string, number>();
  let usual: { visit: Booking; count: number } | undefined;
  for (const visit of recentOf(visits)) {
    const key = visit.services.map(serviceKeyOf).sort().join();
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    if (count >= (usual?.count ?? 0)) usual = { visit, count };
  }
  return usual?.visit;
}

export const usualWeekdayOf = (visits: readonly Booking[]) =>
  typicalOf(
    recentOf(visits).map(({ start }) => weekdayOf(dayOf(start))),
    () => 0,
  );

export const usualMinuteOf = (visits: readonly Booking[]) =>
  typicalOf(
    recentOf(visits).map(({ start }) => minuteOf(start)),
    () => SAME_HOUR_MIN,
  );

/** The days that she usually leaves between visits. Two bookings on one day are one visit here. */
export function usualIntervalOf(visits: readonly Booking[]) {
  const days = [...new Set(visits.map(({ start }) => dayOf(start)))].slice(-RECENT_VISITS);
  const intervals = days.slice(1).map((day, before) => daysBetween(days[before] ?? day, day));
  return typicalOf(intervals, (median) => median * RHYTHM_TOLERANCE);
}
