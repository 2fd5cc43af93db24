import type { Booking } from '@/types/booking';
import { PHOTO_SIDES, type PhotoSide, type PortfolioItem } from '@/types/portfolio';
import type { Tables } from '@/types/salon';
import { newestFirst } from '@/utils/dated';
import { dayOf, monthOf } from '@/utils/days';
import { memoizeByReference } from '@/utils/memoize';
import { sumBy } from '@/utils/sum';

import { rowsOfClient } from '../salon/clientRows';
import { findRow, pageKeysOf } from '../salon/queries';

const sortNewestFirst = memoizeByReference(
  (items: readonly PortfolioItem[]): readonly PortfolioItem[] => newestFirst(items),
);

export const photosOfClient = (salon: Tables<'portfolio'>, clientId: string) =>
  sortNewestFirst(rowsOfClient(salon, 'portfolio', clientId));

/** An item with no `bookingId` belongs to the client's booking on the same day. */
export const photosOfBooking = (salon: Tables<'portfolio'>, { id, clientId, start }: Booking) =>
  photosOfClient(salon, clientId).filter(({ bookingId, date }) =>
    bookingId ? bookingId === id : date === dayOf(start),
  );

export interface SidePhoto {
  item: PortfolioItem;
  side: PhotoSide;
  name: string;
}

/** Returns the photos that `item` has, the before photo first. */
export const sidesOf = (item: PortfolioItem): SidePhoto[] =>
  PHOTO_SIDES.flatMap((side) => {
    const name = item[`${side}Uri`];
    return name ? { item, side, name } : [];
  });

export const isNotForPosting = (salon: Tables<'clients'>, item: PortfolioItem): boolean =>
  !!(findRow(salon, 'clients', item.clientId) ?? item).doNotPost;

export const coverOf = ({ beforeUri, afterUri }: PortfolioItem) => afterUri ?? beforeUri;

/** Returns up to `count` items, newest first, and reads only the months that hold them. */
export function getLatestItems({ portfolio }: Tables<'portfolio'>, count: number): PortfolioItem[] {
  const items: PortfolioItem[] = [];
  for (const month of [...pageKeysOf(portfolio)].reverse()) {
    if (items.length >= count) break;
    items.push(...sortNewestFirst(portfolio[month] ?? []));
  }
  return items.slice(0, count);
}

/**
 * Returns the items to page through while `item` is shown: all of `clientId`'s or, with no client,
 * those from the newest to one past `item`'s month. Paging on therefore only appends items.
 */
export function getViewerItems(
  salon: Tables<'portfolio'>,
  item: PortfolioItem,
  clientId?: string,
): readonly PortfolioItem[] {
  if (clientId) return photosOfClient(salon, clientId);
  const months = pageKeysOf(salon.portfolio).filter((month) => month >= monthOf(item.date));
  const itemCount = sumBy(months, (month) => salon.portfolio[month]?.length ?? 0);
  return getLatestItems(salon, itemCount + 1);
}
