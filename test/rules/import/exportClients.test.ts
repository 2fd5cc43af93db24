import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { LANGUAGES } from '@/constants/languages';
import { clientListCsv } from '@/rules/import/exportClients';
import { importClients } from '@/rules/import/importClients';

import { readList } from '../../support/clientLists';
import { createSalon } from '../../support/salon';

const labelsIn = (language) => require(`@/i18n/locales/${language}/importer`).default.fields;

function throughExport(clients, { language = 'en', decimalMark = '.', region = 'US' } = {}) {
  const desk = createSalon({ currency: 'BRL' });
  desk.run(importClients, { clients });
  const csv = clientListCsv(desk.salon, { labels: labelsIn(language), decimalMark });
  return { csv, ...readList(strToU8(csv), { region, currency: 'BRL' }) };
}

const FULL = {
  balance: 120_050,
  stamps: 7,
  lastVisit: '2027-02-01',
  details: {
    name: '=Zoë "Z" Lee; Jr',
    reading: 'ゾーイ',
    phone: '+55 11 96123-4567',
    birthday: '03-04',
    styleTags: ['VIP', 'red, not pink', '#12', '3" tips'],
    cautionTags: ['HEMA / acetone'],
    preferences: '- almond\n- short',
    notes: '@zoe\tsaid, "soon"',
    isVip: true,
    doNotPost: true,
    revisitDays: 28,
    noShowCount: 2,
  },
};

test.each(LANGUAGES)('a list exported in %s imports back the same in any region', (language) => {
  for (const [decimalMark, region] of [
    ['.', 'US'],
    [',', 'BR'],
    ['.', 'KR'],
  ]) {
    const { clients, problems } = throughExport([FULL], { language, decimalMark, region });
    expect(clients).toEqual([{ ...FULL, row: 2 }]);
    expect(problems).toEqual([]);
  }
});

test('a spreadsheet finds no formula in it, and no number to take a zero from', () => {
  const { csv } = throughExport([FULL, { details: { name: 'Ann', phone: '01020000001' } }]);
  expect(csv).toContain('Ann,,010 2000 0001,');
  expect(csv).toContain(`"'=Zoë`);
});

test('whatever she typed comes back', () => {
  const typed = fc
    .array(fc.constantFrom(...'ab민=+-@\'",;|#/ 1(', 'no', 'yes'), { minLength: 1, maxLength: 6 })
    .map((pieces) => pieces.join('').replace(/ +/g, ' ').trim())
    .filter((text) => /[^\s-]/.test(text));
  fc.assert(
    fc.property(typed, typed, typed, (name, notes, tag) => {
      const details = { name, notes, cautionTags: [tag] };
      expect(throughExport([{ details }]).people).toMatchObject([details]);
    }),
    { seed: 7, numRuns: 300 },
  );
});
