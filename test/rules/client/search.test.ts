import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';

import { searchClients } from '@/rules/client/search';

import { createSalon } from '../../support/salon';

const desk = createSalon();
const clients = [
  { name: 'João da Conceição', phone: '11 91234-5678' },
  { name: 'Đặng Thị Hương', styleTags: ['Mắt mèo'] },
  { name: '김민지', phone: '+82 10 2000 0000' },
  { name: '이수진', phone: '010-3141-5926' },
  { name: '山田 花子', reading: 'ヤマダ ハナコ' },
  { name: 'มีนา', reading: 'น้ำ' },
  { name: 'มนา' },
  { name: 'Anne-Marie O’Brien', cautionTags: ['HEMA allergy'] },
  { name: 'Søren', notes: 'Wedding in June.\nSister of Anne', preferences: 'Oat latte' },
  { name: '$& (x)' },
].map((details) => desk.addClient(details));

const find = (query, among = clients) => searchClients(among, query).map(({ name }) => name);

test.each([
  ['joao', 'João da Conceição'],
  ['JOÃO'.normalize('NFD'), 'João da Conceição'],
  ['conceicao  joao ', 'João da Conceição'],
  ['ｊｏａｏ', 'João da Conceição'],
  ['dang', 'Đặng Thị Hương'],
  ['huong', 'Đặng Thị Hương'],
  ['soren', 'Søren'],
  ['ㄱㅁㅈ', '김민지'],
  ['ㅁㅈ', '김민지'],
  ['민지', '김민지'],
  ['김민지'.normalize('NFD'), '김민지'],
  ['ㄱㅁㅈ 0000', '김민지'],
  ['やまだ', '山田 花子'],
  ['ﾔﾏﾀﾞ', '山田 花子'],
  ['やまだはなこ', '山田 花子'],
  ['山田花子', '山田 花子'],
  ['山田\u3000花子', '山田 花子'],
  ["o'brien", 'Anne-Marie O’Brien'],
  ['anne marie', 'Anne-Marie O’Brien'],
  ['$&', '$& (x)'],
  ['010-2000', '김민지'],
  ['０１０ー２０００', '김민지'],
  ['0000', '김민지'],
  ['+82 10 2000', '김민지'],
  ['+82 10-3141', '이수진'],
  ['(11) 91234', 'João da Conceição'],
  ['mat meo', 'Đặng Thị Hương'],
  ['hema', 'Anne-Marie O’Brien'],
  ['wedding', 'Søren'],
  ['latte', 'Søren'],
])('%s finds only %s', (query, name) => {
  expect(find(query)).toEqual([name]);
});

test('Thai vowel and tone marks are never stripped', () => {
  expect(find('มีนา')).toEqual(['มีนา']);
  expect(find('มนา')).toEqual(['มนา']);
  expect(find('น้ำ')).toEqual(['มีนา']);
  expect(find('นำ')).toEqual([]);
});

test('Korean initials match the starts of syllables, not their ends', () => {
  expect(find('ㄴㅈ')).toEqual([]);
});

test.each(['김민지', '이수진'])('%s stays listed at every stroke of a Korean keyboard', (name) => {
  const strokes = [...disassemble(name)];
  for (let count = 1; count <= strokes.length; count++) {
    expect(find(assemble(strokes.slice(0, count)))).toContain(name);
  }
});

test('a blank search lists everyone, and a pattern is only text', () => {
  expect(searchClients(clients, '  ')).toBe(clients);
  expect(find('[a-z]*')).toEqual([]);
});

test('names that start with the word come first, and notes last', () => {
  const among = [{ name: 'Bia', notes: 'Friend of Ana' }, { name: 'Juliana' }, { name: 'Zoe Ana' }];
  expect(find('ana', among.map(desk.addClient))).toEqual(['Zoe Ana', 'Juliana', 'Bia']);
});

test('a number that ends with the digits comes before one that only holds them', () => {
  const among = [
    { name: 'Middle', phone: '010-1234-9999' },
    { name: 'End', phone: '010-9999-1234' },
  ];
  expect(find('1234', among.map(desk.addClient))).toEqual(['End', 'Middle']);
});

test('any name finds its own client', () => {
  const letters = fc.constantFrom(...'aZçĐặß김민ㅎヤだﾀﾞ山ーมี้ -’.(7８💅');
  const names = fc.string({ unit: letters, minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(names, (name) => find(name, [{ ...clients[0], name }]).length === 1),
    { seed: 26, numRuns: 2000 },
  );
});
