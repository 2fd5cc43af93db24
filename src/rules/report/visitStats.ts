import type { BookingStatus } from '@/types/booking';
import type { DayRange } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { isTimed } from '../booking/diary';
import { incomeOf } from '../ledger/payments';
import { findRow, rowsBetween } from '../salon/queries';
import { countedPayments } from './report';
import { amountsByClient } from './totals';

const TOP_CLIENT_COUNT = 5;

/** An imported last visit is left out: it has no payment, and importing must not move a report. */
export const bookingsEnding = (salon: Tables<'bookings'>, range: DayRange, status: BookingStatus) =>
  rowsBetween(salon, 'bookings', range).filter(
    (booking) => booking.status === status && isTimed(booking),
  );

export const salesIn = (salon: Tables<'payments'>, range: DayRange) =>
  countedPayments(salon, range).filter(({ kind }) => kind === 'sale');

/** The two averages are undefined when there is nothing to average. */
export function visitStats(salon: Tables<'bookings' | 'payments'>, range: DayRange) {
  const visits = bookingsEnding(salon, range, 'completed').length;
  const noShows = bookingsEnding(salon, range, 'noShow').length;
  const sales = salesIn(salon, range);
  return {
    visits,
    averageTicket: sales.length > 0 ? Math.round(sumBy(sales, incomeOf) / sales.length) : undefined,
    noShowPercent: visits + noShows > 0 ? (noShows / (visits + noShows)) * 100 : undefined,
  };
}

/** By income after refunds. Walk-ins and deleted clients are left out. */
export function topClients(salon: Tables<'clients' | 'payments'>, range: DayRange) {
  const spends = countedPayments(salon, range).map((payment) => ({
    clientId: payment.clientId,
    amount: incomeOf(payment),
  }));
  const top = [];
  for (const { clientId, amount } of amountsByClient(spends)) {
    if (top.length === TOP_CLIENT_COUNT || amount < 0) break;
    const client = findRow(salon, 'clients', clientId);
    if (client) top.push({ client, amount });
  }
  return top;
}
