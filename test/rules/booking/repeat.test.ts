import { planRepeat, repeatBooking, usualPatternOf } from '@/rules/booking/repeat';
import { cancelBooking, undoRelease } from '@/rules/booking/status';
import { addTimeOff } from '@/rules/booking/timeOff';

import { createBookingFixture } from '../../support/bookings';

const PATTERN = { everyWeeks: 2, count: 3 };

const getStarts = (bookings) => bookings.map(({ start }) => start);

function createFixture(details = {}) {
  const fixture = createBookingFixture();
  const booking = fixture.addBooking(fixture.client, '2027-03-10T10:00', details);
  const attemptRepeat = (pattern = {}) =>
    fixture.attempt(repeatBooking, { bookingId: booking.id, ...PATTERN, ...pattern });
  return { fixture, booking, attemptRepeat };
}

test('repeats keep the wall-clock time across clock changes', () => {
  expect(getStarts(createFixture().attemptRepeat().value)).toEqual([
    '2027-03-24T10:00',
    '2027-04-07T10:00',
    '2027-04-21T10:00',
  ]);
});

test('a repeat copies the services and price, but not the note, deposit or reminder mark', () => {
  const firstOnly = { note: 'Bring a photo', deposit: 20_000, remindedAt: '2027-03-09T10:00' };
  const { booking, attemptRepeat } = createFixture({ price: 45_000, ...firstOnly });
  const [copy] = attemptRepeat().value;
  expect(copy).toMatchObject({ services: booking.services, price: 45_000, note: '' });
  expect([copy.deposit, copy.remindedAt]).toEqual([undefined, undefined]);
});

test('repeating an old booking adds no past dates', () => {
  const { attemptRepeat } = createFixture({ start: '2027-01-06T10:00' });
  expect(attemptRepeat().value[0].start).toBe('2027-03-17T10:00');
});

test.each([{ everyWeeks: 0 }, { everyWeeks: 7 }, { everyWeeks: 1.5 }, { count: 0 }, { count: 27 }])(
  'the pattern %o is refused',
  (pattern) => {
    expect(createFixture().attemptRepeat(pattern).refusal).toEqual({ code: 'invalidDetails' });
  },
);

test.each([
  [2, 1],
  [21, 3],
  [25, 4],
  [90, 6],
])('a revisit interval of %i days defaults to every %i weeks', (revisitDays, everyWeeks) => {
  expect(usualPatternOf({ revisitDays })).toMatchObject({ everyWeeks });
});

describe('conflicts', () => {
  function createConflictFixture() {
    const result = createFixture();
    const { fixture } = result;
    fixture.addBooking(fixture.addClient(), '2027-03-24T09:30');
    fixture.run(addTimeOff, { label: '', firstDay: '2027-04-07', lastDay: '2027-04-07' });
    return result;
  }

  test('the preview gives the reason for each', () => {
    const { fixture, booking } = createConflictFixture();
    const plan = planRepeat(fixture.salon, booking, PATTERN, fixture.now);
    expect(plan.map(({ conflict }) => conflict?.code)).toEqual(['overlap', 'timeOff', undefined]);
  });

  test('conflicting dates are skipped', () => {
    expect(getStarts(createConflictFixture().attemptRepeat().value)).toEqual(['2027-04-21T10:00']);
  });

  test('with shiftsClashes, a conflicting date takes the nearest free slot of its day', () => {
    const { value } = createConflictFixture().attemptRepeat({ shiftsClashes: true });
    expect(getStarts(value)).toEqual(['2027-03-24T10:30', '2027-04-21T10:00']);
  });

  test('repeating twice adds nothing', () => {
    const { attemptRepeat } = createFixture();
    attemptRepeat();
    expect(attemptRepeat({ shiftsClashes: true }).refusal).toEqual({ code: 'nothingFree' });
  });

  test('a day on which the client is booked at another time is skipped', () => {
    const { fixture, attemptRepeat } = createFixture();
    fixture.createBooking('2027-03-24T16:00');
    expect(getStarts(attemptRepeat().value)).toEqual(['2027-04-07T10:00', '2027-04-21T10:00']);
  });
});

describe('cancelling in a series of four', () => {
  function createSeries() {
    const { fixture, booking, attemptRepeat } = createFixture();
    const series = [booking, ...attemptRepeat().value];
    const cancelSecond = (andLater) =>
      fixture.run(cancelBooking, { bookingId: series[1].id, andLater });
    const getStatuses = () => series.map((member) => fixture.getBooking(member).status);
    return { fixture, series, cancelSecond, getStatuses };
  }

  test('one booking leaves the others', () => {
    const { cancelSecond, getStatuses } = createSeries();
    cancelSecond(false);
    expect(getStatuses()).toEqual(['booked', 'cancelled', 'booked', 'booked']);
  });

  test('the rest leaves the earlier ones', () => {
    const { cancelSecond, getStatuses } = createSeries();
    cancelSecond(true);
    expect(getStatuses()).toEqual(['booked', 'cancelled', 'cancelled', 'cancelled']);
  });

  test('the rest leaves the client’s bookings outside the series', () => {
    const { fixture, cancelSecond } = createSeries();
    const separate = fixture.createBooking('2027-04-01T10:00');
    cancelSecond(true);
    expect(fixture.getBooking(separate).status).toBe('booked');
  });

  test('undo restores all of them', () => {
    const { fixture, cancelSecond, getStatuses } = createSeries();
    fixture.run(undoRelease, { bookingIds: cancelSecond(true) });
    expect(getStatuses()).toEqual(['booked', 'booked', 'booked', 'booked']);
  });

  test('undo restores none if one of the times has been taken', () => {
    const { fixture, series, cancelSecond, getStatuses } = createSeries();
    const bookingIds = cancelSecond(true);
    fixture.createBooking(series[3].start);
    expect(fixture.attempt(undoRelease, { bookingIds }).refusal.code).toBe('overlap');
    expect(getStatuses()).toEqual(['booked', 'cancelled', 'cancelled', 'cancelled']);
  });
});
