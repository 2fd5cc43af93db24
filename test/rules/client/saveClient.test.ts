import { saveClient } from '@/rules/client/saveClient';
import { splitTags, suggestTags, tagsInUse } from '@/rules/client/tags';
import { clientSchema } from '@/types/client';

import { createSalon } from '../../support/salon';

test('a name is all that a client needs', () => {
  const desk = createSalon();
  const client = desk.run(saveClient, { name: '  Ana ', notes: undefined, isVip: undefined });
  expect(clientSchema.parse(desk.find('clients', client.id))).toMatchObject({
    name: 'Ana',
    notes: '',
    revisitDays: 21,
    balance: 0,
    isVip: false,
  });
});

test('an edit changes the fields given, clears those emptied, and can never touch her balance', () => {
  const desk = createSalon();
  const before = desk.addClient({
    phone: '010-1234-5678',
    birthday: '03-14',
    notes: 'Tea',
    balance: 9,
  });
  desk.now = '2027-03-11T09:00';
  desk.run(saveClient, { id: before.id, name: 'Minji', phone: '', birthday: '', balance: 0 });
  expect(desk.rows('clients')).toEqual([
    { ...before, name: 'Minji', phone: undefined, birthday: undefined, updatedAt: desk.now },
  ]);
});

test('a birthday has no year, so 29 February is one', () => {
  expect(createSalon().run(saveClient, { name: 'Ana', birthday: '02-29' }).birthday).toBe('02-29');
});

test.each([
  ['name', '   '],
  ['name', 'a'.repeat(101)],
  ['birthday', '02-30'],
  ['revisitDays', 0],
  ['revisitDays', 366],
  ['noShowCount', -1],
  ['notes', 'a'.repeat(10_001)],
  ['cautionTags', ['a'.repeat(41)]],
  ['photoUri', '../elsewhere.jpg'],
])('a bad %s is refused', (field, value) => {
  const { refusal } = createSalon().attempt(saveClient, { name: 'Ana', [field]: value });
  expect(refusal).toEqual({ code: 'invalid', field });
});

test('editing a deleted client does not bring her back', () => {
  const { refusal } = createSalon().attempt(saveClient, { id: 'gone', name: 'Ana' });
  expect(refusal).toEqual({ code: 'missing' });
});

test('tags are split at any comma and kept once, but accents tell them apart', () => {
  expect(splitTags('French, french，ミラー、 da,đá, ')).toEqual(['French', 'ミラー', 'da', 'đá']);
});

test('suggestions are the most used tags that she has not chosen yet', () => {
  const desk = createSalon();
  for (const styleTags of [['Chrome'], ['Ombré', 'French'], ['Ombré']])
    desk.addClient({ styleTags });
  const known = tagsInUse(desk.salon.clients, 'styleTags');
  expect(suggestTags(known, ['french'], '')).toEqual(['Ombré', 'Chrome']);
  expect(suggestTags(known, [], 'ombre')).toEqual(['Ombré']);
});

test('repeated spaces in a name are collapsed', () => {
  expect(createSalon().run(saveClient, { name: 'Maria  Lopez ' }).name).toBe('Maria Lopez');
});
