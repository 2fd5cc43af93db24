import { suggestRebooking } from '@/rules/booking/nearest';
import { lastServicesOf } from '@/rules/booking/services';
import { suggestClients } from '@/rules/booking/suggestions';
import { addTimeOff } from '@/rules/booking/timeOff';
import { removePreset } from '@/rules/presets/edit';

import { createBookingFixture, createHours } from '../../support/bookings';
import { createSalon } from '../../support/salon';
import { addVisitor } from '../../support/visits';

const TODAY = '2027-03-10';

describe('rebooking a 2-hour visit of 10 March at 14:00', () => {
  function createFixture(settings = {}) {
    const fixture = createBookingFixture(settings);
    const booking = fixture.addBooking(fixture.client, `${TODAY}T14:00`, {
      status: 'completed',
      services: [fixture.service('gelArt'), fixture.service('removal')],
    });
    const getSuggestion = (revisitDays = 21) => {
      const client = { ...fixture.client, revisitDays };
      return suggestRebooking(fixture.salon, { booking, client, now: fixture.now });
    };
    return { fixture, booking, getSuggestion };
  }

  test('suggests the same services and time one revisit interval later', () => {
    const { booking, getSuggestion } = createFixture();
    expect(getSuggestion(28)).toMatchObject({
      start: '2027-04-07T14:00',
      presetIds: booking.presetIds,
    });
  });

  test('takes the nearest free slot when the time is booked', () => {
    const { fixture, getSuggestion } = createFixture();
    fixture.createBooking('2027-03-31T15:30');
    expect(getSuggestion().start).toBe('2027-03-31T13:30');
  });

  test('takes the next day when the day is closed', () => {
    const { getSuggestion } = createFixture({ hours: createHours('09:00', '21:00', [2]) });
    expect(getSuggestion().start).toBe('2027-04-01T14:00');
  });

  test('takes the previous day when a holiday starts on the due day', () => {
    const { fixture, getSuggestion } = createFixture();
    fixture.run(addTimeOff, { label: '', firstDay: '2027-03-31', lastDay: '2027-04-09' });
    expect(getSuggestion().start).toBe('2027-03-30T14:00');
  });

  test('never suggests an elapsed time', () => {
    const { getSuggestion } = createFixture({ now: '2027-06-01T16:10' });
    expect(getSuggestion().start).toBe('2027-06-01T16:30');
  });

  test('gives only the due day when nothing is free within four weeks of it', () => {
    const { fixture, getSuggestion } = createFixture();
    fixture.run(addTimeOff, { label: '', firstDay: TODAY, lastDay: '2027-06-30' });
    expect(getSuggestion()).toMatchObject({ day: '2027-03-31', start: undefined });
  });

  test('leaves out a deactivated service', () => {
    const { fixture, getSuggestion } = createFixture();
    fixture.run(removePreset, fixture.getPreset('removal'));
    expect(getSuggestion().presetIds).toEqual([fixture.getPreset('gelArt').id]);
  });
});

test('the prefilled services come from the latest completed visit', () => {
  const fixture = createSalon();
  const client = addVisitor(fixture, {}, [40]);
  const services = [fixture.service('care')];
  fixture.addBooking(client, '2027-02-20T10:00', { status: 'completed', services });
  fixture.addBooking(client, '2027-03-01T10:00', { status: 'cancelled' });
  expect(lastServicesOf(fixture.salon, client.id)).toEqual(services);
});

describe('suggested clients', () => {
  const getNames = ({ salon }, day = TODAY) =>
    suggestClients(salon, { day, today: TODAY }).map(({ client }) => client.name);

  function createFixture(daysSinceVisit) {
    const fixture = createSalon();
    for (const days of daysSinceVisit) addVisitor(fixture, { name: `${days} days` }, [days]);
    return fixture;
  }

  test('are ordered by distance from their due day', () => {
    expect(getNames(createFixture([2, 30, 21]))).toEqual(['21 days', '30 days', '2 days']);
  });

  test('depend on the day being booked', () => {
    expect(getNames(createFixture([2, 30, 21]), '2027-03-29')[0]).toBe('2 days');
  });

  test('list a client who is already booked last', () => {
    const fixture = createFixture([2]);
    fixture.addBooking(addVisitor(fixture, { name: 'Booked' }, [21]), '2027-03-12T10:00');
    expect(getNames(fixture)).toEqual(['2 days', 'Booked']);
  });

  test('include a client added today even when six others are due', () => {
    const fixture = createFixture([19, 20, 21, 22, 23, 24]);
    fixture.addClient({ name: 'New', createdAt: `${TODAY}T09:00` });
    expect(getNames(fixture).slice(5)).toEqual(['New']);
  });
});
