import { needsCheckout } from '@/rules/booking/diary';
import { cancelBooking, markNoShow, reinstateBooking, undoRelease } from '@/rules/booking/status';
import { removeRow, updateRow } from '@/rules/salon/changes';
import { changeHours } from '@/rules/settings/hours';

import { createBookingFixture, createHours } from '../../support/bookings';

const START = '2027-03-10T10:00';

function createFixture() {
  const fixture = createBookingFixture();
  const booking = fixture.createBooking(START);
  const getClient = () => fixture.find('clients', booking.clientId);
  return { fixture, booking, input: { bookingId: booking.id }, getClient };
}

describe('the no-show count', () => {
  test('is 1 after marking, undoing and marking again', () => {
    const { fixture, booking, input, getClient } = createFixture();
    fixture.run(markNoShow, input);
    fixture.run(undoRelease, { bookingIds: [booking.id] });
    fixture.run(markNoShow, input);
    expect(getClient().noShowCount).toBe(1);
  });

  test('is 1 after a double tap', () => {
    const { fixture, input, getClient } = createFixture();
    fixture.attempt(markNoShow, input);
    fixture.attempt(markNoShow, input);
    expect(getClient().noShowCount).toBe(1);
  });

  test('ignores a cancellation', () => {
    const { fixture, input, getClient } = createFixture();
    fixture.run(cancelBooking, input);
    expect(getClient().noShowCount).toBe(0);
  });

  test('stays at 0 when a no-show is reinstated after the count was cleared', () => {
    const { fixture, input, getClient } = createFixture();
    fixture.run(markNoShow, input);
    fixture.apply(updateRow('clients', getClient(), { noShowCount: 0 }));
    fixture.run(reinstateBooking, input);
    expect(getClient().noShowCount).toBe(0);
  });
});

describe.each([
  ['cancelled', cancelBooking],
  ['no-show', markNoShow],
])('reinstating a %s booking', (_, releaseRule) => {
  function createReleasedFixture() {
    const result = createFixture();
    result.fixture.run(releaseRule, result.input);
    return result;
  }

  test('restores it', () => {
    const { fixture, booking, input } = createReleasedFixture();
    fixture.run(reinstateBooking, input);
    expect(fixture.getBooking(booking)).toEqual(booking);
  });

  test('checks overlap again', () => {
    const { fixture, input } = createReleasedFixture();
    const other = fixture.createBooking(START);
    expect(fixture.attempt(reinstateBooking, input).refusal).toEqual({
      code: 'overlap',
      booking: other,
    });
  });

  test('checks business hours again', () => {
    const { fixture, input } = createReleasedFixture();
    fixture.run(changeHours, createHours('12:00', '18:00'));
    expect(fixture.attempt(reinstateBooking, input).refusal.code).toBe('outsideHours');
  });

  test('can give it a new start', () => {
    const { fixture, booking, input } = createReleasedFixture();
    const start = '2027-03-10T14:00';
    fixture.createBooking(START);
    fixture.run(reinstateBooking, { ...input, start });
    expect(fixture.getBooking(booking)).toMatchObject({ status: 'booked', start });
  });

  test('is refused once the client is deleted', () => {
    const { fixture, input, getClient } = createReleasedFixture();
    fixture.apply(removeRow('clients', getClient()));
    expect(fixture.attempt(reinstateBooking, input).refusal).toEqual({ code: 'clientMissing' });
  });
});

test.each([
  ['cancelled', cancelBooking],
  ['marked as a no-show', markNoShow],
  ['reinstated', reinstateBooking],
])('a completed booking cannot be %s', (_, rule) => {
  const fixture = createBookingFixture();
  const { id } = fixture.addBooking(fixture.client, START, { status: 'completed' });
  expect(fixture.attempt(rule, { bookingId: id }).refusal).toEqual({ code: 'statusChanged' });
});

test('only booked bookings on past days need checkout', () => {
  const { fixture } = createFixture();
  const pastBooking = fixture.createBooking('2027-02-27T10:00');
  fixture.addBooking(fixture.client, '2027-03-09T10:00', { status: 'cancelled' });
  expect(needsCheckout(fixture.salon, '2027-03-10')).toEqual([pastBooking]);
});
