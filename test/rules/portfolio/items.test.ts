import { deleteClient } from '@/rules/client/deleteClient';
import {
  deletePortfolioItem,
  restorePortfolioItem,
  savePortfolioItem,
} from '@/rules/portfolio/items';
import { isNotForPosting } from '@/rules/portfolio/queries';

import { addPortfolioItem } from '../../support/nails';
import { createSalon } from '../../support/salon';

let fixture;

beforeEach(() => {
  fixture = createSalon();
});

describe('savePortfolioItem', () => {
  test('accepts a before photo alone, with no client', () => {
    addPortfolioItem(fixture, { beforeUri: 'before.jpg', afterUri: undefined });
    expect(fixture.rows('portfolio')).toMatchObject([{ beforeUri: 'before.jpg' }]);
  });

  test('trims the caption', () => {
    expect(addPortfolioItem(fixture, { caption: ' French ' }).caption).toBe('French');
  });

  test.each([
    ['no photo', { afterUri: undefined }, 'noPhoto'],
    ['a date that does not exist', { date: '2027-02-29' }, 'invalid'],
    ['a 201-character caption', { caption: 'x'.repeat(201) }, 'invalid'],
    ['an unknown client', { clientId: 'unknown' }, 'missing'],
    ['an unknown item id', { id: 'unknown' }, 'missing'],
  ])('refuses %s', (_, fields, code) => {
    const draft = { date: '2027-03-01', afterUri: 'after.jpg', caption: '', ...fields };
    expect(fixture.attempt(savePortfolioItem, draft).refusal).toEqual({ code });
  });

  test('moves an edited item to another month without duplicating it', () => {
    const item = addPortfolioItem(fixture);
    fixture.run(savePortfolioItem, { ...item, date: '2026-12-31' });
    expect(fixture.rows('portfolio')).toEqual([{ ...item, date: '2026-12-31' }]);
  });

  test('unlinks the booking when the item is assigned to another client', () => {
    const { id: bookingId, clientId } = fixture.addBooking(fixture.addClient(), '2027-03-01T10:00');
    const item = addPortfolioItem(fixture, { clientId, bookingId });
    expect(item.bookingId).toBe(bookingId);
    const edited = fixture.run(savePortfolioItem, { ...item, clientId: fixture.addClient().id });
    expect(edited.bookingId).toBeUndefined();
  });
});

test('deletePortfolioItem removes the item', () => {
  fixture.run(deletePortfolioItem, addPortfolioItem(fixture).id);
  expect(fixture.rows('portfolio')).toEqual([]);
});

test('restorePortfolioItem adds a deleted item back once', () => {
  const item = fixture.run(deletePortfolioItem, addPortfolioItem(fixture).id);
  fixture.run(restorePortfolioItem, item);
  fixture.run(restorePortfolioItem, item);
  expect(fixture.rows('portfolio')).toEqual([item]);
});

describe('isNotForPosting', () => {
  test.each([true, false])('follows the client’s doNotPost of %s', (doNotPost) => {
    const item = addPortfolioItem(fixture, { clientId: fixture.addClient({ doNotPost }).id });
    expect(isNotForPosting(fixture.salon, item)).toBe(doNotPost);
  });

  test('stays true after the client is deleted and the kept item is edited', () => {
    const clientId = fixture.addClient({ doNotPost: true }).id;
    const { id } = addPortfolioItem(fixture, { clientId });
    fixture.run(deleteClient, { clientId, keepsPhotos: true });
    const edited = addPortfolioItem(fixture, { id, caption: 'French' });
    expect(isNotForPosting(fixture.salon, edited)).toBe(true);
  });
});
