import fc from 'fast-check';

import { bookingsOn } from '@/rules/booking/diary';
import { birthdaysOn, upcomingBirthdays } from '@/rules/followUp/birthdays';
import { followUpsOn } from '@/rules/followUp/followUps';
import { reminderRange, startForecast } from '@/rules/followUp/forecast';
import { overdueClients } from '@/rules/followUp/overdue';
import { nextBookingOf, progressOf } from '@/rules/workday';
import { addDays, daysIn } from '@/utils/days';

import { createSalon } from '../support/salon';
import { addVisitor } from '../support/visits';

const overdueOn = (desk, day) =>
  overdueClients(desk.salon, day).map(({ client, days }) => [client.name, days]);

describe('overdue clients', () => {
  test('a visit on 2 March with a 21-day interval is overdue from 24 March', () => {
    const desk = createSalon();
    desk.addBooking(desk.addClient({ name: 'Ana' }), '2027-03-02T20:00', { status: 'completed' });
    expect(overdueOn(desk, '2027-03-23')).toEqual([]);
    expect(overdueOn(desk, '2027-03-24')).toEqual([['Ana', 1]]);
  });

  test('the most recently due come first, and a client who never came is not listed', () => {
    const desk = createSalon();
    addVisitor(desk, { name: 'Long gone' }, [400]);
    addVisitor(desk, { name: 'Ana' }, [60, 30]);
    addVisitor(desk, { name: 'Weekly', revisitDays: 7 }, [9]);
    desk.addClient({ name: 'New' });
    expect(overdueOn(desk, '2027-03-10')).toEqual([
      ['Weekly', 2],
      ['Ana', 9],
      ['Long gone', 379],
    ]);
  });

  test.each([
    ['2027-03-10T09:00', 'booked', false],
    ['2027-06-01T09:00', 'booked', false],
    ['2027-03-09T09:00', 'booked', true],
    ['2027-03-11T09:00', 'cancelled', true],
    ['2027-03-10T09:00', 'noShow', true],
  ])('with a booking at %s that is %s, overdue is %s', (start, status, isOverdue) => {
    const desk = createSalon();
    const client = addVisitor(desk, {}, [30]);
    expect(overdueOn(desk, '2027-03-10')).toHaveLength(1);
    desk.addBooking(client, start, { status });
    expect(overdueOn(desk, '2027-03-10')).toHaveLength(isOverdue ? 1 : 0);
  });
});

describe('birthdays', () => {
  test.each([
    ['2027-02-28', 1],
    ['2027-03-01', 0],
    ['2028-02-28', 0],
    ['2028-02-29', 1],
  ])('on %s, 29 February is celebrated %i times', (day, count) => {
    const desk = createSalon();
    desk.addClient({ birthday: '02-29' });
    expect(birthdaysOn(desk.salon, day)).toHaveLength(count);
  });

  test('upcoming is today and the next 14 days, across New Year', () => {
    const desk = createSalon();
    for (const birthday of ['01-09', '01-08', '12-24', '12-25']) desk.addClient({ birthday });
    const days = upcomingBirthdays(desk.salon, '2026-12-25').map(({ day }) => day);
    expect(days).toEqual(['2026-12-25', '2027-01-08']);
  });
});

test('tomorrow’s reminders are its standing bookings, in time order', () => {
  const desk = createSalon();
  const client = desk.addClient();
  for (const start of ['2027-04-01T15:00', '2027-04-01T09:00', '2027-04-02T09:00'])
    desk.addBooking(client, start);
  desk.addBooking(client, '2027-04-01T12:00', { status: 'cancelled' });
  const starts = followUpsOn(desk.salon, '2027-03-31').tomorrow.map(({ booking }) => booking.start);
  expect(starts).toEqual(['2027-04-01T09:00', '2027-04-01T15:00']);
});

describe('the forecast', () => {
  test('covers 30 days, from tomorrow once today’s time has come', () => {
    expect(reminderRange('2027-03-10T09:59', '10:00')).toEqual({
      from: '2027-03-10',
      to: '2027-04-08',
    });
    expect(reminderRange('2027-03-10T10:00', '10:00')).toEqual({
      from: '2027-03-11',
      to: '2027-04-09',
    });
  });

  test('agrees with Follow-ups on every one of its days', () => {
    const booking = fc.record({
      offset: fc.integer({ min: -50, max: 40 }),
      status: fc.constantFrom('completed', 'completed', 'booked', 'cancelled'),
    });
    const client = fc.record({
      revisitDays: fc.integer({ min: 1, max: 45 }),
      bookings: fc.array(booking, { maxLength: 4 }),
    });
    const range = reminderRange('2027-03-10T08:00', '10:00');
    const agrees = (clients) => {
      const desk = createSalon();
      for (const { revisitDays, bookings } of clients) {
        const added = desk.addClient({ revisitDays });
        for (const { offset, status } of bookings)
          desk.addBooking(added, `${addDays(range.from, offset)}T10:00`, { status });
      }
      const forecast = startForecast(desk.salon, range);
      for (const each of desk.rows('clients')) forecast.count([each]);
      expect(forecast.busyDays()).toEqual(
        daysIn(range)
          .map((day) => ({ day, overdue: overdueOn(desk, day).length, birthdays: [] }))
          .filter(({ overdue }) => overdue > 0),
      );
    };
    fc.assert(fc.property(fc.array(client, { maxLength: 10 }), agrees), { seed: 30, numRuns: 60 });
  });
});

describe('the working day', () => {
  const desk = createSalon();
  const statuses = { 10: 'completed', 11: 'booked', 12: 'cancelled', 13: 'noShow', 14: 'booked' };
  for (const [hour, status] of Object.entries(statuses))
    desk.addBooking(desk.addClient(), `2027-03-10T${hour}:00`, { status, price: 40_000 });
  const bookings = bookingsOn(desk.salon, '2027-03-10');

  test.each([
    [9 * 60, '2027-03-10T11:00'],
    [12 * 60 - 1, '2027-03-10T11:00'],
    [12 * 60, '2027-03-10T14:00'],
    [15 * 60, undefined],
  ])('at minute %i the next booking is %s', (minute, start) => {
    expect(nextBookingOf(bookings, minute)?.start).toBe(start);
  });

  test('progress leaves out cancelled and missed bookings', () => {
    expect(progressOf(bookings)).toEqual({ done: 1, total: 3, stillToEarn: 80_000 });
  });
});
