import { cancelBooking, markNoShow } from '@/rules/booking/status';
import {
  getBookingsWithUndecidedDeposit,
  releaseDeposit,
  takeDeposit,
} from '@/rules/ledger/deposit';
import { findCurrentBooking } from '@/rules/workday';
import { minuteOf } from '@/utils/minutes';

import { createLedgerFixture } from '../support/ledger';
import { createSalon } from '../support/salon';

describe('findCurrentBooking with one-hour bookings at 10:00, 11:15 and 15:00', () => {
  const fixture = createSalon();
  const bookings = ['10:00', '11:15', '15:00'].map((time) =>
    fixture.addBooking(fixture.addClient(), `2027-03-10T${time}`),
  );

  test.each([
    ['09:00', '10:00'],
    ['11:14', '10:00'],
    ['11:15', '11:15'],
    ['12:44', '11:15'],
    ['12:45', '15:00'],
    ['16:30', undefined],
  ])('at %s returns the booking at %s', (time, expectedStart) => {
    expect(findCurrentBooking(bookings, minuteOf(time))?.start.slice(-5)).toBe(expectedStart);
  });
});

describe('getBookingsWithUndecidedDeposit', () => {
  function createDepositScenario() {
    const fixture = createLedgerFixture();
    const bookingId = fixture.book(50_000).id;
    fixture.run(takeDeposit, { bookingId, amount: 20_000, method: 'cash' });
    return { fixture, bookingId };
  }

  test('excludes a booking that is still booked', () => {
    const { fixture } = createDepositScenario();
    expect(getBookingsWithUndecidedDeposit(fixture.salon)).toEqual([]);
  });

  test('includes a cancelled booking', () => {
    const { fixture, bookingId } = createDepositScenario();
    fixture.run(cancelBooking, { bookingId });
    expect(getBookingsWithUndecidedDeposit(fixture.salon)).toMatchObject([{ id: bookingId }]);
  });

  test('excludes a no-show whose deposit was kept as a fee', () => {
    const { fixture, bookingId } = createDepositScenario();
    fixture.run(markNoShow, { bookingId });
    fixture.run(releaseDeposit, { bookingId, fate: 'fee' });
    expect(getBookingsWithUndecidedDeposit(fixture.salon)).toEqual([]);
  });
});
