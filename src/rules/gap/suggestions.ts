import { DEFAULT_DURATION_MIN } from '@/constants/limits';
import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import type { ServiceLine } from '@/types/preset';
import type { Day, LocalTime } from '@/types/primitives';
import type { SalonParts, Tables } from '@/types/salon';
import { dayOf, daysBetween, weekdayOf } from '@/utils/days';

import { hasElapsed } from '../booking/availability';
import { bookingsOn } from '../booking/diary';
import { durationOf, servicesFor } from '../booking/services';
import { getUnbookedClients } from '../followUp/overdue';
import { freeSlots, type Span } from '../slots';
import { visitsOf } from '../visits';
import { SAME_HOUR_MIN, usualMinuteOf, usualVisitOf, usualWeekdayOf } from './habits';

const MOST_SUGGESTIONS = 5;

/** Later than this she has probably gone elsewhere, and is suggested only to make up the five. */
const LAPSED_AFTER_DAYS = 90;

/** Her usual weekday and her usual hour each count as much as being half an interval late. */
const HABIT_WEIGHT = 0.5;

type GapSalon = SalonParts<'settings' | 'presets' | 'clients' | 'bookings'>;

export interface Gap {
  day: Day;
  span: Span;
}

export interface GapSuggestion {
  client: Client;
  services: ServiceLine[];
  /** The part of the gap to offer her. */
  span: Span;
  /** On the day of the gap. */
  daysPastDue: number;
  isUsualWeekday: boolean;
  /** The time at which she usually comes, when the offer is close to it. */
  usualMinute?: number;
}

function usualOrder(salon: Tables<'presets'>, visits: readonly Booking[]) {
  const usual = usualVisitOf(visits);
  if (!usual) return { services: [], durationMin: DEFAULT_DURATION_MIN };
  const services = servicesFor(salon, usual.presetIds);
  // Where a service has left the menu, allow what it took for whatever she has instead.
  const isOnMenu = services.length > 0 && services.length === usual.presetIds.length;
  return {
    services,
    durationMin: Math.max(durationOf(services), isOnMenu ? 0 : usual.durationMin),
  };
}

function offerTo(salon: GapSalon, client: Client, { day, span }: Gap, now: LocalTime) {
  const visits = visitsOf(salon, client.id);
  const { services, durationMin } = usualOrder(salon, visits);
  const stepMin = salon.settings.slotStepMin;
  const starts = freeSlots({ open: span.start, close: span.end, stepMin, durationMin, busy: [] });
  const open = starts.filter((minute) => !hasElapsed(day, minute, now));
  const usualMinute = usualMinuteOf(visits);
  const distance = (minute: number) => Math.abs(minute - (usualMinute ?? Infinity));
  const [habitual] = open
    .filter((minute) => distance(minute) <= SAME_HOUR_MIN)
    .sort((a, b) => distance(a) - distance(b));
  const start = habitual ?? open[0];
  if (start === undefined) return undefined;
  return {
    services,
    span: { start, end: start + durationMin },
    isUsualWeekday: usualWeekdayOf(visits) === weekdayOf(day),
    usualMinute: habitual === undefined ? undefined : usualMinute,
  };
}

const scoreOf = ({ client, daysPastDue, isUsualWeekday, usualMinute }: GapSuggestion) =>
  Math.min(daysPastDue / client.revisitDays, 1) +
  HABIT_WEIGHT * (Number(isUsualWeekday) + Number(usualMinute !== undefined));

/** Up to five clients who are due by that day, have nothing booked, and whose usual service fits. */
export function suggestForGap(salon: GapSalon, gap: Gap, now: LocalTime): GapSuggestion[] {
  const daysAhead = daysBetween(dayOf(now), gap.day);
  // Whoever cancelled or missed a booking that day is not asked to fill the gap that she left.
  const unavailable = new Set(bookingsOn(salon, gap.day).map(({ clientId }) => clientId));
  const regulars: GapSuggestion[] = [];
  const lapsed: GapSuggestion[] = [];

  for (const { client, days } of getUnbookedClients(salon, dayOf(now))) {
    const daysPastDue = days + daysAhead;
    const hasLapsed = days > LAPSED_AFTER_DAYS;
    if (hasLapsed && regulars.length + lapsed.length >= MOST_SUGGESTIONS) break;
    if (daysPastDue < 0 || unavailable.has(client.id)) continue;
    const offer = offerTo(salon, client, gap, now);
    if (offer) (hasLapsed ? lapsed : regulars).push({ client, daysPastDue, ...offer });
  }

  regulars.sort((a, b) => scoreOf(b) - scoreOf(a) || b.daysPastDue - a.daysPastDue);
  return [...regulars, ...lapsed].slice(0, MOST_SUGGESTIONS);
}
