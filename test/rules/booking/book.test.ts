import { changeBookingNote, createBooking, editBooking } from '@/rules/booking/book';
import { removePreset, savePreset } from '@/rules/presets/edit';
import { addRow } from '@/rules/salon/changes';
import { changeHours } from '@/rules/settings/hours';

import { createBookingFixture, createHours } from '../../support/bookings';

const DAY = '2027-03-10';

const attemptEdit = (fixture, { id, clientId, start, presetIds }, changes = {}) =>
  fixture.attempt(editBooking, { bookingId: id, clientId, start, presetIds, ...changes });

describe('a new booking', () => {
  test('sums the duration and price of its services', () => {
    const booking = createBookingFixture().createBooking(`${DAY}T10:00`, ['basicGel', 'removal']);
    expect(booking).toMatchObject({ durationMin: 90, price: 65_000, status: 'booked' });
  });

  test.each([0, 42_000])('keeps an edited price of %i', (price) => {
    const fixture = createBookingFixture();
    const request = { ...fixture.createRequest(`${DAY}T10:00`), price };
    expect(fixture.run(createBooking, request).price).toBe(price);
  });

  test('stores its start as wall-clock text on a clock-change day', () => {
    expect(createBookingFixture().createBooking('2027-03-28T09:00').start).toBe('2027-03-28T09:00');
  });

  test('can start at a minute that is not on the slot step', () => {
    expect(createBookingFixture({ slotStepMin: 60 }).getRefusal(`${DAY}T10:07`)).toBeUndefined();
  });

  test.each([
    ['an unknown client', { clientId: 'unknown' }, 'clientMissing'],
    ['no services', { presetIds: [] }, 'noServices'],
    ['an unknown service', { presetIds: ['unknown'] }, 'noServices'],
    ['a negative price', { price: -1 }, 'invalidDetails'],
    ['a fractional price', { price: 0.5 }, 'invalidDetails'],
    ['an overlong note', { note: 'x'.repeat(10_001) }, 'invalidDetails'],
    ['a nonexistent date', { start: '2027-02-29T10:00' }, 'invalidTime'],
    ['a UTC instant', { start: `${DAY}T10:00Z` }, 'invalidTime'],
  ])('is refused with %s', (_, override, code) => {
    const fixture = createBookingFixture();
    const request = { ...fixture.createRequest(`${DAY}T10:00`), ...override };
    expect(fixture.attempt(createBooking, request).refusal).toEqual({ code });
  });
});

describe('overlap with a booking at 10:00–14:00', () => {
  function createFixture(status = 'booked') {
    const fixture = createBookingFixture();
    const details = { durationMin: 240, status };
    return { fixture, booking: fixture.addBooking(fixture.client, `${DAY}T10:00`, details) };
  }

  test.each(['09:01', '10:00', '11:00', '13:59'])('%s is refused, naming that booking', (time) => {
    const { fixture, booking } = createFixture();
    expect(fixture.getRefusal(`${DAY}T${time}`)).toEqual({ code: 'overlap', booking });
  });

  test.each(['09:00', '14:00'])('the adjacent hour at %s is accepted', (time) => {
    expect(createFixture().fixture.getRefusal(`${DAY}T${time}`)).toBeUndefined();
  });

  test('a completed booking still blocks its time', () => {
    expect(createFixture('completed').fixture.getRefusal(`${DAY}T11:00`).code).toBe('overlap');
  });

  test.each(['cancelled', 'noShow'])('a %s booking blocks no time', (status) => {
    expect(createFixture(status).fixture.getRefusal(`${DAY}T11:00`)).toBeUndefined();
  });
});

describe('business hours', () => {
  test.each(['08:59', '20:01', '23:30'])('a 60-minute booking at %s is refused', (time) => {
    expect(createBookingFixture().getRefusal(`${DAY}T${time}`)).toEqual({
      code: 'outsideHours',
      open: { start: 540, end: 1260 },
    });
  });

  test('a booking can end exactly at closing', () => {
    expect(createBookingFixture().getRefusal(`${DAY}T20:00`)).toBeUndefined();
  });

  test('a closed day is refused', () => {
    const fixture = createBookingFixture({ hours: createHours('09:00', '21:00', [6]) });
    expect(fixture.getRefusal('2027-03-14T10:00')).toEqual({ code: 'closed' });
  });

  test('opening at the closing time is refused', () => {
    const outcome = createBookingFixture().attempt(changeHours, createHours('12:00', '12:00'));
    expect(outcome.refusal.code).toBe('opensAfterClosing');
  });
});

describe('editing', () => {
  test('a longer service is refused if it reaches the next booking', () => {
    const fixture = createBookingFixture();
    const booking = fixture.createBooking(`${DAY}T10:00`);
    const next = fixture.createBooking(`${DAY}T11:00`);
    const outcome = attemptEdit(fixture, booking, fixture.createRequest(booking.start, ['gelArt']));
    expect(outcome.refusal).toEqual({ code: 'overlap', booking: next });
  });

  test('a booking outside shortened hours can still change its price', () => {
    const fixture = createBookingFixture();
    const booking = fixture.createBooking(`${DAY}T19:00`);
    fixture.run(changeHours, createHours('09:00', '18:00'));
    attemptEdit(fixture, booking, { price: 45_000 });
    expect(fixture.getBooking(booking).price).toBe(45_000);
  });

  test('the client cannot change once money refers to the booking', () => {
    const fixture = createBookingFixture();
    const booking = fixture.createBooking(`${DAY}T10:00`);
    const deposit = { id: 'tx', clientId: booking.clientId, bookingId: booking.id, date: DAY };
    fixture.apply(addRow('balanceTxs', deposit));
    const outcome = attemptEdit(fixture, booking, { clientId: fixture.addClient().id });
    expect(outcome.refusal).toEqual({ code: 'clientFixed' });
  });

  test('changing the client removes the booking from its series', () => {
    const fixture = createBookingFixture();
    const booking = fixture.addBooking(fixture.client, `${DAY}T10:00`, { seriesId: 'series' });
    attemptEdit(fixture, booking, { clientId: fixture.addClient().id });
    expect(fixture.getBooking(booking).seriesId).toBeUndefined();
  });

  test('a completed booking cannot be edited', () => {
    const fixture = createBookingFixture();
    const booking = fixture.addBooking(fixture.client, `${DAY}T10:00`, { status: 'completed' });
    expect(attemptEdit(fixture, booking, { price: 1 }).refusal).toEqual({ code: 'statusChanged' });
  });

  test('the note of a completed booking can change', () => {
    const fixture = createBookingFixture();
    const booking = fixture.addBooking(fixture.client, `${DAY}T10:00`, { status: 'completed' });
    fixture.run(changeBookingNote, { bookingId: booking.id, note: 'Shorter next time' });
    expect(fixture.getBooking(booking).note).toBe('Shorter next time');
  });
});

describe('after a preset changes', () => {
  function createFixture() {
    const fixture = createBookingFixture();
    const booking = fixture.createBooking(`${DAY}T10:00`);
    const preset = fixture.getPreset('basicGel');
    fixture.run(savePreset, { ...preset, name: 'Gel', price: 60_000, durationMin: 75 });
    return { fixture, booking, preset };
  }

  test('an existing booking keeps the service as it was booked', () => {
    const { fixture, booking } = createFixture();
    expect(fixture.getBooking(booking).services).toMatchObject([
      { name: 'Basic Gel', category: 'gel', durationMin: 60, price: 50_000 },
    ]);
  });

  test('adding a service keeps the booked price of the others', () => {
    const { fixture, booking, preset } = createFixture();
    attemptEdit(fixture, booking, { presetIds: [preset.id, fixture.getPreset('removal').id] });
    expect(fixture.getBooking(booking)).toMatchObject({ price: 65_000, durationMin: 90 });
  });

  test('a new booking takes the new price and duration', () => {
    const { fixture, booking } = createFixture();
    const { clientId, presetIds } = booking;
    const created = fixture.run(createBooking, { clientId, presetIds, start: `${DAY}T14:00` });
    expect(created).toMatchObject({ price: 60_000, durationMin: 75 });
  });

  test('a booking with a deactivated service can still be edited', () => {
    const { fixture, booking, preset } = createFixture();
    fixture.run(removePreset, preset);
    expect(attemptEdit(fixture, booking, { start: `${DAY}T15:00` }).ok).toBe(true);
  });

  test('a deactivated service cannot be newly booked', () => {
    const { fixture, booking, preset } = createFixture();
    fixture.run(removePreset, preset);
    const outcome = fixture.attempt(createBooking, { ...booking, start: `${DAY}T15:00` });
    expect(outcome.refusal).toEqual({ code: 'noServices' });
  });
});
