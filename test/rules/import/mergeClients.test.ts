import strings from '@/i18n/locales/en/importer';
import { importClients } from '@/rules/import/importClients';
import { undoImport } from '@/rules/import/latestImport';
import { owedBy } from '@/rules/ledger/debts';
import { checkOut } from '@/rules/ledger/sale';
import { topUp } from '@/rules/ledger/topUp';
import { createCoupon } from '@/rules/loyalty/coupons';
import { getMergeTotals, mergeClients } from '@/rules/merge/mergeClients';
import { saveNailChart } from '@/rules/nails/chart';
import { BARE_SET } from '@/rules/nails/sets';
import { savePortfolioItem } from '@/rules/portfolio/items';
import { CLIENT_TABLE_NAMES } from '@/rules/salon/clientRows';

import { createSalon } from '../../support/salon';

function twoClients(keptDetails = {}, otherDetails = {}) {
  const desk = createSalon();
  const [kept, other] = [desk.addClient(keptDetails), desk.addClient(otherDetails)];
  const merge = () =>
    desk.attempt(mergeClients, { keptId: kept.id, otherId: other.id, labels: strings.fields });
  return { desk, kept, other, merge };
}

test('every row of the other client becomes the kept one’s', () => {
  const { desk, kept, other, merge } = twoClients();
  const [clientId, bookingId] = [other.id, desk.addBooking(other, '2027-03-09T10:00').id];
  desk.run(topUp, { clientId: kept.id, amount: 10_000, method: 'cash' });
  desk.run(topUp, { clientId, amount: 20_000, method: 'cash' });
  desk.run(checkOut, { bookingId, method: 'card', later: 5000 });
  desk.run(createCoupon, { clientId, kind: 'percent', value: 10 });
  desk.run(savePortfolioItem, { clientId, date: '2027-03-09', afterUri: 'a.jpg', caption: '' });
  desk.run(saveNailChart, { ...BARE_SET, bookingId });
  merge();

  expect(desk.rows('clients')).toMatchObject([{ id: kept.id, balance: 30_000, notes: '' }]);
  for (const table of [...CLIENT_TABLE_NAMES, 'stampCards']) {
    expect(new Set(desk.rows(table).map((row) => row.clientId))).toEqual(new Set([kept.id]));
  }
  expect(owedBy(desk.salon, kept.id)).toBe(5000);
});

test('7 and 6 stamps of 10 make one reward and 3', () => {
  const { desk, kept, other, merge } = twoClients();
  desk.add('stampCards', { clientId: kept.id, stamps: 7, rewardsEarned: 1 });
  desk.add('stampCards', { clientId: other.id, stamps: 6, rewardsEarned: 2 });
  merge();
  expect(desk.rows('stampCards')).toEqual([{ clientId: kept.id, stamps: 3, rewardsEarned: 4 }]);
  expect(desk.rows('coupons')).toMatchObject([{ clientId: kept.id, isReward: true }]);
});

test('nothing that she typed on either client is lost', () => {
  const sizes = (...known) => [...known, ...Array(10 - known.length).fill('')];
  const { merge } = twoClients(
    {
      phone: '010-2000-0001',
      birthday: '03-14',
      notes: 'Quiet',
      styleTags: ['French'],
      revisitDays: 28,
      tipSizes: sizes('1'),
    },
    {
      name: '김민지',
      reading: 'Min',
      phone: '010-3000-0002',
      birthday: '03-15',
      notes: 'Has a cat',
      preferences: 'Short',
      styleTags: ['french', 'Chrome'],
      cautionTags: ['HEMA'],
      revisitDays: 14,
      tipSizes: sizes('2', '5'),
      noShowCount: 2,
      photoUri: 'a.jpg',
      isVip: true,
      doNotPost: true,
    },
  );
  expect(merge().value).toMatchObject({
    name: 'Minji Kim',
    reading: 'Min',
    phone: '010-2000-0001',
    preferences: 'Short',
    styleTags: ['French', 'Chrome'],
    cautionTags: ['HEMA'],
    tipSizes: sizes('1', '5'),
    noShowCount: 2,
    photoUri: 'a.jpg',
    isVip: true,
    doNotPost: true,
    notes: [
      'Quiet',
      'Has a cat',
      'Name: 김민지',
      'Phone: 010-3000-0002',
      'Birthday: 03-15',
      'Revisit interval: 14',
      'Tip sizes: 2 5 – – – – – – – –',
    ].join('\n'),
  });
});

test('notes that would not fit together are refused, not cut', () => {
  const { merge } = twoClients({ notes: 'a'.repeat(6000) }, { notes: 'b'.repeat(6000) });
  expect(merge().refusal).toEqual({ code: 'tooLong' });
});

test('a second tap, or merging a client with herself, is refused', () => {
  const { desk, kept, merge } = twoClients();
  merge();
  expect(merge().refusal).toEqual({ code: 'missing' });
  expect(desk.attempt(mergeClients, { keptId: kept.id, otherId: kept.id }).ok).toBe(false);
});

test('undoing an import spares a client who was merged with an earlier one', () => {
  const desk = createSalon();
  const earlier = desk.addClient();
  desk.run(importClients, { clients: [{ details: { name: 'Ann' } }] });
  const imported = desk.rows('clients').find(({ name }) => name === 'Ann');
  desk.run(mergeClients, { keptId: imported.id, otherId: earlier.id });
  expect(desk.run(undoImport, { importNumber: 1 })).toBe(0);
});

test('primaryId chooses whose name and phone the kept record gets', () => {
  const fixture = createSalon();
  const kept = fixture.addClient({ name: 'Minji', phone: '010-2000-0001' });
  const other = fixture.addClient({ name: 'Minji Kim', phone: '010-2000-0002' });
  const merge = { keptId: kept.id, otherId: other.id, primaryId: other.id };
  fixture.run(mergeClients, { ...merge, labels: strings.fields });
  expect(fixture.rows('clients')).toMatchObject([
    {
      id: kept.id,
      name: 'Minji Kim',
      phone: '010-2000-0002',
      notes: 'Name: Minji\nPhone: 010-2000-0001',
    },
  ]);
});

test('getMergeTotals predicts the visits, balance, stamps and new rewards', () => {
  const fixture = createSalon();
  const [kept, other] = [fixture.addClient(), fixture.addClient()];
  fixture.run(topUp, { clientId: kept.id, amount: 10_000, method: 'cash' });
  fixture.run(topUp, { clientId: other.id, amount: 20_000, method: 'cash' });
  fixture.addBooking(other, '2027-03-09T10:00', { status: 'completed' });
  fixture.add('stampCards', { clientId: kept.id, stamps: 7, rewardsEarned: 1 });
  fixture.add('stampCards', { clientId: other.id, stamps: 6, rewardsEarned: 2 });
  expect(
    getMergeTotals(fixture.salon, { keptId: kept.id, otherId: other.id }, fixture.now),
  ).toEqual({
    visitCount: 1,
    balance: 30_000,
    debt: 0,
    stampCount: 3,
    stampTarget: 10,
    newRewardCount: 1,
  });
});

test('getMergeTotals includes the debt of the other client', () => {
  const fixture = createSalon();
  const [kept, other] = [fixture.addClient(), fixture.addClient()];
  const booking = fixture.addBooking(other, '2027-03-09T10:00');
  fixture.run(checkOut, { bookingId: booking.id, method: 'cash', later: 10_000 });
  const merge = { keptId: kept.id, otherId: other.id };
  expect(getMergeTotals(fixture.salon, merge, fixture.now).debt).toBe(10_000);
});
