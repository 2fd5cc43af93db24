import type { Payment, Receipt } from '@/types/ledger';
import type { Day } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { addDays } from '@/utils/days';

import { listPriceOf } from '../booking/services';
import { isUsableBy } from '../loyalty/coupons';
import { earnStamp } from '../loyalty/stamps';
import { updateRow } from '../salon/changes';
import { findRow, rowsBetween } from '../salon/queries';
import { accept, refuse, type RuleContext } from '../salon/rule';
import { type Bill, billFor, type Part, type Payer, payerOf, type SaleTerms } from './bill';
import { paymentEntries } from './creditEntries';
import { post } from './entries';
import { otherLine, shareIncome } from './lines';
import { largestOf } from './order';
import { hasCome, isAmount, type LedgerRefusal, type LedgerRule, type Once } from './refusal';

type OptionalTerms = Partial<SaleTerms> & Pick<SaleTerms, 'method'>;
type Sale = Payer & Pick<Payment, 'id' | 'bookingId' | 'asBooked'>;

function faultIn(
  payer: Payer,
  terms: SaleTerms,
  bill: Bill,
  today: Day,
): LedgerRefusal | undefined {
  const { services, price, split = [], balance = 0 } = terms;
  const amounts = [price, bill.later, bill.tip, bill.balanceUsed]
    .concat(split.map(({ amount }) => amount))
    .concat(services.map((line) => line.price));
  if (balance < 0 || !amounts.every(isAmount)) return { code: 'badAmount' };
  if (terms.couponId && !(bill.coupon && isUsableBy(bill.coupon, payer.clientId, payer.date)))
    return { code: 'couponUnusable' };
  if (bill.isOverpaid) return { code: 'tooMuch', limit: bill.paid };
  if (bill.later > 0 && !payer.clientId) return { code: 'walkInCannotOwe' };
  if (bill.parts.some(({ date }) => date && !hasCome(date, today))) return { code: 'badDay' };
  if (terms.receivedOn && !hasCome(terms.receivedOn, today)) return { code: 'badDay' };
  return undefined;
}

function sell(salon: Salon, { deposit, ...sale }: Sale, terms: SaleTerms, context: RuleContext) {
  // A booking outlives a deleted client, who then pays as a walk-in does.
  const client = findRow(salon, 'clients', sale.clientId);
  const payer = { clientId: client?.id, date: sale.date, deposit };
  const bill = billFor(salon, payer, terms);
  const fault = faultIn(payer, terms, bill, context.today);
  if (fault) return refuse(fault);

  const { gross, discount, balanceUsed, paid, parts, tip } = bill;
  const coupon = discount > 0 ? bill.coupon : undefined;
  const stamping = client && earnStamp(salon, client.id, context);
  const payment: Payment = {
    ...sale,
    kind: 'sale',
    gross,
    couponId: coupon?.id,
    discount,
    balanceUsed,
    paid,
    method: largestOf(parts, ({ amount }) => amount)?.method ?? terms.method,
    ...shareIncome(gross - discount, terms.services.length ? terms.services : [otherLine(gross)]),
    deferred: bill.later || undefined,
    depositHeld: deposit || undefined,
    stamp: stamping?.stamp,
    createdAt: context.now,
  };
  const receipt = (kind: Receipt['kind'], { method, amount, date = sale.date }: Part): Receipt => {
    const { id: paymentId, clientId } = sale;
    return { id: context.newId(), kind, date, method, amount, clientId, paymentId };
  };
  const receipts = parts.map((part) => receipt('payment', part));
  if (tip > 0)
    receipts.push(receipt('tip', { method: bill.tipMethod, amount: tip, date: terms.receivedOn }));
  const changes = [
    ...post(salon, paymentEntries(payment, context), { receipts }),
    ...(coupon ? [updateRow('coupons', coupon, { usedAt: context.now })] : []),
    ...(stamping?.changes ?? []),
  ];
  return accept('quickSaleMade', changes, payment);
}

export const bookedAs = ({ services, price }: Pick<SaleTerms, 'services' | 'price'>) => ({
  services: [...services],
  presetIds: services.flatMap(({ presetId }) => presetId ?? []),
  price,
});

/** The booking keeps its time whatever is added to it, so it can never come to overlap another. */
export const checkOut: LedgerRule<{ bookingId: string } & OptionalTerms, Payment> = (
  salon,
  { bookingId, ...chosen },
  context,
) => {
  const booking = findRow(salon, 'bookings', bookingId);
  if (!booking) return refuse({ code: 'missing' });
  if (booking.status === 'completed') return refuse({ code: 'alreadyDone' });
  if (booking.status !== 'booked') return refuse({ code: 'notBooked' });

  const { services = booking.services } = chosen;
  const hasSameServices = JSON.stringify(services) === JSON.stringify(booking.services);
  const { price = hasSameServices ? booking.price : listPriceOf(services) } = chosen;
  const isAsBooked = hasSameServices && price === booking.price;
  const asBooked = isAsBooked ? undefined : { services: booking.services, price: booking.price };
  const sale = { id: context.newId(), bookingId, asBooked, ...payerOf(booking, context.today) };
  const sold = sell(salon, sale, { ...chosen, services, price }, context);
  if (!sold.ok) return sold;

  const completed = updateRow('bookings', booking, {
    status: 'completed',
    deposit: undefined,
    ...bookedAs({ services, price }),
  });
  return accept('checkedOut', [...sold.changes, completed], sold.value);
};

type QuickSale = Once &
  OptionalTerms &
  Pick<SaleTerms, 'services'> &
  Partial<Omit<Payer, 'deposit'>>;

export const quickSale: LedgerRule<QuickSale, Payment> = (salon, input, context) => {
  const { id = context.newId(), clientId, date = context.today, ...chosen } = input;
  const { price = listPriceOf(chosen.services) } = chosen;
  if (!hasCome(date, context.today)) return refuse({ code: 'badDay' });
  // Two taps may fall on either side of midnight.
  const recent = rowsBetween(salon, 'payments', { from: addDays(date, -1), to: date });
  if (recent.some((payment) => payment.id === id)) return refuse({ code: 'alreadyDone' });
  if (clientId && !findRow(salon, 'clients', clientId)) return refuse({ code: 'clientDeleted' });
  if (chosen.services.length === 0 && price === 0) return refuse({ code: 'nothingSold' });
  return sell(salon, { id, clientId, date }, { ...chosen, price }, context);
};
