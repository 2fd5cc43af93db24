import { createBooking, editBooking, moveBooking, undoMove } from '@/rules/booking/book';
import { repeatBooking } from '@/rules/booking/repeat';
import { cancelBooking, markNoShow, reinstateBooking, undoRelease } from '@/rules/booking/status';
import { addTimeOff, removeTimeOff } from '@/rules/booking/timeOff';
import { deleteClient } from '@/rules/client/deleteClient';
import { saveClient } from '@/rules/client/saveClient';
import { importClients } from '@/rules/import/importClients';
import { latestImportNumber, undoImport } from '@/rules/import/latestImport';
import { settleDebt } from '@/rules/ledger/debts';
import { releaseDeposit, takeDeposit } from '@/rules/ledger/deposit';
import { addTip, correctReceipt, standsAlone, undoReceipts } from '@/rules/ledger/receipts';
import { refund, writeOff } from '@/rules/ledger/refund';
import { checkOut, quickSale } from '@/rules/ledger/sale';
import { canBeReturned, correctTopUp, returnCredit, topUp } from '@/rules/ledger/topUp';
import { undoBalanceEntry } from '@/rules/ledger/undoBalanceEntry';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { createCoupon, deleteCoupon } from '@/rules/loyalty/coupons';
import { changeStampRule } from '@/rules/loyalty/stamps';
import { mergeClients } from '@/rules/merge/mergeClients';
import { savePreset } from '@/rules/presets/edit';

const isBooked = ({ status }) => status === 'booked';
const isReleased = ({ status }) => status === 'cancelled' || status === 'noShow';
const isNotVoided = ({ voidedAt }) => !voidedAt;

const pickBookingDetails = (input) => ({
  clientId: input.pickId('clients'),
  start: input.pickStart(),
  presetIds: input.pickServices().map(({ presetId }) => presetId),
  price: input.pickOptional(input.pickAmount()),
});

const pickPart = (input) => ({
  amount: input.pickSmallAmount(),
  method: input.pickMethod(),
  date: input.pickOptional(input.pickDay(-3, 0)),
});

const pickCredit = (input) => ({
  amount: input.pickAmount(),
  bonus: input.pickOptional(input.pickSmallAmount()),
  method: input.pickMethod(),
});

const pickSaleTerms = (input, clientId) => ({
  price: input.pickOptional(input.pickAmount()),
  // Used and expired coupons are included, so the rule has to refuse them.
  couponId: input.pickOptional(
    input.pickRow('coupons', (coupon) => !coupon.clientId || coupon.clientId === clientId)?.id,
  ),
  balance: input.pickOne([0, input.pickSmallAmount(), Infinity]),
  method: input.pickMethod(),
  receivedOn: input.pickOptional(input.pickDay(-3, 0)),
  split: input.pickOptional([pickPart(input)]),
  later: input.pickOptional(input.pickSmallAmount()),
  tip: input.pickOptional(input.pickSmallAmount()),
});

function pickDebt(input) {
  const payment = input.pickRow('payments', (row) => row.deferred > 0 && isNotVoided(row));
  return { clientId: payment?.clientId, paymentId: input.pickOptional(payment?.id) };
}

function pickTimeOff(input) {
  const firstDay = input.pickDay(0, 10);
  return input.pickOne([
    { label: 'Holiday', firstDay, lastDay: firstDay },
    { label: 'Dentist', firstDay, lastDay: firstDay, hours: { from: '14:00', to: '16:00' } },
    { label: 'Lunch', firstDay, weekdays: [0, 2], hours: { from: '12:00', to: '13:00' } },
  ]);
}

const pickImportedClient = (input) => ({
  details: { name: `Imported ${input.pickInteger(1, 50)}` },
  balance: input.pickOne([undefined, input.pickAmount()]),
  stamps: input.pickInteger(0, 6),
  lastVisit: input.pickOptional(input.pickDay(-30, -1)),
});

const defineAction = (rule, weight, pickInput) => ({ name: rule.name, rule, weight, pickInput });

/** `weight` is the action's relative frequency. */
export const ACTIONS = [
  defineAction(createBooking, 14, pickBookingDetails),
  defineAction(editBooking, 2, (input) => ({
    bookingId: input.pickId('bookings', isBooked),
    ...pickBookingDetails(input),
  })),
  defineAction(moveBooking, 3, (input) => ({
    bookingId: input.pickId('bookings', isBooked),
    start: input.pickStart(),
  })),
  defineAction(undoMove, 1, (input) => ({
    id: input.pickId('bookings', isBooked),
    start: input.pickStart(),
  })),
  defineAction(repeatBooking, 1, (input) => ({
    bookingId: input.pickId('bookings', isBooked),
    everyWeeks: input.pickInteger(1, 2),
    count: input.pickInteger(1, 3),
    shiftsClashes: input.pickOne([false, true]),
  })),
  defineAction(cancelBooking, 2, (input) => ({
    bookingId: input.pickId('bookings', isBooked),
    andLater: input.pickOne([false, true]),
  })),
  defineAction(markNoShow, 2, (input) => ({ bookingId: input.pickId('bookings', isBooked) })),
  defineAction(reinstateBooking, 1, (input) => ({
    bookingId: input.pickId('bookings', isReleased),
    start: input.pickOptional(input.pickStart()),
  })),
  defineAction(undoRelease, 1, (input) => ({ bookingIds: [input.pickId('bookings', isReleased)] })),
  defineAction(addTimeOff, 1, pickTimeOff),
  defineAction(removeTimeOff, 1, (input) => ({ timeOffId: input.pickId('timeOff') })),
  defineAction(savePreset, 1, (input) => ({
    ...input.pickRow('presets'),
    price: input.pickAmount(),
  })),

  defineAction(checkOut, 12, (input) => {
    const booking = input.pickRow('bookings', isBooked);
    const services = input.pickOptional(input.pickServices());
    return { bookingId: booking?.id, services, ...pickSaleTerms(input, booking?.clientId) };
  }),
  defineAction(quickSale, 6, (input) => {
    const clientId = input.pickOne([undefined, input.pickId('clients'), input.pickId('clients')]);
    const date = input.pickOptional(input.pickDay(-3, 0));
    return { clientId, date, services: input.pickServices(), ...pickSaleTerms(input, clientId) };
  }),
  defineAction(undoCheckout, 6, (input) => ({ paymentId: input.pickId('payments', isNotVoided) })),
  defineAction(refund, 4, (input) => {
    const payment = input.pickRow('payments', isNotVoided);
    const amount = input.pickOne([input.pickAmount(), payment?.gross - payment?.discount]);
    return { paymentId: payment?.id, amount, method: input.pickOptional(input.pickMethod()) };
  }),
  defineAction(addTip, 2, (input) => ({ paymentId: input.pickId('payments'), ...pickPart(input) })),
  defineAction(settleDebt, 3, (input) => ({ ...pickDebt(input), ...pickPart(input) })),
  defineAction(writeOff, 1, pickDebt),
  defineAction(correctReceipt, 1, (input) => ({
    receiptId: input.pickId('receipts'),
    method: input.pickMethod(),
    date: input.pickDay(-3, 0),
  })),
  defineAction(undoReceipts, 2, (input) => ({
    receiptIds: [input.pickId('receipts', standsAlone)],
  })),

  defineAction(takeDeposit, 6, (input) => ({
    bookingId: input.pickId('bookings', isBooked),
    amount: input.pickAmount(),
    method: input.pickMethod(),
  })),
  defineAction(releaseDeposit, 3, (input) => ({
    bookingId: input.pickId('bookings', ({ deposit }) => deposit > 0),
    fate: input.pickOne(['return', 'credit', 'fee']),
  })),
  defineAction(topUp, 4, (input) => ({ clientId: input.pickId('clients'), ...pickCredit(input) })),
  defineAction(correctTopUp, 2, (input) => ({
    entryId: input.pickId('balanceTxs', ({ kind }) => kind === 'topUp'),
    ...pickCredit(input),
  })),
  defineAction(returnCredit, 3, (input) => ({
    entryId: input.pickId('balanceTxs', canBeReturned),
    amount: input.pickSmallAmount(),
    method: input.pickMethod(),
  })),
  defineAction(undoBalanceEntry, 4, (input) => ({ entryId: input.pickId('balanceTxs') })),

  defineAction(createCoupon, 3, (input) => ({
    clientId: input.pickOptional(input.pickId('clients')),
    expiresAt: input.pickOptional(input.pickDay(0, 5)),
    ...input.pickOne([
      { kind: 'percent', value: input.pickInteger(1, 100) },
      { kind: 'fixed', value: input.pickAmount() },
    ]),
  })),
  defineAction(deleteCoupon, 1, (input) => ({ couponId: input.pickId('coupons') })),
  defineAction(changeStampRule, 1, (input) => ({
    target: input.pickInteger(1, 6),
    couponValue: input.pickSmallAmount(),
  })),

  defineAction(saveClient, 1, (input) => ({ name: `Client ${input.pickInteger(1, 50)}` })),
  defineAction(deleteClient, 1, (input) => ({
    clientId: input.pickId('clients'),
    balance: input.pickOne(['return', 'fee']),
  })),
  defineAction(mergeClients, 1, (input) => ({
    keptId: input.pickId('clients'),
    otherId: input.pickId('clients'),
  })),
  defineAction(importClients, 1, (input) => ({
    clients: [pickImportedClient(input), pickImportedClient(input)],
  })),
  defineAction(undoImport, 1, (input) => ({ importNumber: latestImportNumber(input.salon) })),
];
