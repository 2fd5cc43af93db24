import { createBooking } from '@/rules/booking/book';
import { cancelBooking } from '@/rules/booking/status';
import { priceCheckout } from '@/rules/checkout';
import { priceAfterChange } from '@/rules/ledger/bill';
import { lastMethodOf } from '@/rules/ledger/payments';
import { checkOut, quickSale } from '@/rules/ledger/sale';
import { removePreset, savePreset } from '@/rules/presets/edit';
import { visitsOf } from '@/rules/visits';

import { createDiscountScenario, createLedgerFixture, createLine } from '../../support/ledger';

describe('priceCheckout', () => {
  test.each([
    ['acceptance check 6', 50_000, ['percent', 10], 20_000, [5_000, 20_000, 25_000]],
    ['a half unit rounds up', 4550, ['percent', 15], 0, [683, 0, 3867]],
    ['less than a half unit rounds down', 4549, ['percent', 15], 0, [682, 0, 3867]],
    ['a fixed coupon is capped at the price', 8_000, ['fixed', 10_000], 5_000, [8_000, 0, 0]],
    ['a 100% coupon leaves the balance alone', 8_000, ['percent', 100], 5_000, [8_000, 0, 0]],
    ['the balance is capped at the amount due', 8_000, ['fixed', 1_000], 9_000, [1_000, 7_000, 0]],
  ] as const)('%s', (_title, gross, [kind, value], balance, [discount, balanceUsed, paid]) => {
    const price = priceCheckout({ gross, coupon: { kind, value }, balance });
    expect(price).toEqual({ discount, balanceUsed, paid });
  });
});

describe('checkOut', () => {
  test('acceptance check 6: the payment, coupon, balance, stamp and status change together', () => {
    const { fixture, coupon, booking, input } = createDiscountScenario();
    const payment = fixture.run(checkOut, input);
    expect(payment).toMatchObject({ discount: 5_000, balanceUsed: 20_000, paid: 25_000 });
    expect(fixture.find('coupons', coupon.id).usedAt).toBe(fixture.now);
    expect(fixture.getBalance()).toBe(0);
    expect(fixture.getStampCount()).toBe(1);
    expect(fixture.find('bookings', booking.id).status).toBe('completed');
  });

  test('deducts no more than the client’s balance', () => {
    const fixture = createLedgerFixture();
    fixture.addTopUp(20_000);
    const payment = fixture.completeVisit(50_000, { balance: 40_000 });
    expect(payment).toMatchObject({ balanceUsed: 20_000, paid: 30_000 });
  });

  test.each([
    ['2027-03-08', '2027-03-08'],
    ['2027-03-10', '2027-03-10'],
    ['2027-03-12', '2027-03-10'],
  ])('on 10 March, a booking of %s gives a payment and receipt dated %s', (day, expectedDate) => {
    const fixture = createLedgerFixture();
    expect(fixture.checkOutBooking(fixture.book(50_000, day)).date).toBe(expectedDate);
    expect(fixture.rows('receipts')).toMatchObject([{ date: expectedDate }]);
  });

  test.each([
    [{ price: -1 }, 'badAmount'],
    [{ price: 10.5 }, 'badAmount'],
    [{ tip: NaN }, 'badAmount'],
    [{ balance: -1 }, 'badAmount'],
    [{ later: 50_001 }, 'tooMuch'],
    [{ later: 30_000, split: [{ method: 'card', amount: 30_000 }] }, 'tooMuch'],
    [{ receivedOn: '2027-03-11' }, 'badDay'],
    [{ receivedOn: '2027-02-29' }, 'badDay'],
    [{ couponId: 'unknown' }, 'couponUnusable'],
  ])('refuses %j with %s', (terms, expectedCode) => {
    const fixture = createLedgerFixture();
    const input = { bookingId: fixture.book(50_000).id, method: 'cash', ...terms };
    expect(fixture.getRefusal(checkOut, input).code).toBe(expectedCode);
  });

  test('refuses a cancelled booking', () => {
    const { fixture, booking, input } = createDiscountScenario();
    fixture.run(cancelBooking, { bookingId: booking.id });
    expect(fixture.getRefusal(checkOut, input)).toEqual({ code: 'notBooked' });
  });

  test('an added service changes the booking’s price but not its duration', () => {
    const fixture = createLedgerFixture();
    const booking = fixture.book(50_000);
    fixture.checkOutBooking(booking, { services: [...booking.services, createLine('art', 9_000)] });
    expect(fixture.find('bookings', booking.id)).toMatchObject({ price: 59_000, durationMin: 60 });
  });

  test('the client’s latest method becomes the default', () => {
    const fixture = createLedgerFixture();
    fixture.completeVisit(50_000, { method: 'card' });
    fixture.completeVisit(50_000, { method: 'transfer' });
    expect(lastMethodOf(fixture.salon, fixture.client.id)).toBe('transfer');
  });
});

describe('several services in one payment', () => {
  const services = [
    createLine('gel', 50_000),
    createLine('art', 30_000),
    createLine('removal', 10_000),
  ];

  test('income is shared by list price, largest remainder first', () => {
    const fixture = createLedgerFixture();
    fixture.completeVisit(0, { services, price: 85_000 });
    expect(fixture.getReport()).toMatchObject({
      income: 85_000,
      incomeByCategory: { gel: 47_222, art: 28_333, removal: 9_445 },
    });
  });

  test('serviceCategory is the category of the largest line', () => {
    const payment = createLedgerFixture().completeVisit(0, { services: [...services].reverse() });
    expect(payment.serviceCategory).toBe('gel');
  });

  test('lines with no list price share the income equally', () => {
    const freeServices = [createLine('gel', 0), createLine('art', 0)];
    const payment = createLedgerFixture().completeVisit(0, { services: freeServices, price: 101 });
    expect(payment.lines).toMatchObject([{ income: 51 }, { income: 50 }]);
  });

  test('an edited price keeps its difference from the list price when a service is added', () => {
    expect(priceAfterChange({ services: [services[0]], price: 45_000 }, services)).toBe(85_000);
  });
});

describe('editing a preset', () => {
  function createPresetScenario() {
    const fixture = createLedgerFixture();
    const preset = fixture.find('presets', fixture.service('basicGel').presetId);
    fixture.run(savePreset, { ...preset, price: 50_000 });
    const booking = fixture.run(createBooking, {
      clientId: fixture.client.id,
      start: '2027-03-10T10:00',
      presetIds: [preset.id],
    });
    return { fixture, preset, booking };
  }

  test('an existing booking is charged its booked price', () => {
    const { fixture, preset, booking } = createPresetScenario();
    fixture.run(savePreset, { ...preset, price: 60_000 });
    expect(fixture.checkOutBooking(booking).gross).toBe(50_000);
  });

  test('past reports are unchanged', () => {
    const { fixture, preset, booking } = createPresetScenario();
    fixture.checkOutBooking(booking);
    fixture.run(savePreset, { ...preset, price: 60_000, category: 'art' });
    expect(fixture.getReport().incomeByCategory).toMatchObject({ gel: 50_000, art: 0 });
  });

  test('a preset in use is deactivated instead of deleted', () => {
    const { fixture, preset } = createPresetScenario();
    fixture.run(removePreset, { id: preset.id });
    expect(fixture.find('presets', preset.id).active).toBe(false);
  });
});

describe('quickSale', () => {
  const sale = { services: [createLine('other', 12_000)], method: 'cash' };

  test('counts as income but not as a visit', () => {
    const fixture = createLedgerFixture();
    fixture.run(quickSale, { ...sale, clientId: fixture.client.id });
    expect(fixture.getReport().incomeByCategory.other).toBe(12_000);
    expect(visitsOf(fixture.salon, fixture.client.id)).toEqual([]);
  });

  test('earns a stamp for a named client', () => {
    const fixture = createLedgerFixture();
    fixture.run(quickSale, { ...sale, clientId: fixture.client.id });
    expect(fixture.getStampCount()).toBe(1);
  });

  test('earns no stamp for a walk-in', () => {
    const fixture = createLedgerFixture();
    fixture.run(quickSale, sale);
    expect(fixture.rows('stampCards')).toEqual([]);
  });

  test.each([
    [{ services: [] }, 'nothingSold'],
    [{ later: 1_000 }, 'walkInCannotOwe'],
    [{ date: '2027-03-11' }, 'badDay'],
    [{ clientId: 'unknown' }, 'clientDeleted'],
  ])('refuses %j with %s', (terms, expectedCode) => {
    const refusal = createLedgerFixture().getRefusal(quickSale, { ...sale, ...terms });
    expect(refusal).toEqual({ code: expectedCode });
  });
});
