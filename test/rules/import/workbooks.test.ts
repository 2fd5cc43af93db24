import { readList, workbook } from '../../support/clientLists';

const styled = (style, value) => `<c s="${style}"><v>${value}</v></c>`;

test('numbers, dates, formulas and ticks are read as Excel shows them', () => {
  const bytes = workbook({
    고객: [
      ['이름', '연락처', '생일', '잔액', 'VIP', '최근 방문일'],
      [
        '김민지',
        1020000001,
        styled(2, 32946),
        styled(3, 30000.000000004),
        '<c t="b"><v>1</v></c>',
        styled(1, 46419.6),
      ],
      [
        '<c t="str"><f>A9&amp;B9</f><v>박&amp;서연</v></c>',
        '<c t="e"><v>#N/A</v></c>',
        '<c r="D3"><v>5E4</v></c>',
      ],
    ],
  });
  const { clients, problems } = readList(bytes, { region: 'KR', currency: 'KRW' });
  expect(clients).toMatchObject([
    {
      balance: 30_000,
      lastVisit: '2027-02-01',
      details: { name: '김민지', phone: '01020000001', birthday: '03-14', isVip: true },
    },
    { balance: 50_000, details: { name: '박&서연', phone: undefined, birthday: undefined } },
  ]);
  expect(problems).toEqual([]);
});

test('a name loses neither its coloured part nor gains its hidden furigana', () => {
  const strings = `<si/><si><r><t xml:space="preserve">山田 </t></r><r><t>花子</t></r><rPh><t>ヤマダ</t></rPh></si>
    <si><t>a_x000D_\nb</t></si>`;
  const rows = [
    ['氏名', 'メモ'],
    ['<c t="s"><v>1</v></c>', '<c t="s"><v>2</v></c>'],
  ];
  expect(readList(workbook({ 名簿: rows }, { strings })).people).toMatchObject([
    { name: '山田 花子', notes: 'a\nb' },
  ]);
});

test('a workbook from an old Mac counts its days from 1904', () => {
  const rows = [
    ['Name', 'Birthday'],
    ['Ann', styled(1, 31484)],
  ];
  expect(readList(workbook({ A: rows }, { properties: 'date1904="1"' })).brief).toEqual([
    'Ann | 03-14',
  ]);
});

test('the sheet that looks most like clients is opened, and hidden ones are not offered', () => {
  const sheets = {
    Prices: [
      ['Name', 'Price'],
      ['Gel', 45],
    ],
    Old: [['Name', 'Phone', 'Birthday'], ['Gone']],
    Clients: [
      ['Name', 'Phone'],
      ['Ann', '201-555-0123'],
    ],
    Blank: [],
  };
  const list = readList(workbook(sheets, { hidden: 'Old' }));
  expect(list.sheets.map(({ name }) => name)).toEqual(['Prices', 'Clients']);
  expect(list.brief).toEqual(['Ann | 201-555-0123']);
});

test('a long sheet is read whole, and one past the limit is refused', () => {
  const rows = (count) => [
    ['이름'],
    ...Array.from({ length: count }, (_, at) => [`민지 &amp; ${at}`]),
  ];
  expect(readList(workbook({ A: rows(5000) })).people.map(({ name }) => name)).toEqual(
    Array.from({ length: 5000 }, (_, at) => `민지 & ${at}`),
  );
  expect(readList(workbook({ A: rows(21_000) })).refusal).toBe('tooManyRows');
});
