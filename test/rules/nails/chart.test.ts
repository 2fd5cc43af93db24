import { deleteNailChart, repeatLastChart, saveNailChart, saveTipSizes } from '@/rules/nails/chart';
import { recentPolishes } from '@/rules/nails/sets';

import { addChartedVisit, createNailSet } from '../../support/nails';
import { createSalon } from '../../support/salon';

let fixture, client, booking;

beforeEach(() => {
  fixture = createSalon();
  client = fixture.addClient();
  booking = fixture.addBooking(client, '2027-03-10T10:00');
});

const saveChart = (set = createNailSet(), bookingId = booking.id) =>
  fixture.attempt(saveNailChart, { ...set, bookingId });

describe('saveNailChart', () => {
  test('takes the client and the date from the booking', () => {
    saveChart();
    expect(fixture.rows('nailCharts')).toMatchObject([
      { bookingId: booking.id, clientId: client.id, date: '2027-03-10', shape: 'almond' },
    ]);
  });

  test('replaces the existing chart of the booking', () => {
    const { id } = saveChart().value;
    saveChart({ ...createNailSet(), shape: 'coffin' });
    expect(fixture.rows('nailCharts')).toMatchObject([{ id, shape: 'coffin' }]);
  });

  test.each([
    ['  Lumi 1 ', 'Lumi 1'],
    ['   ', undefined],
  ])('stores the product code %j as %j', (code, expected) => {
    expect(saveChart(createNailSet({ code })).value.nails[0].code).toBe(expected);
  });

  test.each([
    ['nine nails', { ...createNailSet(), nails: createNailSet().nails.slice(1) }],
    ['an unknown shape', { ...createNailSet(), shape: 'triangle' }],
    ['a colour that is not hex', createNailSet({ color: 'red' })],
    ['a 41-character code', createNailSet({ code: 'x'.repeat(41) })],
  ])('refuses %s', (_, set) => {
    expect(saveChart(set).refusal).toEqual({ code: 'invalid' });
  });

  test.each(['cancelled', 'noShow'])('refuses a booking with status %s', (status) => {
    const { id } = fixture.addBooking(client, '2027-03-09T10:00', { status });
    expect(saveChart(createNailSet(), id).refusal).toEqual({ code: 'noVisit' });
  });

  test('refuses an unknown booking', () => {
    expect(saveChart(createNailSet(), 'unknown').refusal).toEqual({ code: 'missing' });
  });
});

test('deleteNailChart is idempotent', () => {
  const { id } = saveChart().value;
  fixture.run(deleteNailChart, id);
  fixture.run(deleteNailChart, id);
  expect(fixture.rows('nailCharts')).toEqual([]);
});

describe('repeatLastChart', () => {
  test('copies the latest chart without its trouble marks', () => {
    addChartedVisit(fixture, client, '2027-02-17', { troubles: { 'left.ring': 'broken' } });
    addChartedVisit(fixture, client, '2027-01-27', { code: 'Older' });
    const { shape, length, nails } = fixture.run(repeatLastChart, booking.id);
    expect({ shape, length, nails }).toEqual(createNailSet());
  });

  test('does not copy the chart of another client', () => {
    addChartedVisit(fixture, fixture.addClient({ name: 'Sora Han' }), '2027-02-17');
    expect(fixture.attempt(repeatLastChart, booking.id).refusal).toEqual({ code: 'missing' });
  });
});

describe('saveTipSizes', () => {
  const saveThumbSize = (size) =>
    fixture.attempt(saveTipSizes, { clientId: client.id, sizes: [size, ...Array(9).fill('')] });
  const getTipSizes = () => fixture.find('clients', client.id).tipSizes;

  test.each([
    ['00', '00'],
    [' 5.5 ', '5.5'],
    ['１４', '14'],
  ])('stores %j as %j on the client', (size, expected) => {
    saveThumbSize(size);
    expect(getTipSizes()[0]).toBe(expected);
  });

  test('removes the sizes when all ten are blank', () => {
    saveThumbSize('1');
    saveThumbSize(' ');
    expect(getTipSizes()).toBeUndefined();
  });

  test('refuses a size of more than six characters', () => {
    expect(saveThumbSize('1234567').refusal).toEqual({ code: 'invalid' });
  });
});

describe('recentPolishes', () => {
  const getRecentCodes = () => recentPolishes(fixture.salon).map(({ code }) => code);

  test('lists each product once, the most recently used first', () => {
    addChartedVisit(fixture, client, '2027-03-02', { code: 'Lumi 1' });
    addChartedVisit(fixture, client, '2027-01-05', { code: 'lumi 1' });
    addChartedVisit(fixture, client, '2027-02-05', { code: 'Mora 2' });
    expect(getRecentCodes()).toEqual(['Lumi 1', 'Mora 2']);
  });

  test('omits a colour that has no product code', () => {
    addChartedVisit(fixture, client, '2027-03-02', { code: '' });
    expect(getRecentCodes()).toEqual([]);
  });

  test('returns at most twelve products', () => {
    for (let day = 10; day < 25; day++)
      addChartedVisit(fixture, client, `2027-02-${day}`, { code: `Lumi ${day}` });
    expect(getRecentCodes()).toHaveLength(12);
  });
});
