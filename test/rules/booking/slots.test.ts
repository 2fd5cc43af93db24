import { openingsIn } from '@/rules/booking/availability';
import { freeSlots } from '@/rules/slots';
import { clockTimeOf } from '@/utils/minutes';

import { createBookingFixture, createHours } from '../../support/bookings';

const DAY = '2027-03-10';

describe('free slots', () => {
  test.each(['2027-03-14', '2027-03-28', '2027-10-31'])(
    'the clock change on %s leaves 23 slots from 09:00 to 20:00',
    (day) => {
      const times = createBookingFixture().getSlotTimes(day);
      expect([times.length, times[0], times.at(-1)]).toEqual([23, '09:00', '20:00']);
    },
  );

  test('the last 90-minute slot before 21:00 starts at 19:30', () => {
    expect(createBookingFixture().getSlotTimes(DAY, 90).at(-1)).toBe('19:30');
  });

  test('the last 60-minute slot before 16:45 starts at 15:30', () => {
    const fixture = createBookingFixture({ hours: createHours('09:00', '16:45') });
    expect(fixture.getSlotTimes(DAY).at(-1)).toBe('15:30');
  });

  test.each([
    [15, ['09:10', '09:25', '09:40', '09:55', '10:10']],
    [30, ['09:10', '09:40', '10:10']],
    [60, ['09:10', '10:10']],
  ])('a step of %i minutes counts from the opening time', (slotStepMin, expected) => {
    const fixture = createBookingFixture({ slotStepMin, hours: createHours('09:10', '11:10') });
    expect(fixture.getSlotTimes(DAY)).toEqual(expected);
  });

  test('slots stay on the step after a booking that ends between steps', () => {
    const fixture = createBookingFixture();
    fixture.createBooking(`${DAY}T10:00`, ['care']);
    expect(fixture.getSlotTimes(DAY).slice(0, 2)).toEqual(['09:00', '11:00']);
  });

  test('a closed day has none', () => {
    const fixture = createBookingFixture({ hours: createHours('09:00', '21:00', [2]) });
    expect(fixture.getSlotTimes(DAY)).toEqual([]);
  });

  test('an imported visit with no duration blocks none', () => {
    const fixture = createBookingFixture();
    fixture.addBooking(fixture.client, `${DAY}T12:15`, { services: [], status: 'completed' });
    expect(fixture.getSlotTimes(DAY)).toHaveLength(23);
  });

  test.each([{ stepMin: 0 }, { durationMin: 0 }, { durationMin: 721 }])(
    '%o gives none',
    (override) => {
      const query = { open: 540, close: 1260, stepMin: 30, durationMin: 60, busy: [] };
      expect(freeSlots({ ...query, ...override })).toEqual([]);
    },
  );

  test('they match a step-by-step search for nested, adjacent and unsorted busy ranges', () => {
    const [open, close, stepMin, durationMin] = [540, 780, 30, 45];
    const boundaries = [500, 540, 585, 600, 660, 725, 780, 800];
    const ranges = boundaries.flatMap((start) =>
      boundaries.filter((end) => end > start).map((end) => ({ start, end })),
    );
    const candidates = [540, 570, 600, 630, 660, 690, 720];
    for (const busy of ranges.flatMap((first) => ranges.map((second) => [first, second]))) {
      const expected = candidates.filter((start) =>
        busy.every((range) => start >= range.end || start + durationMin <= range.start),
      );
      expect(freeSlots({ open, close, stepMin, durationMin, busy })).toEqual(expected);
    }
  });
});

describe('elapsed slots', () => {
  const now = `${DAY}T19:10`;
  const getOpenings = ({ salon }, range) =>
    openingsIn(salon, range, { now }).map(({ day, starts }) => [day, starts.map(clockTimeOf)]);

  test('can still be booked', () => {
    expect(createBookingFixture({ now }).getRefusal(`${DAY}T09:00`)).toBeUndefined();
  });

  test('are left out of shared free times', () => {
    expect(getOpenings(createBookingFixture({ now }), { from: DAY, to: DAY })).toEqual([
      [DAY, ['19:30', '20:00']],
    ]);
  });

  test('a shared week leaves out past and closed days', () => {
    const fixture = createBookingFixture({ now, hours: createHours('09:00', '10:00', [4, 6]) });
    expect(getOpenings(fixture, { from: '2027-03-08', to: '2027-03-14' })).toEqual([
      ['2027-03-11', ['09:00']],
      ['2027-03-13', ['09:00']],
    ]);
  });
});
