import { NAIL_TROUBLES, NAILS } from '@/constants/nails';
import type { Booking } from '@/types/booking';
import type { NailChart, NailName, NailTrouble } from '@/types/nailChart';
import type { PortfolioItem } from '@/types/portfolio';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { dayOf } from '@/utils/days';

import { photosOfBooking } from '../portfolio/queries';
import { rowsOfClient } from '../salon/clientRows';
import { byStart } from '../visits';

const RECENT_VISIT_COUNT = 3;
const MIN_OCCURRENCES = 2;

export interface RecurringTrouble {
  /** The nails that had this trouble this many times. */
  nails: NailName[];
  /** `mixed` when it was something different each time. */
  trouble: NailTrouble | 'mixed';
  times: number;
  visits: number;
}

export interface LastSet {
  date: Day;
  chart?: NailChart;
  photos?: PortfolioItem;
}

interface HistoryQuery {
  clientId: string;
  today: Day;
  /** Looks back from this booking, leaving it out. */
  before?: Booking;
}

export const chartOf = (salon: Tables<'nailCharts'>, { id, clientId }: Booking) =>
  rowsOfClient(salon, 'nailCharts', clientId).find(({ bookingId }) => bookingId === id);

/** A chart on a booking still to come is a plan, and joins the history on its day. */
export const isChartable = ({ status }: Booking): boolean =>
  status === 'booked' || status === 'completed';

/** She charts and photographs a set at the table, so neither waits for the checkout. */
export const hasTakenPlace = ({ status, start }: Booking, today: Day): boolean =>
  status === 'completed' || (status === 'booked' && dayOf(start) <= today);

/** Newest first. A booking that awaits its checkout counts once it has a chart. */
function visitsWithCharts(salon: Tables<'bookings' | 'nailCharts'>, query: HistoryQuery) {
  const { clientId, today, before } = query;
  return rowsOfClient(salon, 'bookings', clientId)
    .filter((booking) => hasTakenPlace(booking, today) && (!before || booking.start < before.start))
    .sort((a, b) => byStart(b, a))
    .map((booking) => ({ booking, chart: chartOf(salon, booking) }))
    .filter(({ booking, chart }) => chart || booking.status === 'completed');
}

export const lastChartOf = (salon: Tables<'bookings' | 'nailCharts'>, query: HistoryQuery) =>
  visitsWithCharts(salon, query).find(({ chart }) => chart)?.chart;

/** The latest visit that left a chart or a photo of the finished nails. */
export function lastSetOf(
  salon: Tables<'bookings' | 'nailCharts' | 'portfolio'>,
  query: HistoryQuery,
): LastSet | undefined {
  for (const { booking, chart } of visitsWithCharts(salon, query)) {
    const photos = photosOfBooking(salon, booking).find(({ afterUri }) => afterUri);
    if (chart || photos) return { date: dayOf(booking.start), chart, photos };
  }
  return undefined;
}

/** A visit with no chart counts as one with no trouble, so that old warnings expire. */
export function recurringTroubleOf(
  salon: Tables<'bookings' | 'nailCharts'>,
  query: HistoryQuery,
): RecurringTrouble[] {
  const recent = visitsWithCharts(salon, query).slice(0, RECENT_VISIT_COUNT);
  const groups: RecurringTrouble[] = [];
  for (const [index, nail] of NAILS.entries()) {
    const marks = recent.flatMap(({ chart }) => chart?.nails[index]?.trouble ?? []);
    const times = marks.length;
    if (times < MIN_OCCURRENCES) continue;
    const trouble = NAIL_TROUBLES.find((kind) => marks.every((mark) => mark === kind)) ?? 'mixed';
    const group = groups.find((other) => other.trouble === trouble && other.times === times);
    if (group) group.nails.push(nail);
    else groups.push({ nails: [nail], trouble, times, visits: recent.length });
  }
  return groups;
}
