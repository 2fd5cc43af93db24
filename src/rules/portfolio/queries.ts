import type { Booking } from '@/types/booking';
import { PHOTO_SIDES, type PhotoSide, type PortfolioItem } from '@/types/portfolio';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { dayOf, monthOf } from '@/utils/days';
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
  item: PortfolioItem;
  side: PhotoSide;
  name: string;
}

/** Before, then after, as far as the item has them. */
export const sidesOf = (item: PortfolioItem): SidePhoto[] =>
  PHOTO_SIDES.flatMap((side) => {
    const name = item[`${side}Uri`];
    return name ? { item, side, name } : [];
  });

export const isNotForPosting = (salon: Tables<'clients'>, item: PortfolioItem): boolean =>
  !!(findRow(salon, 'clients', item.clientId) ?? item).doNotPost;

export const coverOf = ({ beforeUri, afterUri }: PortfolioItem) => afterUri ?? beforeUri;

/** Takes whole months, in the order given, until they hold `count` items. */
function monthsHolding(
  { portfolio }: Tables<'portfolio'>,
  months: readonly string[],
  count: number,
) {
  const pages: (readonly PortfolioItem[])[] = [];
  let held = 0;
  for (const month of months) {
    if (held >= count) break;
    const page = newestFirst(portfolio[month] ?? []);
    pages.push(page);
    held += page.length;
  }
  return pages;
}

export const latestPhotos = (salon: Tables<'portfolio'>, count: number): PortfolioItem[] =>
  monthsHolding(salon, [...pageKeysOf(salon.portfolio)].reverse(), count)
    .flat()
    .slice(0, count);

/** Far more items than anyone swipes through, and few enough to open at once. */
const REEL_REACH = 100;

/** The photos on either side of an item, in the grid's order. Empty when the item is gone. */
export function reelAround(salon: Tables<'portfolio'>, id: string, clientId?: string): SidePhoto[] {
  const item = findRow(salon, 'portfolio', id);
  if (!item) return [];
  if (clientId && item.clientId === clientId)
    return photosOfClient(salon, clientId).flatMap(sidesOf);
  const [months, own] = [pageKeysOf(salon.portfolio), monthOf(item.date)];
  const later = months.filter((month) => month > own);
  const earlier = months.filter((month) => month < own).reverse();
  return [
    ...monthsHolding(salon, later, REEL_REACH).reverse(),
    ...monthsHolding(salon, [own], REEL_REACH),
    ...monthsHolding(salon, earlier, REEL_REACH),
  ]
    .flat()
    .flatMap(sidesOf);
}
