import strings from '@/i18n/locales/en/importer';

import { readList } from '../../support/clientLists';

const card = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
const read = (text) => readList(text, { labels: strings.fields });

test("an iPhone's card gives the mobile, the labelled fields and the unfolded note", () => {
  const text = card(
    'VERSION:3.0',
    'N:김;민지;;;',
    'FN:민지 김',
    'NICKNAME:Min',
    'TEL;type=HOME;type=pref:201-555-0100',
    'TEL;type=HOME;type=FAX:201-555-0101',
    'item1.TEL:201-555-0123',
    'item1.X-ABLabel:_$!<Mobile>!$_',
    'BDAY;X-APPLE-OMIT-YEAR=1604:1604-03-14',
    'NOTE:Almond\\, short\\nNo ace',
    ' tone',
    'PHOTO;ENCODING=b;TYPE=JPEG:/9j/4AAQ',
    ' SkZJRg==',
    'CATEGORIES:myContacts,French',
  );
  expect(read(text).people).toMatchObject([
    {
      name: '김민지',
      reading: 'Min',
      phone: '201-555-0123',
      birthday: '03-14',
      notes: 'Almond, short\nNo acetone\nPhone: 201-555-0100',
      styleTags: ['French'],
    },
  ]);
});

test("a Japanese phone's card is read in the character set that it names", () => {
  const text = card(
    'VERSION:2.1',
    'N;CHARSET=SHIFT_JIS;ENCODING=QUOTED-PRINTABLE:=8ER=93c;=89=D4=',
    '=8Eq;;;',
    'SOUND;X-IRMC-N;CHARSET=SHIFT_JIS:ﾔﾏﾀﾞ;ﾊﾅｺ;;;',
    'TEL;CELL:09012345678',
  );
  expect(read(text).people).toMatchObject([{ name: '山田 花子', reading: 'ヤマダ ハナコ' }]);
});

test('version 4.0 writes its numbers as links', () => {
  const text = card(
    'VERSION:4.0',
    'fn:Ann Lee',
    'BDAY:--0203',
    'TEL;VALUE=uri;TYPE="work,voice";PREF=1:tel:+1-201-555-0100;ext=102',
    'TEL;VALUE=uri;TYPE="cell,text":tel:+1-201-555-0123',
  );
  expect(read(text).brief).toEqual(['Ann Lee | +1-201-555-0123 | 02-03']);
});

test('a nameless card is reported, and one that is never closed is still read', () => {
  const { brief, problems } = read(
    `${card('EMAIL:a@b.c')}BEGIN:VCARD\nORG:Spa;Desk\nBEGIN:VCARD\nFN:Bea`,
  );
  expect(brief).toEqual(['Spa', 'Bea']);
  expect(problems).toMatchObject([{ row: 1, cause: 'noName' }]);
});
