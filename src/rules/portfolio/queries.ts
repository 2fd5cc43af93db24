import type { Booking } from '@/types/booking';
import { PHOTO_SIDES, type PhotoSide, type PortfolioItem } from '@/types/portfolio';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { dayOf } from '@/utils/days';
import { memoizeByReference } from '@/utils/memoize';

import { rowsOfClient } from '../salon/clientRows';
import { findRow, pageKeysOf } from '../salon/queries';

const sortByDate = memoizeByReference((rows: readonly { date: Day }[]) =>
  [...rows].reverse().sort((a, b) => (a.date > b.date ? -1 : a.date < b.date ? 1 : 0)),
);

/** Within a day, the one entered last comes first. */
export const newestFirst = <Dated extends { date: Day }>(rows: readonly Dated[]) =>
  sortByDate(rows) as readonly { date: Day }[] as readonly Dated[];

export const photosOfClient = (salon: Tables<'portfolio'>, clientId: string) =>
  newestFirst(rowsOfClient(salon, 'portfolio', clientId));

/** Photos added from her page or the speed dial name no booking, and belong to that day's. */
export const photosOfBooking = (salon: Tables<'portfolio'>, { id, clientId, start }: Booking) =>
  photosOfClient(salon, clientId).filter(({ bookingId, date }) =>
    bookingId ? bookingId === id : date === dayOf(start),
  );

export interface SidePhoto {
  side: PhotoSide;
  name: string;
}

/** Before, then after, as far as the item has them. */
export const sidesOf = (item: PortfolioItem): SidePhoto[] =>
  PHOTO_SIDES.flatMap((side) => {
    const name = item[`${side}Uri`];
    return name ? { side, name } : [];
  });

export const isNotForPosting = (salon: Tables<'clients'>, item: PortfolioItem): boolean =>
  !!(findRow(salon, 'clients', item.clientId) ?? item).doNotPost;

/** Her latest finished sets, without those of clients who asked not to be posted. */
export function recentWork(salon: Tables<'clients' | 'portfolio'>, count: number): PortfolioItem[] {
  const found: PortfolioItem[] = [];
  for (const month of [...pageKeysOf(salon.portfolio)].reverse()) {
    for (const item of newestFirst(salon.portfolio[month] ?? [])) {
      if (item.afterUri && !isNotForPosting(salon, item)) found.push(item);
      if (found.length === count) return found;
    }
  }
  return found;
}
