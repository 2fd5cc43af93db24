import { blocksOn, gapLeftBy, getAgenda, hoursCovering } from '@/rules/booking/agenda';
import { addTimeOff } from '@/rules/booking/timeOff';
import { clockTimeOf } from '@/utils/minutes';

import { createBookingFixture, createHours } from '../../support/bookings';

const DAY = '2027-03-10';

const formatSpan = ({ start, end }) => `${clockTimeOf(start)}–${clockTimeOf(end)}`;
const formatAgenda = ({ salon }) =>
  getAgenda(salon, DAY, 60).map(({ kind, span }) => `${kind} ${formatSpan(span)}`);

describe('the day agenda', () => {
  test('lists bookings, time off, free ranges and slots in time order', () => {
    const fixture = createBookingFixture({ hours: createHours('09:30', '13:30') });
    const hours = { from: '12:00', to: '13:00' };
    fixture.run(addTimeOff, { label: '', firstDay: DAY, lastDay: DAY, hours });
    fixture.createBooking(`${DAY}T11:00`);
    expect(formatAgenda(fixture)).toEqual([
      'free 09:30–11:00',
      'slot 09:30–10:30',
      'slot 10:00–11:00',
      'booking 11:00–12:00',
      'timeOff 12:00–13:00',
      'free 13:00–13:30',
    ]);
  });

  test('omits free time shorter than 15 minutes', () => {
    const fixture = createBookingFixture({ hours: createHours('09:00', '10:25') });
    fixture.createBooking(`${DAY}T09:10`);
    expect(formatAgenda(fixture)).toEqual(['booking 09:10–10:10', 'free 10:10–10:25']);
  });

  test('omits a weekly lunch during a holiday', () => {
    const fixture = createBookingFixture();
    fixture.run(addTimeOff, {
      label: 'Lunch',
      firstDay: DAY,
      hours: { from: '12:00', to: '13:00' },
    });
    fixture.run(addTimeOff, { label: 'Holiday', firstDay: DAY, lastDay: DAY });
    expect(formatAgenda(fixture)).toEqual(['timeOff 00:00–24:00']);
  });

  test('keeps a booking on a day that has since been closed', () => {
    const fixture = createBookingFixture({ hours: createHours('09:00', '21:00', [2]) });
    fixture.addBooking(fixture.client, `${DAY}T11:00`);
    expect(formatAgenda(fixture)).toEqual(['booking 11:00–12:00']);
  });
});

describe('the week grid', () => {
  test('hides a cancelled booking only when another has taken its time', () => {
    const fixture = createBookingFixture();
    fixture.addBooking(fixture.client, `${DAY}T10:00`, { status: 'cancelled' });
    const cancelled = fixture.addBooking(fixture.client, `${DAY}T15:00`, { status: 'cancelled' });
    const replacement = fixture.createBooking(`${DAY}T10:30`);
    expect(blocksOn(fixture.salon, DAY)).toEqual([replacement, cancelled]);
  });

  test('spans whole hours around the business hours and any booking outside them', () => {
    const fixture = createBookingFixture({ hours: createHours('10:30', '16:45') });
    fixture.addBooking(fixture.client, `${DAY}T18:15`);
    expect(formatSpan(hoursCovering(fixture.salon, [DAY]))).toBe('10:00–20:00');
  });
});

describe('the gap left by a cancellation', () => {
  function getGap(now) {
    const fixture = createBookingFixture();
    const cancelled = fixture.addBooking(fixture.client, `${DAY}T10:00`, { status: 'cancelled' });
    fixture.createBooking(`${DAY}T12:00`);
    return gapLeftBy(fixture.salon, cancelled, now);
  }

  test('extends to the neighbouring bookings', () => {
    expect(formatSpan(getGap(`${DAY}T08:00`))).toBe('09:00–12:00');
  });

  test('is undefined once the booking’s time has elapsed', () => {
    expect(getGap(`${DAY}T11:00`)).toBeUndefined();
  });
});
