import { otherLine } from '@/rules/ledger/lines';
import { refund } from '@/rules/ledger/refund';
import { fullnessOf } from '@/rules/report/fullness';
import { hourlyEarnings } from '@/rules/report/hourly';

import { addSale, MARCH } from '../../support/reports';
import { createSalon } from '../../support/salon';

describe('hourlyEarnings', () => {
  function createSalonWithExtension() {
    const fixture = createSalon();
    const services = [{ ...fixture.service('extension'), durationMin: 150 }];
    addSale(fixture, '2027-03-02', 90_000, { services });
    return fixture;
  }

  test('90,000 for 150 minutes is 36,000 an hour', () => {
    const { services } = hourlyEarnings(createSalonWithExtension().salon, MARCH);
    expect(services).toMatchObject([{ name: 'Extension', rate: 36_000 }]);
  });

  test('the average is weighted by minutes worked', () => {
    const fixture = createSalonWithExtension();
    addSale(fixture, '2027-03-03', 50_000);
    expect(hourlyEarnings(fixture.salon, MARCH).average).toBe(40_000);
  });

  test('the weakest service gets the price that would match the average', () => {
    const fixture = createSalonWithExtension();
    addSale(fixture, '2027-03-03', 50_000);
    expect(hourlyEarnings(fixture.salon, MARCH).weakest).toEqual({
      name: 'Extension',
      averagePrice: 90_000,
      matchingPrice: 100_000,
    });
  });

  test('a single service is never the weakest', () => {
    expect(hourlyEarnings(createSalonWithExtension().salon, MARCH).weakest).toBeUndefined();
  });

  test('a refund reduces the income and not the minutes', () => {
    const fixture = createSalon();
    const sale = addSale(fixture, '2027-03-03', 50_000);
    fixture.run(refund, { paymentId: sale.id, amount: 20_000 });
    const { services } = hourlyEarnings(fixture.salon, MARCH);
    expect(services).toMatchObject([{ minutes: 60, rate: 30_000 }]);
  });

  test('a product has no hourly rate', () => {
    const fixture = createSalon();
    addSale(fixture, '2027-03-03', 9000, { services: [otherLine(9000, 'Cuticle oil')] });
    expect(hourlyEarnings(fixture.salon, MARCH)).toBeUndefined();
  });
});

describe('fullnessOf', () => {
  const OPEN_MINUTES_PER_DAY = 720;

  function createSalonWithBooking() {
    const fixture = createSalon({ now: '2027-03-09T08:00' });
    fixture.addBooking(fixture.addClient(), '2027-03-09T10:00', { status: 'completed' });
    return fixture;
  }

  test('open time runs from the onboarding day through today', () => {
    expect(fullnessOf(createSalonWithBooking().salon, MARCH, '2027-03-10')).toEqual({
      bookedMin: 60,
      openMin: 2 * OPEN_MINUTES_PER_DAY,
    });
  });

  test('time off is not open time', () => {
    const fixture = createSalonWithBooking();
    const hours = { from: '12:00', to: '13:00' };
    fixture.add('timeOff', { id: 'lunch', label: 'Lunch', firstDay: '2027-03-01', hours });
    expect(fullnessOf(fixture.salon, MARCH, '2027-03-09').openMin).toBe(OPEN_MINUTES_PER_DAY - 60);
  });

  test.each(['cancelled', 'noShow'])('a %s booking is not booked time', (status) => {
    const fixture = createSalonWithBooking();
    fixture.addBooking(fixture.addClient(), '2027-03-09T14:00', { status });
    expect(fullnessOf(fixture.salon, MARCH, '2027-03-09').bookedMin).toBe(60);
  });

  test('a future period has no result', () => {
    expect(fullnessOf(createSalonWithBooking().salon, MARCH, '2027-02-10')).toBeUndefined();
  });
});
