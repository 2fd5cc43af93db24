import { storyOpenings } from '@/rules/portfolio/storyOpenings';

import { createSalon, NOW } from '../../support/salon';

/** Returns the free spans of 10 March as [startHour, endHour], given bookings as [time, minutes]. */
function getOpenHours(bookings, now = NOW) {
  const fixture = createSalon();
  const client = fixture.addClient();
  for (const [time, durationMin] of bookings)
    fixture.addBooking(client, `2027-03-10T${time}`, { durationMin });
  return storyOpenings(fixture.salon, '2027-03-10', now)
    .find(({ day }) => day === '2027-03-10')
    ?.spans.map(({ start, end }) => [start / 60, end / 60]);
}

test('lists the days from today to Sunday', () => {
  const days = storyOpenings(createSalon().salon, '2027-03-08', '2027-03-13T08:00');
  expect(days.map(({ day }) => day)).toEqual(['2027-03-13', '2027-03-14']);
});

test('starts today at the next slot that has not elapsed', () => {
  expect(getOpenHours([], '2027-03-10T14:10')).toEqual([[14.5, 21]]);
});

test('omits a gap shorter than an hour', () => {
  expect(getOpenHours([['09:30', 90]])).toEqual([[11, 21]]);
});

test('omits a fully booked day', () => {
  expect(getOpenHours([['09:00', 720]])).toBeUndefined();
});

test('keeps the four longest spans of a day, in time order', () => {
  const bookings = ['10:00', '12:00', '14:00', '16:00'].map((time) => [time, 30]);
  expect(getOpenHours(bookings).map(([start]) => start)).toEqual([10.5, 12.5, 14.5, 16.5]);
});
