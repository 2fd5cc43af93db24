import { allRows, findRow } from '@/rules/salon/queries';

import { addChartedVisit } from '../support/nails';
import { renderApp, screen, tap, type } from '../support/renderApp';
import { createSalon } from '../support/salon';

let fixture, client, lastChart, booking;

beforeEach(() => {
  fixture = createSalon();
  client = fixture.addClient();
  lastChart = addChartedVisit(fixture, client, '2027-02-17');
  booking = fixture.addBooking(client, '2027-03-10T10:00');
});

const openChart = (bookingId = booking.id) =>
  renderApp({ salon: fixture.salon, url: `/nail-chart/${bookingId}` });

const countNails = (label) => screen.queryAllByLabelText(label).length;

test('a colour applies to all ten nails when none is selected', async () => {
  await openChart();
  await tap('Red', 'radio');
  expect(countNails(/, Red$/)).toBe(10);
});

test('tapping a nail after a change starts a new selection', async () => {
  await openChart();
  await tap(/^Left ring/, 'checkbox');
  await tap(/^Right ring/, 'checkbox');
  await tap('Gold', 'radio');
  await tap(/^Left thumb/, 'checkbox');
  await tap('Red', 'radio');
  expect([countNails(/ring, Gold$/), countNails(/, Red$/)]).toEqual([2, 1]);
});

test('a typed product code is kept when its colour is chosen afterwards', async () => {
  await openChart();
  await type('Product code', 'Mora 25');
  await tap('Red', 'radio');
  expect(countNails(/, Red · Mora 25$/)).toBe(10);
});

test('another colour clears the code of the previous product', async () => {
  await openChart(lastChart.bookingId);
  await tap('Red', 'radio');
  expect(countNails(/, Red$/)).toBe(10);
});

test('“Same as last time” keeps the trouble marked in this visit', async () => {
  await openChart();
  await tap(/^Right index/, 'checkbox');
  await tap('Condition', 'radio');
  await tap('Broken', 'radio');
  await tap('Same as last time');
  expect(screen.getByLabelText('Right index, Wine · Lumi 412, Broken')).toBeOnTheScreen();
});

test('a new chart starts with the last shape and length', async () => {
  const { stored } = await openChart();
  await tap('Save');
  expect(allRows((await stored()).nailCharts).at(-1)).toMatchObject({
    bookingId: booking.id,
    shape: 'almond',
    length: 'long',
  });
});

test('deleting a chart can be undone', async () => {
  const { stored } = await openChart(lastChart.bookingId);
  await tap('Delete chart');
  expect(allRows((await stored()).nailCharts)).toEqual([]);
  await tap('Undo');
  expect(allRows((await stored()).nailCharts)).toEqual([{ ...lastChart, id: expect.any(String) }]);
});

test('tip sizes are saved on the client', async () => {
  const { stored } = await renderApp({ salon: fixture.salon, url: `/client/${client.id}` });
  await tap(/^Tip sizes/);
  await type('Right thumb', '00');
  await tap('Save');
  expect(findRow(await stored(), 'clients', client.id).tipSizes[5]).toBe('00');
});
