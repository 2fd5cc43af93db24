import { openingsIn } from '@/rules/booking/availability';
import {
  addTimeOff,
  bookingsDuring,
  removeTimeOff,
  timeOffOverview,
} from '@/rules/booking/timeOff';

import { createBookingFixture, createHours } from '../../support/bookings';

const TODAY = '2027-03-10';
const NOON_HOUR = { from: '12:00', to: '13:00' };
const DENTIST = { label: 'Dentist', firstDay: TODAY, lastDay: TODAY, hours: NOON_HOUR };
const HOLIDAY = { label: 'Holiday', firstDay: '2027-03-30', lastDay: '2027-04-02' };
const LUNCH = { label: 'Lunch', firstDay: TODAY, weekdays: [0, 2], hours: NOON_HOUR };

function createFixture(details) {
  const fixture = createBookingFixture({ hours: createHours('11:00', '14:00') });
  return { fixture, timeOff: fixture.run(addTimeOff, details) };
}

describe('part of a day', () => {
  test('removes the slots that overlap it', () => {
    expect(createFixture(DENTIST).fixture.getSlotTimes(TODAY)).toEqual(['11:00', '13:00']);
  });

  test('refuses a booking, naming the time off', () => {
    const { fixture, timeOff } = createFixture(DENTIST);
    expect(fixture.getRefusal(`${TODAY}T11:30`)).toEqual({ code: 'timeOff', timeOff });
  });

  test('leaves the next day free', () => {
    expect(createFixture(DENTIST).fixture.getSlotTimes('2027-03-11')).toContain('12:00');
  });
});

test('whole days, including the first and last, are left out of shared free times', () => {
  const { salon, now } = createFixture(HOLIDAY).fixture;
  const openings = openingsIn(salon, { from: '2027-03-29', to: '2027-04-03' }, { now });
  expect(openings.map(({ day }) => day)).toEqual(['2027-03-29', '2027-04-03']);
});

describe('weekly time off', () => {
  test.each([TODAY, '2027-03-15', '2029-01-01'])('blocks the chosen weekday on %s', (day) => {
    expect(createFixture(LUNCH).fixture.getSlotTimes(day)).toEqual(['11:00', '13:00']);
  });

  test.each([
    ['another weekday', '2027-03-11'],
    ['a day before it starts', '2027-03-08'],
    ['a day after it ends', '2027-03-22'],
  ])('does not block %s', (_, day) => {
    const { fixture } = createFixture({ ...LUNCH, lastDay: '2027-03-17' });
    expect(fixture.getSlotTimes(day)).toContain('12:00');
  });
});

test.each([
  ['lastDayBeforeFirst', { ...HOLIDAY, lastDay: '2027-03-29' }],
  ['endsBeforeStart', { ...DENTIST, hours: { from: '12:00', to: '12:00' } }],
  ['noDays', { ...LUNCH, weekdays: [] }],
  ['noDays', { ...LUNCH, weekdays: [0], lastDay: '2027-03-14' }],
])('invalid time off is refused with %s', (code, details) => {
  expect(createBookingFixture().attempt(addTimeOff, details).refusal).toEqual({ code });
});

test('saving with an existing id replaces that time off', () => {
  const { fixture, timeOff } = createFixture(DENTIST);
  fixture.run(addTimeOff, { ...HOLIDAY, id: timeOff.id });
  expect(fixture.rows('timeOff')).toEqual([{ ...HOLIDAY, id: timeOff.id }]);
});

test('removing time off frees its slots', () => {
  const { fixture, timeOff } = createFixture(DENTIST);
  fixture.run(removeTimeOff, { timeOffId: timeOff.id });
  expect(fixture.getSlotTimes(TODAY)).toContain('12:00');
});

describe('existing bookings', () => {
  test('the warning lists only upcoming booked bookings that overlap', () => {
    const fixture = createBookingFixture();
    const expected = fixture.createBooking('2027-03-15T12:30');
    fixture.createBooking('2027-03-15T11:00');
    fixture.createBooking('2027-03-08T12:00');
    fixture.addBooking(fixture.client, '2027-03-17T12:00', { status: 'cancelled' });
    const timeOff = { ...LUNCH, firstDay: '2027-03-01' };
    expect(bookingsDuring(fixture.salon, timeOff, TODAY)).toEqual([expected]);
  });

  test('stay booked, and are listed once under two overlapping entries', () => {
    const fixture = createBookingFixture();
    const booking = fixture.createBooking(`${TODAY}T12:00`);
    fixture.run(addTimeOff, DENTIST);
    fixture.run(addTimeOff, LUNCH);
    expect(timeOffOverview(fixture.salon, TODAY).clashes).toEqual([booking]);
  });
});

test('the overview separates past time off from upcoming time off, soonest first', () => {
  const { fixture } = createFixture(HOLIDAY);
  fixture.run(addTimeOff, LUNCH);
  fixture.run(addTimeOff, DENTIST);
  expect(timeOffOverview(fixture.salon, '2027-03-11')).toMatchObject({
    ahead: [LUNCH, HOLIDAY],
    past: [DENTIST],
  });
});
