import { moveBooking, undoMove } from '@/rules/booking/book';
import { bookingsOn } from '@/rules/booking/diary';
import { addTimeOff } from '@/rules/booking/timeOff';

import { createBookingFixture } from '../../support/bookings';

const DAY = '2027-03-10';

function createFixture(details = {}) {
  const fixture = createBookingFixture();
  const booking = fixture.addBooking(fixture.client, `${DAY}T11:30`, details);
  const attemptMove = (start) => fixture.attempt(moveBooking, { bookingId: booking.id, start });
  return { fixture, booking, attemptMove };
}

test('a booking never collides with itself: 11:30–12:30 moves to 12:00', () => {
  const { fixture, booking, attemptMove } = createFixture();
  attemptMove(`${DAY}T12:00`);
  expect(fixture.getBooking(booking).start).toBe(`${DAY}T12:00`);
});

test('a move onto another booking is refused', () => {
  const { fixture, attemptMove } = createFixture();
  const other = fixture.createBooking(`${DAY}T15:00`);
  expect(attemptMove(`${DAY}T14:30`).refusal).toEqual({ code: 'overlap', booking: other });
});

test('a move past closing is refused', () => {
  expect(createFixture().attemptMove(`${DAY}T20:30`).refusal.code).toBe('outsideHours');
});

test('a malformed start is refused even if it parses to the current minute', () => {
  expect(createFixture().attemptMove(`${DAY}T10:90`).refusal).toEqual({ code: 'invalidTime' });
});

test('a completed booking cannot move', () => {
  const { attemptMove } = createFixture({ status: 'completed' });
  expect(attemptMove(`${DAY}T15:00`).refusal).toEqual({ code: 'statusChanged' });
});

test('a move to another month leaves one booking, with its price and deposit', () => {
  const { fixture, booking, attemptMove } = createFixture({ price: 45_000, deposit: 20_000 });
  attemptMove('2027-04-02T10:00');
  expect(bookingsOn(fixture.salon, DAY)).toEqual([]);
  expect(bookingsOn(fixture.salon, '2027-04-02')).toEqual([
    { ...booking, start: '2027-04-02T10:00' },
  ]);
});

test('a move clears the reminder mark', () => {
  const { fixture, booking, attemptMove } = createFixture({ remindedAt: '2027-03-09T10:00' });
  attemptMove(`${DAY}T15:00`);
  expect(fixture.getBooking(booking).remindedAt).toBeUndefined();
});

test('undo restores the start and the reminder mark', () => {
  const { fixture, booking, attemptMove } = createFixture({ remindedAt: '2027-03-09T10:00' });
  fixture.run(undoMove, attemptMove('2027-04-02T10:00').value);
  expect(fixture.rows('bookings')).toEqual([booking]);
});

test('undo is refused once another booking has the original time', () => {
  const { fixture, attemptMove } = createFixture();
  const original = attemptMove(`${DAY}T15:00`).value;
  const other = fixture.createBooking(`${DAY}T11:00`);
  expect(fixture.attempt(undoMove, original).refusal).toEqual({ code: 'overlap', booking: other });
});

test('undo can return a booking to the time off that it was moved out of', () => {
  const { fixture, booking, attemptMove } = createFixture();
  fixture.run(addTimeOff, { label: '', firstDay: DAY, lastDay: DAY });
  fixture.run(undoMove, attemptMove('2027-03-11T10:00').value);
  expect(fixture.getBooking(booking).start).toBe(booking.start);
});
