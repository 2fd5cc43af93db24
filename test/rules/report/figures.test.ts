import { refund } from '@/rules/ledger/refund';
import { topUp } from '@/rules/ledger/topUp';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import { changeBetween } from '@/rules/report/comparison';
import { periodAround, shiftPeriod } from '@/rules/report/periods';
import { incomeByCategory, reportFor } from '@/rules/report/report';
import { incomeTrend } from '@/rules/report/trend';
import { topClients, visitStats } from '@/rules/report/visitStats';
import { removeRow, updateRow } from '@/rules/salon/changes';

import { addExpense, addSale, MARCH } from '../../support/reports';
import { createSalon } from '../../support/salon';

const getReport = ({ salon }, day, unit) => reportFor(salon, periodAround(day, unit));

describe('income, expenses and profit', () => {
  test('profit is income minus expenses', () => {
    const fixture = createSalon();
    addSale(fixture, '2027-03-02', 1_000_000);
    addExpense(fixture, '2027-03-03', 300_000);
    expect(reportFor(fixture.salon, MARCH)).toMatchObject({
      income: 1_000_000,
      expenses: 300_000,
      profit: 700_000,
    });
  });

  test('a week that spans New Year includes both years', () => {
    const fixture = createSalon();
    addSale(fixture, '2026-12-27', 1000);
    addSale(fixture, '2026-12-31', 10_000);
    addSale(fixture, '2027-01-03', 20_000);
    addSale(fixture, '2027-01-04', 2000);
    expect(getReport(fixture, '2026-12-28', 'week').income).toBe(30_000);
  });

  test('an expense dated 1 January belongs to January in every time zone', () => {
    const fixture = createSalon();
    addExpense(fixture, '2027-01-01', 5000);
    expect(getReport(fixture, '2027-01-15', 'month').expenses).toBe(5000);
    expect(getReport(fixture, '2026-12-15', 'month').expenses).toBe(0);
  });

  test('prepaid credit is income when it is used, not when it is bought', () => {
    const fixture = createSalon();
    const clientId = fixture.addClient().id;
    fixture.run(topUp, { clientId, amount: 300_000, method: 'cash' });
    addSale(fixture, '2027-03-10', 50_000, { clientId, balance: 20_000 });
    expect(reportFor(fixture.salon, MARCH).income).toBe(50_000);
  });

  test('a refund reduces income on its own day', () => {
    const fixture = createSalon({ now: '2027-04-02T10:00' });
    const sale = addSale(fixture, '2027-03-30', 6500);
    fixture.run(refund, { paymentId: sale.id, amount: 2000 });
    expect(getReport(fixture, '2027-03-01', 'month').income).toBe(6500);
    expect(getReport(fixture, '2027-04-01', 'month').income).toBe(-2000);
  });

  test('an undone checkout is not income', () => {
    const fixture = createSalon();
    const sale = addSale(fixture, '2027-03-02', 50_000);
    fixture.run(undoCheckout, { paymentId: sale.id });
    expect(reportFor(fixture.salon, MARCH).income).toBe(0);
  });
});

describe('incomeByCategory', () => {
  test('a payment for several services is shared by list price', () => {
    const fixture = createSalon();
    const services = [
      { ...fixture.service('basicGel'), price: 50_000 },
      { ...fixture.service('gelArt'), price: 30_000 },
      { ...fixture.service('removal'), price: 10_000 },
    ];
    addSale(fixture, '2027-03-02', 85_000, { services });
    expect(incomeByCategory(fixture.salon, MARCH)).toEqual({
      gel: 47_222,
      art: 28_333,
      extension: 0,
      care: 0,
      removal: 9445,
      other: 0,
    });
  });

  test('editing a preset leaves past income unchanged', () => {
    const fixture = createSalon();
    addSale(fixture, '2027-03-02', 50_000);
    const preset = fixture.find('presets', fixture.service('basicGel').presetId);
    fixture.apply(updateRow('presets', preset, { price: 60_000, category: 'care' }));
    expect(incomeByCategory(fixture.salon, MARCH)).toMatchObject({ gel: 50_000, care: 0 });
  });
});

describe('changeBetween', () => {
  test('February is compared with the whole of January', () => {
    const fixture = createSalon();
    addSale(fixture, '2027-01-31', 100);
    addSale(fixture, '2027-02-10', 150);
    const february = periodAround('2027-02-10', 'month');
    const previous = reportFor(fixture.salon, shiftPeriod(february, -1));
    const current = reportFor(fixture.salon, february);
    expect(changeBetween(previous.income, current.income)).toEqual({ percent: 50 });
  });

  test('a decrease is a negative percentage', () => {
    expect(changeBetween(200, 50)).toEqual({ percent: -75 });
  });

  test('there is no change against zero', () => {
    expect(changeBetween(0, 1_000_000)).toBeUndefined();
  });

  test.each([
    [-100, 50, 150],
    [-100, -300, -200],
  ])('from a loss of %d to %d the change is the amount %d', (previous, current, amount) => {
    expect(changeBetween(previous, current)).toEqual({ amount });
  });
});

test.each([
  ['2027-03-01', '2027-03-31', 31, 'day'],
  ['2027-01-01', '2027-03-31', 14, 'week'],
  ['2027-01-01', '2027-12-31', 12, 'month'],
  ['2023-06-15', '2027-03-10', 5, 'year'],
])('the trend from %s to %s has %d points, one per %s', (from, to, pointCount, step) => {
  const trend = incomeTrend(createSalon().salon, { from, to });
  expect(trend.step).toBe(step);
  expect(trend.points).toHaveLength(pointCount);
});

describe('visitStats', () => {
  test('the no-show rate ignores cancelled and open bookings', () => {
    const fixture = createSalon();
    const client = fixture.addClient();
    for (const status of ['completed', 'completed', 'completed', 'noShow', 'cancelled', 'booked']) {
      fixture.addBooking(client, '2027-03-02T10:00', { status });
    }
    expect(visitStats(fixture.salon, MARCH)).toMatchObject({ visits: 3, noShowPercent: 25 });
  });

  test('an imported last visit is not counted', () => {
    const fixture = createSalon();
    const importedVisit = { status: 'completed', services: [] };
    fixture.addBooking(fixture.addClient(), '2027-03-02T00:00', importedVisit);
    expect(visitStats(fixture.salon, MARCH).visits).toBe(0);
  });

  test('the average ticket is taken over sales, not refunds', () => {
    const fixture = createSalon();
    addSale(fixture, '2027-03-02', 50_000);
    const sale = addSale(fixture, '2027-03-03', 70_000);
    fixture.run(refund, { paymentId: sale.id, amount: 10_000 });
    expect(visitStats(fixture.salon, MARCH).averageTicket).toBe(60_000);
  });

  test('an empty period has no averages', () => {
    expect(visitStats(createSalon().salon, MARCH)).toEqual({ visits: 0 });
  });
});

describe('topClients', () => {
  test('lists the five clients with the highest income', () => {
    const fixture = createSalon();
    for (const price of [3000, 1000, 6000, 2000, 5000, 4000]) {
      addSale(fixture, '2027-03-02', price, { clientId: fixture.addClient().id });
    }
    const amounts = topClients(fixture.salon, MARCH).map(({ amount }) => amount);
    expect(amounts).toEqual([6000, 5000, 4000, 3000, 2000]);
  });

  test('excludes walk-ins and deleted clients', () => {
    const fixture = createSalon();
    const client = fixture.addClient();
    addSale(fixture, '2027-03-02', 1000);
    addSale(fixture, '2027-03-02', 2000, { clientId: client.id });
    fixture.apply(removeRow('clients', client));
    expect(topClients(fixture.salon, MARCH)).toEqual([]);
  });
});
