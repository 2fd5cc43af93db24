import { settleDebt } from '@/rules/ledger/debts';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { insertDayHeadings } from '@/rules/report/dayHeadings';
import { entriesBehind, figureQuerySchema } from '@/rules/report/entries';
import { tillFor } from '@/rules/report/till';

import { addSale, createTradingSalon, MARCH } from '../../support/reports';
import { createSalon } from '../../support/salon';

const getAmounts = ({ salon }, query) =>
  entriesBehind(salon, { ...MARCH, ...query }).map(({ amount }) => amount);

test('money received is reported by method, with tips, debts and prepaid credit', () => {
  expect(tillFor(createTradingSalon().salon, MARCH)).toMatchObject({
    income: 10_500,
    received: 37_700,
    byMethod: { cash: 2000, card: 5700, transfer: 30_000 },
    tips: 1200,
    owed: 4000,
    credit: 33_000,
  });
});

test('closing balances ignore later settlements and credit use', () => {
  const fixture = createTradingSalon();
  const clientId = fixture.rows('clients')[0].id;
  fixture.now = '2027-04-01T10:00';
  fixture.run(settleDebt, { clientId, amount: 4000, method: 'cash' });
  addSale(fixture, '2027-04-01', 4500, { clientId, balance: 4500 });
  expect(tillFor(fixture.salon, MARCH)).toMatchObject({ owed: 4000, credit: 33_000 });
});

test.each([
  [{ figure: 'income' }, [-2000, 6000, 6500]],
  [{ figure: 'income', category: 'gel' }, [-2000, 6500]],
  [{ figure: 'sales' }, [6000, 6500]],
  [{ figure: 'expenses' }, [1499]],
  [{ figure: 'profit' }, [-2000, 6000, -1499, 6500]],
  [{ figure: 'received' }, [30_000, -2000, 2000, 1200, 6500]],
  [{ figure: 'received', method: 'card' }, [-2000, 1200, 6500]],
  [{ figure: 'tips' }, [1200]],
  [{ figure: 'owed' }, [4000]],
  [{ figure: 'credit' }, [33_000]],
])('the entries of %j are %j, newest first', (query, expected) => {
  expect(getAmounts(createTradingSalon(), query)).toEqual(expected);
});

test('income can be filtered by client', () => {
  const fixture = createTradingSalon();
  const clientId = fixture.rows('clients')[0].id;
  expect(getAmounts(fixture, { figure: 'income', clientId })).toEqual([6000]);
});

test('income filtered by preset lists only that service’s share of a payment', () => {
  const fixture = createSalon();
  const removal = fixture.service('removal');
  addSale(fixture, '2027-03-02', 65_000, { services: [fixture.service('basicGel'), removal] });
  expect(getAmounts(fixture, { figure: 'income', presetId: removal.presetId })).toEqual([15_000]);
});

test('an undone checkout stays in the income list with an amount of zero', () => {
  const fixture = createSalon();
  const sale = addSale(fixture, '2027-03-02', 50_000);
  fixture.run(undoCheckout, { paymentId: sale.id });
  expect(getAmounts(fixture, { figure: 'income' })).toEqual([0]);
});

test('each day of a list starts with a heading that holds its subtotal', () => {
  const entries = entriesBehind(createTradingSalon().salon, {
    figure: 'received',
    method: 'card',
    ...MARCH,
  });
  expect(insertDayHeadings(entries)).toMatchObject([
    { kind: 'day', date: '2027-03-10', amount: -2000 },
    { kind: 'receipt', amount: -2000 },
    { kind: 'day', date: '2027-03-02', amount: 7700 },
    { kind: 'receipt', amount: 1200 },
    { kind: 'receipt', amount: 6500 },
  ]);
});

test.each([{ figure: 'unknown' }, { from: '2027-02-30' }, { category: 'hair' }])(
  'a link with %j is rejected',
  (invalidParams) => {
    const params = { figure: 'income', ...MARCH, ...invalidParams };
    expect(figureQuerySchema.safeParse(params).success).toBe(false);
  },
);
