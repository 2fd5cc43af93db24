import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';

import { digitsOf } from '@/rules/phone';

import expected from '../../fixtures/clients/expected.json';
import { numberedList, readList, workbook } from '../../support/clientLists';

test.each(Object.entries(expected))('%s gives its clients', (file, { region, clients }) => {
  const { people, problems } = readList(readFileSync(`test/fixtures/clients/${file}`), { region });
  expect(
    people.map(({ name, phone, birthday }) => ({ name, phoneDigits: digitsOf(phone), birthday })),
  ).toEqual(clients);
  expect(problems).toEqual([]);
});

describe('a list as people save it', () => {
  const clean =
    'Name,Phone,Birthday,Notes\nZoë Lee,201-555-0123,3/14,"a; b"\nBea Cruz,201-555-0124,12/1,\n';
  test.each(
    Object.entries({
      'Windows line ends': clean.replace(/\n/g, '\r\n'),
      'old Mac line ends': clean.replace(/\n/g, '\r'),
      'mixed line ends': clean.replace('\n', '\r\n'),
      semicolons: clean.replace(/,/g, ';'),
      tabs: clean.replace(/,/g, '\t'),
      'a space after each comma': clean.replace(/,/g, ', '),
      'a separator line': `sep=;\n${clean.replace(/,/g, ';')}`,
      'a title and details': `My clients\nName:,Nails by Jo\nPhone:,201-555-0100\n\n${clean}`,
      'groups above the headings': `Client,,Details,\n${clean}`,
      'empty and unused rows': `${clean.replace('\nBea', '\n,,,\n  \nBea')},,,\n`,
      'a total row': `${clean}Total: 2,,,\n`,
      'headings repeated': clean.replace('Bea', 'Name,Phone,Birthday,Notes\nBea'),
      'headings in capitals': clean.replace(/.*/, (headings) => headings.toUpperCase()),
      'no headings': clean.replace(/.*\n/, ''),
      'headings in another language': clean.replace(/.*/, 'Kundin,Rufnummer,Geburtstag,'),
      'accents stored apart': clean.normalize('NFD'),
      'full-width digits': clean.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]),
      'a code fence': `\`\`\`csv\n${clean}\`\`\``,
      'a table from a chat': clean
        .replace(/,/g, ' | ')
        .replace(/.+/g, '| $& |')
        .replace('\n', '\n|---|:-:|\n'),
    }),
  )('with %s reads like a clean one', (_, text) => {
    const { brief, people, problems } = readList(text);
    expect(brief).toEqual(['Zoë Lee | 201-555-0123 | 03-14', 'Bea Cruz | 201-555-0124 | 12-01']);
    expect(people[0].notes).toBe('a; b');
    expect(problems).toEqual([]);
  });
});

test('a quote that never closes swallows nobody', () => {
  const { people } = readList('Name,Notes\n"Bee" Smith,ok\nAnn,"likes red\nCho,"a, b"\nDee,');
  expect(people.map(({ name, notes }) => [name, notes])).toEqual([
    ['"Bee" Smith', 'ok'],
    ['Ann', '"likes red'],
    ['Cho', 'a, b'],
    ['Dee', ''],
  ]);
});

test('rows keep the numbers that her spreadsheet shows, however long the file', () => {
  const { problems } = readList(`Title\n\n${numberedList(3000)}\n"Ann\nLee",12\n`, {
    region: 'GB',
  });
  expect(problems).toMatchObject([{ row: 3004, name: 'Ann Lee', field: 'phone', typed: '12' }]);
});

test.each([
  [
    '1. Anna Lee - (201) 555-0123 - 3/14 likes red, short\n2. Bea: 201 555 0124\nCho',
    ['Anna Lee | 201 555-0123 | 03-14', 'Bea | 201 555 0124', 'Cho'],
  ],
  [
    '이름 연락처 생일\n김민지 010-2000-0001 3월 14일\n박서연/01020000002/12.01',
    ['김민지 | 010-2000-0001 | 03-14', '박서연 | 01020000002 | 12-01'],
  ],
  ['090-1234-5678　山田 花子', ['山田 花子 | 090-1234-5678']],
  ['Anna Lee\nBea Cruz', ['Anna Lee', 'Bea Cruz']],
  ['Name\nAnna Lee', ['Anna Lee']],
])('a list typed in a notes app is read: %j', (text, clients) => {
  expect(readList(text).brief).toEqual(clients);
});

test('her choice of encoding overrules the guess', () => {
  const bytes = iconv.encode('ชื่อ,เบอร์โทร\nมะลิ,0812345678', 'windows-874');
  expect(readList(bytes, { encoding: 'windows-874' }).brief).toEqual(['มะลิ | 0812345678']);
});

test('a name in another script far down a plain file is read', () => {
  const bytes = strToU8(`${numberedList(2000)}\n김민지 네일손님,,`);
  expect(readList(bytes).people.at(-1).name).toBe('김민지 네일손님');
});

test('20,000 rows are read, and one more is refused', () => {
  expect(readList(`Title\n${numberedList(20_000)}\nTotal`).clients).toHaveLength(20_000);
  expect(readList(numberedList(20_001)).refusal).toBe('tooManyRows');
  expect(readList(numberedList(30_000)).refusal).toBe('tooManyRows');
  expect(readList('BEGIN:VCARD\nFN:A\nEND:VCARD\n'.repeat(20_001)).refusal).toBe('tooManyRows');
});

test.each([
  ['tooLarge', () => new Uint8Array(50 * 1024 * 1024 + 1)],
  ['empty', () => new Uint8Array()],
  ['empty', () => strToU8('Name,Phone\n,\n')],
  ['oldExcel', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  ['notAList', () => strToU8('%PDF-1.7')],
  ['notAList', () => strToU8('<html><table>')],
  ['notAList', () => zipSync({ 'salon.json': strToU8('{}') })],
  ['damaged', () => workbook({ Clients: [['Name'], ['Ann']] }).slice(0, 500)],
])('a file is refused as %s', (refusal, bytes) => {
  expect(readList(bytes()).refusal).toBe(refusal);
});
