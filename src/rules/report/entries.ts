import { z } from 'zod';

import type { Booking, BookingStatus } from '@/types/booking';
import type { Expense } from '@/types/expense';
import { type Payment, type PaymentLine, paymentMethodSchema, type Receipt } from '@/types/ledger';
import { serviceCategorySchema } from '@/types/preset';
import { daySchema, idSchema } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { newestFirst } from '@/utils/dated';

import { incomeOf } from '../ledger/payments';
import { rowsBetween } from '../salon/queries';
import { countedPayments, shareOf } from './report';
import { creditsOn, debtsOn } from './standing';
import type { ClientAmount } from './totals';
import { bookingsEnding, salesIn } from './visitStats';

/** Names one figure of a report. It arrives in a link, so it is checked. */
export const figureQuerySchema = z.object({
  figure: z.enum([
    'income',
    'sales',
    'expenses',
    'profit',
    'received',
    'tips',
    'owed',
    'credit',
    'visits',
    'noShows',
  ]),
  from: daySchema,
  to: daySchema,
  category: serviceCategorySchema.optional(),
  presetId: idSchema.optional(),
  clientId: idSchema.optional(),
  method: paymentMethodSchema.optional(),
});
export type FigureQuery = z.infer<typeof figureQuerySchema>;

/** `amount` is what the entry adds to its figure. */
export type Entry = { id: string; date: string; amount: number } & (
  | { kind: 'payment'; payment: Payment }
  | { kind: 'expense'; expense: Expense }
  | { kind: 'receipt'; receipt: Receipt }
  | { kind: 'booking'; booking: Booking }
  | { kind: 'balance'; clientId?: string }
);

type Books = Tables<'payments' | 'expenses' | 'receipts' | 'bookings' | 'clients' | 'balanceTxs'>;

const asEntries = (payments: Payment[], amountOf = incomeOf) =>
  payments.map((payment): Entry => {
    const { id, date } = payment;
    return { kind: 'payment', id, date, amount: amountOf(payment), payment };
  });

function income(salon: Books, query: FigureQuery): Entry[] {
  const { category, presetId, clientId } = query;
  // An undone checkout stays visible in the whole list, where it adds nothing.
  if (!category && !presetId && !clientId) return asEntries(rowsBetween(salon, 'payments', query));

  const counted = countedPayments(salon, query);
  if (clientId) return asEntries(counted.filter((payment) => payment.clientId === clientId));
  const isWanted = (line: PaymentLine) =>
    category ? line.category === category : line.presetId === presetId;
  return asEntries(
    counted.filter(({ lines }) => lines.some(isWanted)),
    shareOf(isWanted),
  );
}

const expenses = (salon: Books, query: FigureQuery, sign = 1) =>
  rowsBetween(salon, 'expenses', query).map((expense): Entry => {
    const { id, date, amount } = expense;
    return { kind: 'expense', id, date, amount: sign * amount, expense };
  });

const receipts = (salon: Books, query: FigureQuery) =>
  rowsBetween(salon, 'receipts', query)
    .filter(({ kind }) => query.figure !== 'tips' || kind === 'tip')
    .filter(({ method }) => !query.method || method === query.method)
    .map((receipt): Entry => {
      const { id, date, amount } = receipt;
      return { kind: 'receipt', id, date, amount, receipt };
    });

const bookings = (status: BookingStatus) => (salon: Books, query: FigureQuery) =>
  bookingsEnding(salon, query, status).map((booking): Entry => ({
    kind: 'booking',
    id: booking.id,
    date: booking.start,
    amount: 1,
    booking,
  }));

const balances = (amounts: ClientAmount[], date: string) =>
  amounts.map((each): Entry => ({
    kind: 'balance',
    id: each.clientId ?? 'walk-in',
    date,
    ...each,
  }));

const DATED_LISTS = {
  income,
  sales: (salon: Books, query: FigureQuery) => asEntries(salesIn(salon, query)),
  expenses,
  profit: (salon: Books, query: FigureQuery) => [
    ...expenses(salon, query, -1),
    ...income(salon, query),
  ],
  received: receipts,
  tips: receipts,
  visits: bookings('completed'),
  noShows: bookings('noShow'),
};

/** What a figure is made of: newest first, or for balances the largest first. */
export function entriesBehind(salon: Books, query: FigureQuery): Entry[] {
  const { figure, to } = query;
  if (figure === 'owed') return balances(debtsOn(salon, to), to);
  if (figure === 'credit') return balances(creditsOn(salon, to), to);
  return newestFirst(DATED_LISTS[figure](salon, query));
}
