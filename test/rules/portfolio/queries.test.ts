import fc from 'fast-check';

import { getGridRows, GRID_COLUMNS } from '@/rules/portfolio/grid';
import {
  getLatestItems,
  getViewerItems,
  photosOfBooking,
  photosOfClient,
} from '@/rules/portfolio/queries';

import { addPortfolioItem } from '../../support/nails';
import { createSalon } from '../../support/salon';

let fixture;

beforeEach(() => {
  fixture = createSalon();
});

const addItemsOn = (...dates) => dates.map((date) => addPortfolioItem(fixture, { date }));

describe('getLatestItems', () => {
  test('sorts by date, then by the most recently added', () => {
    const [first, older, second] = addItemsOn('2027-03-01', '2026-12-31', '2027-03-01');
    expect(getLatestItems(fixture.salon, 10)).toEqual([second, first, older]);
  });

  test('does not read months beyond `count`', () => {
    const [item] = addItemsOn('2027-03-01');
    const readOldMonth = jest.fn(() => []);
    const portfolio = Object.defineProperty({ ...fixture.salon.portfolio }, '2020-01', {
      enumerable: true,
      get: readOldMonth,
    });
    expect(getLatestItems({ portfolio }, 1)).toEqual([item]);
    expect(readOldMonth).not.toHaveBeenCalled();
  });
});

describe('getViewerItems', () => {
  test('appends older items as the shown item moves into an earlier month', () => {
    const [march, february, january] = addItemsOn('2027-03-01', '2027-02-01', '2027-01-01');
    expect(getViewerItems(fixture.salon, march)).toEqual([march, february]);
    expect(getViewerItems(fixture.salon, february)).toEqual([march, february, january]);
  });

  test('is limited to `clientId` when one is given', () => {
    addItemsOn('2027-03-02');
    const item = addPortfolioItem(fixture, { clientId: fixture.addClient().id });
    expect(getViewerItems(fixture.salon, item, item.clientId)).toEqual([item]);
  });
});

test('photosOfClient returns the items of one client, newest first', () => {
  const clientId = fixture.addClient().id;
  const newer = addPortfolioItem(fixture, { clientId, date: '2027-03-01' });
  const older = addPortfolioItem(fixture, { clientId, date: '2027-01-01' });
  addPortfolioItem(fixture, { clientId: fixture.addClient().id });
  expect(photosOfClient(fixture.salon, clientId)).toEqual([newer, older]);
});

describe('photosOfBooking', () => {
  test('includes an item of the same client and day that names no booking', () => {
    const booking = fixture.addBooking(fixture.addClient(), '2027-03-01T10:00');
    const item = addPortfolioItem(fixture, { clientId: booking.clientId, date: '2027-03-01' });
    expect(photosOfBooking(fixture.salon, booking)).toEqual([item]);
  });

  test('excludes an item of another booking on the same day', () => {
    const client = fixture.addClient();
    const morning = fixture.addBooking(client, '2027-03-01T10:00');
    const evening = fixture.addBooking(client, '2027-03-01T18:00');
    addPortfolioItem(fixture, { clientId: client.id, bookingId: evening.id });
    expect(photosOfBooking(fixture.salon, morning)).toEqual([]);
  });
});

describe('getGridRows', () => {
  /** Each letter of `days` is one item, and stands for its date. */
  const getLayout = (days) =>
    getGridRows([...days].map((date) => ({ date }))).map(({ groups }) =>
      groups.flatMap(({ items }) => items.map(({ date }) => date)).join(''),
    );

  test.each([
    ['short days share a row', 'abbc', ['abb', 'c']],
    ['a day that does not fit starts a new row', 'aabb', ['aa', 'bb']],
    ['no day joins a continuation row', 'aaaab', ['aaa', 'a', 'b']],
  ])('%s', (_, days, expected) => {
    expect(getLayout(days)).toEqual(expected);
  });

  test('only the first row of a day has a heading', () => {
    const rows = getGridRows(Array(4).fill({ date: '2027-03-01' }));
    expect(rows.map(({ hasHeadings }) => hasHeadings)).toEqual([true, false]);
  });

  test('keeps every item in order, in rows of at most three', () => {
    const sortedDays = fc.array(fc.constantFrom(...'abcdef')).map((days) => days.sort().join(''));
    fc.assert(
      fc.property(sortedDays, (days) => {
        const rows = getLayout(days);
        expect(rows.join('')).toBe(days);
        expect(rows.filter((row) => row.length > GRID_COLUMNS)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});
