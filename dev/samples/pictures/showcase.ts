import { NAILS } from '@/constants/nails';
import { addRow, applyChanges, type Change, updateRow } from '@/rules/salon/changes';
import { allRows, findRow, rowsBetween } from '@/rules/salon/queries';
import { byStart, visitsOf } from '@/rules/visits';
import { SWATCHES } from '@/theme/nailColors';
import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import type { NailChart, NailName, NailTrouble } from '@/types/nailChart';
import type { PortfolioItem } from '@/types/portfolio';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { addDays, dayOf } from '@/utils/days';

import { type Look, LOOKS } from './looks';
import type { SamplePicture } from './storePictures';

type Troubles = Partial<Record<NailName, NailTrouble>>;

const FEATURED_CLIENT_COUNT = 24;
const UPCOMING_CLIENT_COUNT = 5;
const CHARTS_PER_CLIENT = 3;
const VISITS_PER_PORTFOLIO_ITEM = 10;

/** Indexed by featured client, then by visit, newest first. */
const TROUBLES: Troubles[][] = [
  [{ 'right.index': 'lifting' }, {}, { 'right.index': 'lifting' }],
  [],
  [{ 'left.thumb': 'repaired' }],
  [{}, { 'right.middle': 'broken' }],
];

const TIP_SIZES = ['1 5 4 5 8 1 5 4 5 8', '2 6 5 6 9 1 6 5 6 9', '0 4 3 5 7 0 4 3 4 7', undefined];

/** The next regular clients come first, so that Home has a last set to show; then recent visitors. */
function getFeaturedClients(salon: Salon, now: LocalTime): Client[] {
  const range = { from: addDays(dayOf(now), -30), to: addDays(dayOf(now), 7) };
  const bookings = rowsBetween(salon, 'bookings', range).sort(byStart);
  const upcoming = bookings
    .filter(({ status, start }) => status === 'booked' && start >= now)
    .filter(({ clientId }) => visitsOf(salon, clientId).length >= CHARTS_PER_CLIENT)
    .slice(0, UPCOMING_CLIENT_COUNT);
  const recent = bookings.filter(({ status }) => status === 'completed').reverse();
  const clients = [...upcoming, ...recent].flatMap(
    ({ clientId }) => findRow(salon, 'clients', clientId) ?? [],
  );
  return [...new Set(clients)].slice(0, FEATURED_CLIENT_COUNT);
}

const getVisitFields = ({ id, clientId, start }: Booking) => ({
  bookingId: id,
  clientId,
  date: dayOf(start),
});

function createChart(visit: Booking, look: Look, troubles: Troubles = {}): NailChart {
  const { shape, length, main, accent = main } = look;
  const nails = NAILS.map((name) => {
    const { swatch, code } = name.endsWith('ring') ? accent : main;
    return { color: SWATCHES[swatch], code, trouble: troubles[name] };
  });
  return { id: `chart-${visit.id}`, ...getVisitFields(visit), shape, length, nails };
}

const createPortfolioItem = (visit: Booking, picture: SamplePicture): PortfolioItem => ({
  id: `photos-${visit.id}`,
  ...getVisitFields(visit),
  ...picture,
});

/**
 * Gives the featured clients tip sizes and nail charts. `pictures[i]` shows `LOOKS[i]` and is added
 * to the latest visits that are charted with that look.
 */
export function addShowcase(salon: Salon, now: LocalTime, pictures: SamplePicture[] = []): Salon {
  const changes: Change[] = [];
  for (const [clientIndex, client] of getFeaturedClients(salon, now).entries()) {
    const tipSizes = TIP_SIZES[clientIndex % TIP_SIZES.length]?.split(' ');
    if (tipSizes) changes.push(updateRow('clients', client, { tipSizes }));

    const visits = visitsOf(salon, client.id).slice(-CHARTS_PER_CLIENT).reverse();
    for (const [visitIndex, visit] of visits.entries()) {
      const lookIndex = (clientIndex + visitIndex * 5) % LOOKS.length;
      const troubles = TROUBLES[clientIndex]?.[visitIndex];
      changes.push(addRow('nailCharts', createChart(visit, LOOKS[lookIndex] as Look, troubles)));

      const picture = pictures[lookIndex];
      if (picture && visitIndex === 0)
        changes.push(addRow('portfolio', createPortfolioItem(visit, picture)));
    }
  }
  return applyChanges(salon, changes);
}

/** Adds a portfolio item to every tenth visit that has none, cycling through `pictures`. */
export function addPortfolioHistory(salon: Salon, pictures: SamplePicture[]): Salon {
  const photographedIds = new Set(allRows(salon.portfolio).map(({ bookingId }) => bookingId));
  const changes = allRows(salon.bookings)
    .filter(({ id, status }) => status === 'completed' && !photographedIds.has(id))
    .filter((_, index) => index % VISITS_PER_PORTFOLIO_ITEM === 0)
    .filter(({ clientId }) => findRow(salon, 'clients', clientId))
    .map((visit, index) => {
      const picture = pictures[index % pictures.length] as SamplePicture;
      return addRow('portfolio', createPortfolioItem(visit, picture));
    });
  return applyChanges(salon, changes);
}
