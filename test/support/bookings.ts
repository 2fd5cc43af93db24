import { freeSlotsOn } from '@/rules/booking/availability';
import { createBooking } from '@/rules/booking/book';
import { clockTimeOf } from '@/utils/minutes';

import { createSalon } from './salon';

/** The same hours on all seven days, except `closedWeekdays` (Monday is 0). */
export const createHours = (from, to, closedWeekdays = []) =>
  Array.from({ length: 7 }, (_, weekday) => ({
    open: !closedWeekdays.includes(weekday),
    from,
    to,
  }));

/** A salon fixture with one client and shorthands that go through the booking rules. */
export function createBookingFixture(settings = {}) {
  const fixture = createSalon(settings);
  const client = fixture.addClient();
  const createRequest = (start, stockKeys = ['basicGel']) => ({
    clientId: client.id,
    start,
    presetIds: stockKeys.map((stockKey) => fixture.service(stockKey).presetId),
  });
  return Object.assign(fixture, {
    client,
    createRequest,
    createBooking: (start, stockKeys = undefined) =>
      fixture.run(createBooking, createRequest(start, stockKeys)),
    /** The refusal of a new booking, or undefined if it is accepted. Nothing is applied. */
    getRefusal: (start, stockKeys = undefined) =>
      createBooking(fixture.salon, createRequest(start, stockKeys), fixture.context()).refusal,
    getBooking: ({ id }) => fixture.find('bookings', id),
    getPreset: (stockKey) => fixture.find('presets', fixture.service(stockKey).presetId),
    getSlotTimes: (day, durationMin = 60) =>
      freeSlotsOn(fixture.salon, day, durationMin).map(clockTimeOf),
  });
}
