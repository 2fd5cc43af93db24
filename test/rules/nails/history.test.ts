import { repeatLastChart, saveNailChart } from '@/rules/nails/chart';
import { lastSetOf, recurringTroubleOf } from '@/rules/nails/history';
import { updateRow } from '@/rules/salon/changes';

import {
  addChartedVisit,
  addLiftingHistory,
  addPortfolioItem,
  createNailSet,
} from '../../support/nails';
import { createSalon } from '../../support/salon';

let fixture, client;

beforeEach(() => {
  fixture = createSalon();
  client = fixture.addClient();
});

const createQuery = (before) => ({ clientId: client.id, today: '2027-03-10', before });

describe('lastSetOf', () => {
  const getLastSet = (before = undefined) => lastSetOf(fixture.salon, createQuery(before));

  function addChartedBooking(start) {
    const booking = fixture.addBooking(client, start);
    fixture.run(saveNailChart, { ...createNailSet(), bookingId: booking.id });
    return booking;
  }

  test('pairs the latest chart with the photos of the same day', () => {
    const chart = addLiftingHistory(fixture, client);
    const photos = addPortfolioItem(fixture, { clientId: client.id, date: chart.date });
    expect(getLastSet()).toEqual({ date: '2027-02-17', chart, photos });
  });

  test('returns a visit that has only a photo', () => {
    fixture.addBooking(client, '2027-03-01T10:00', { status: 'completed' });
    const photos = addPortfolioItem(fixture, { clientId: client.id, date: '2027-03-01' });
    expect(getLastSet()).toEqual({ date: '2027-03-01', photos });
  });

  test('skips a visit that has neither a chart nor an after photo', () => {
    addChartedVisit(fixture, client, '2027-02-01');
    fixture.addBooking(client, '2027-03-01T10:00', { status: 'completed' });
    addPortfolioItem(fixture, { clientId: client.id, beforeUri: 'a.jpg', afterUri: undefined });
    expect(getLastSet().date).toBe('2027-02-01');
  });

  test('includes a chart made today before checkout', () => {
    addChartedBooking('2027-03-10T10:00');
    expect(getLastSet().date).toBe('2027-03-10');
  });

  test('excludes a chart planned for a future booking', () => {
    addChartedBooking('2027-03-11T10:00');
    expect(getLastSet()).toBeUndefined();
  });

  test('excludes the chart of a booking that was later cancelled', () => {
    const booking = addChartedBooking('2027-03-09T10:00');
    fixture.apply(updateRow('bookings', booking, { status: 'cancelled' }));
    expect(getLastSet()).toBeUndefined();
  });

  test('excludes the `before` booking and later ones', () => {
    addLiftingHistory(fixture, client);
    expect(getLastSet(addChartedBooking('2027-02-01T10:00')).date).toBe('2027-01-27');
  });
});

describe('recurringTroubleOf', () => {
  const getTroubles = (before = undefined) =>
    recurringTroubleOf(fixture.salon, createQuery(before));

  /** Adds one visit per entry, oldest first. */
  const addVisits = (...troublesByVisit) =>
    troublesByVisit.forEach((troubles, index) =>
      addChartedVisit(fixture, client, `2027-02-0${index + 1}`, { troubles }),
    );

  test('reports a nail that lifted in two of the last three visits', () => {
    addLiftingHistory(fixture, client);
    expect(getTroubles()).toEqual([
      { nails: ['right.index'], trouble: 'lifting', times: 2, visits: 3 },
    ]);
  });

  test('ignores trouble that occurred once on each of two nails', () => {
    addVisits({ 'right.index': 'lifting' }, { 'left.index': 'lifting' });
    expect(getTroubles()).toEqual([]);
  });

  test('reports different troubles on one nail as mixed', () => {
    addVisits({ 'left.thumb': 'broken' }, { 'left.thumb': 'repaired' });
    expect(getTroubles()).toEqual([
      { nails: ['left.thumb'], trouble: 'mixed', times: 2, visits: 2 },
    ]);
  });

  test('groups nails that had the same trouble equally often', () => {
    const troubles = { 'left.ring': 'lifting', 'right.thumb': 'broken', 'right.ring': 'lifting' };
    addVisits(troubles, troubles);
    expect(getTroubles().map(({ nails }) => nails)).toEqual([
      ['left.ring', 'right.ring'],
      ['right.thumb'],
    ]);
  });

  test('counts a visit with no chart as one with no trouble', () => {
    addLiftingHistory(fixture, client);
    fixture.addBooking(client, '2027-03-08T10:00', { status: 'completed' });
    expect(getTroubles()).toEqual([]);
  });

  test('is unchanged by charting the `before` booking', () => {
    addLiftingHistory(fixture, client);
    const booking = fixture.addBooking(client, '2027-03-10T10:00');
    fixture.run(repeatLastChart, booking.id);
    expect(getTroubles(booking)).toMatchObject([{ times: 2, visits: 3 }]);
  });
});
