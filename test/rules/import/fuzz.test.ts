import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { saveClient } from '@/rules/client/saveClient';
import { importClients } from '@/rules/import/importClients';
import { documentOf } from '@/rules/salon/document';
import { salonDocumentSchema } from '@/types/salon';

import { readList, workbook } from '../../support/clientLists';
import { createSalon } from '../../support/salon';

const RUNS = { seed: 7, numRuns: 300 };
const HEADINGS =
  'Name,Phone,Birthday,Last visit,Balance,Stamps,Tags,VIP,Revisit days,Birth month\n';
const BOOK = workbook({
  A: [HEADINGS.trim().split(','), ['Ann', 2015550123, '<c s="1"><v>32946</v></c>', '2/1', 5, 12]],
});
const FILES = readdirSync('test/fixtures/clients').map((name) =>
  readFileSync(`test/fixtures/clients/${name}`),
);

/** Whatever is read must be fit to store, and to open and save in the client form. */
function expectSound(content) {
  const { refusal, clients } = readList(content, { region: 'KR' });
  if (typeof content === 'string') expect(refusal).not.toBe('damaged');
  const desk = createSalon();
  desk.run(importClients, { clients: clients ?? [], region: 'KR' });
  expect(salonDocumentSchema.safeParse(documentOf(desk.salon)).error).toBeUndefined();
  for (const client of desk.rows('clients')) desk.run(saveClient, client);
}

const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.uint8Array({ maxLength: 3 })), {
  maxLength: 8,
});
function edited(original, changes) {
  const bytes = [...original];
  for (const [at, removed, added] of changes) bytes.splice(at % bytes.length, removed, ...added);
  return Uint8Array.from(bytes);
}

const jumbleOf = (pieces) =>
  fc
    .array(
      fc.oneof(
        { arbitrary: fc.constantFrom(...pieces), weight: 8 },
        fc.string({ unit: 'binary' }),
        fc.nat().map(String),
      ),
      { size: 'medium' },
    )
    .map((parts) => parts.join(''));

test('damaged files are read or refused', () => {
  const files = fc.constantFrom(BOOK, ...FILES);
  fc.assert(
    fc.property(files, edits, (file, changes) => expectSound(edited(file, changes))),
    RUNS,
  );
});

test('workbooks with damaged XML are read or refused', () => {
  const parts = unzipSync(BOOK);
  const junk = fc.constantFrom(
    '',
    '<',
    '"',
    '9e99',
    '-1',
    'r="ZZZZZZ1"',
    '&#99999999;',
    '<c/>',
    '</row>',
  );
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(parts)), fc.nat(), junk, (name, at, text) => {
      const pieces = strFromU8(parts[name]).split(/(?=[<> ])|(?<=>)/);
      pieces[at % pieces.length] = text;
      expectSound(zipSync({ ...parts, [name]: strToU8(pieces.join('')) }));
    }),
    RUNS,
  );
});

test('jumbled rows are read', () => {
  const rows = jumbleOf([
    ...',,,,\n\n"\t;/-. +0',
    '""',
    'Ann',
    '29/2',
    '2539',
    '月',
    'mar',
    'E+9',
    'x'.repeat(120),
  ]);
  const headings = fc.constantFrom('', HEADINGS);
  fc.assert(
    fc.property(headings, rows, (top, text) => expectSound(top + text)),
    RUNS,
  );
});

test('jumbled vCards are read', () => {
  const lines = jumbleOf(
    [...'\n\n:;=\\" ', '=\n', '\n ', '=EA=B9', ';ENCODING=QUOTED-PRINTABLE', ';CHARSET=x'].concat(
      ['BEGIN:VCARD', 'END:VCARD', 'FN', 'FN:', 'N:', 'TEL:', 'BDAY:', 'NOTE', 'CATEGORIES:'].map(
        (name) => `\n${name}`,
      ),
    ),
  );
  fc.assert(
    fc.property(lines, (text) => expectSound(`BEGIN:VCARD\n${text}`)),
    RUNS,
  );
});

test.each([...'", 1-(=;:\\\n', '1 ', '" ', ', "', '=\n', '\n ', 'a;', '1,'])(
  'a very long run of %j comes to an end',
  (piece) => {
    const run = piece.repeat(30_000);
    const starts = [
      '',
      'Ann 2015550123 ',
      `${HEADINGS}Ann,`,
      'Name,Tags\nAnn,a',
      'Name,Balance\nAnn,1',
      'BEGIN:VCARD\nN;QUOTED-PRINTABLE:',
    ];
    for (const start of starts) expectSound(`${start}${run}x`);
  },
);

test('jumbled multi-line records are read without an error', () => {
  const text = jumbleOf([
    '\n',
    '\n\n',
    ' ',
    'Name:',
    'Phone:',
    'Bee',
    '201-555-0124',
    'May 4',
    '3/14',
  ]);
  fc.assert(
    fc.property(text, (suffix) => expectSound(`Anna\n2015550123\n${suffix}`)),
    RUNS,
  );
});
