import fc from 'fast-check';

import { EXPENSE_CATEGORIES, PAYMENT_METHODS } from '@/constants/money';
import { STOCK_PRESET_KEYS } from '@/constants/services';
import { settleDebt } from '@/rules/ledger/debts';
import { refund } from '@/rules/ledger/refund';
import { topUp } from '@/rules/ledger/topUp';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { HEADLINES, headlinesFor } from '@/rules/report/comparison';
import { entriesBehind } from '@/rules/report/entries';
import { includesDay, periodAround } from '@/rules/report/periods';
import { incomeByCategory, reportFor } from '@/rules/report/report';
import { tillFor } from '@/rules/report/till';
import { grandTotal } from '@/rules/report/totals';
import { incomeTrend } from '@/rules/report/trend';
import { oldestFirst } from '@/utils/dated';
import { addDays, daysIn } from '@/utils/days';
import { sumBy } from '@/utils/sum';

import { addExpense, addSale } from '../../support/reports';
import { createSalon } from '../../support/salon';

fc.configureGlobal({ seed: 20270310, numRuns: 20 });

// Covers New Year, February and the daylight saving changes of March.
const dayArbitrary = fc.nat(110).map((offset) => addDays('2026-12-20', offset));

const rangeArbitrary = fc
  .tuple(dayArbitrary, fc.nat(250))
  .map(([from, length]) => ({ from, to: addDays(from, length) }));

const ACTIONS = {
  sale: (fixture, { date, amount, ...terms }) =>
    addSale(fixture, date, amount, { ...terms, balance: 7001, tip: 1000 }),
  deferredSale: (fixture, { date, amount, ...terms }) =>
    addSale(fixture, date, amount, { ...terms, later: amount }),
  expense: (fixture, { date, amount, category }) => addExpense(fixture, date, amount, { category }),
  topUp: (fixture, terms) => fixture.run(topUp, { ...terms, bonus: 500 }),
  settlement: (fixture, terms) => fixture.attempt(settleDebt, terms),
  refund: (fixture, { amount }) =>
    fixture.attempt(refund, { paymentId: fixture.rows('payments').at(-1)?.id, amount }),
  undo: (fixture) =>
    fixture.attempt(undoCheckout, { paymentId: fixture.rows('payments').at(-1)?.id }),
};

const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS)),
  date: dayArbitrary,
  amount: fc.integer({ min: 1, max: 999_999_999 }),
  method: fc.constantFrom(...PAYMENT_METHODS),
  category: fc.constantFrom(...EXPENSE_CATEGORIES),
  presetKeys: fc.subarray([...STOCK_PRESET_KEYS]),
  clientIndex: fc.nat(2),
});

function replayActions(actions) {
  const fixture = createSalon();
  const clients = [fixture.addClient(), fixture.addClient(), fixture.addClient()];
  for (const { name, presetKeys, clientIndex, ...terms } of oldestFirst(actions)) {
    fixture.now = `${terms.date}T12:00`;
    const services = presetKeys.map(fixture.service);
    ACTIONS[name](fixture, { ...terms, services, clientId: clients[clientIndex].id });
  }
  return fixture;
}

const fixtureArbitrary = fc
  .array(actionArbitrary, { minLength: 100, maxLength: 140 })
  .map(replayActions);

test.each(['week', 'month'])('days add up to their %s', (unit) => {
  fc.assert(
    fc.property(fixtureArbitrary, dayArbitrary, ({ salon }, day) => {
      const period = periodAround(day, unit);
      const totals = headlinesFor(salon, period);
      const dailyTotals = daysIn(period).map((from) => headlinesFor(salon, { from, to: from }));
      for (const figure of HEADLINES) {
        expect(sumBy(dailyTotals, (daily) => daily[figure])).toBe(totals[figure]);
      }
    }),
  );
});

test('categories add up to paid plus balanceUsed', () => {
  fc.assert(
    fc.property(fixtureArbitrary, rangeArbitrary, (fixture, range) => {
      const payments = fixture
        .rows('payments')
        .filter(({ date, voidedAt }) => includesDay(range, date) && !voidedAt);
      const expected = sumBy(payments, ({ paid, balanceUsed }) => paid + balanceUsed);
      expect(grandTotal(incomeByCategory(fixture.salon, range))).toBe(expected);
    }),
  );
});

test('trend points add up to income', () => {
  fc.assert(
    fc.property(fixtureArbitrary, rangeArbitrary, ({ salon }, range) => {
      const { points } = incomeTrend(salon, range);
      expect(sumBy(points, ({ income }) => income)).toBe(reportFor(salon, range).income);
    }),
  );
});

test('the entries behind a figure add up to that figure', () => {
  fc.assert(
    fc.property(fixtureArbitrary, rangeArbitrary, ({ salon }, range) => {
      const figures = { ...tillFor(salon, range), ...headlinesFor(salon, range) };
      for (const figure of [...HEADLINES, 'tips', 'owed', 'credit']) {
        const entries = entriesBehind(salon, { ...range, figure });
        expect(sumBy(entries, ({ amount }) => amount)).toBe(figures[figure]);
      }
    }),
  );
});
