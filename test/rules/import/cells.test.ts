import { readList } from '../../support/clientLists';

const column = (heading, cells, options) =>
  readList(
    [`Name\t${heading}`, ...cells.map((cell, at) => `Ann ${at}\t${cell}`)].join('\n'),
    options,
  );
const birthdays = (cells, region, more = {}) =>
  column('Birthday', cells, { region, ...more }).people.map(({ birthday }) => birthday);

describe('birthdays', () => {
  test.each(
    `1990-03-04 | 1990. 3. 4. | 19900304 | --03-04 | --0304 | 0000-03-04 | 1604-03-04 | 32936 | 32936.0
    | 1990-03-04T00:00:00.000Z | 19900304T1430-0500 | 1990/3/4 0:00 | 1990-03-04 오전 12:00:00
    | 3월 4일 | 90년 3월 4일(양) | １９９０年３月４日（日） | 平成2年3月4日 | H2.3.4 | 4-Mar | 04-Mar-90
    | March 4th, 1990 | Sun, Mar 4 | 4 de março de 1990 | ngày 4 tháng 3 năm 1990 | 4 thg 3
    | 4 มี.ค. 33 | ๔ มีนาคม พ.ศ. ๒๕๓๓ | 2533-03-04`.split(/\s+\| /),
  )('%s is 4 March in every region', (typed) => {
    for (const region of ['US', 'BR', 'KR']) expect(birthdays([typed], region)).toEqual(['03-04']);
  });

  test('the order comes from the column, then from its heading, then from her region', () => {
    expect(birthdays(['03/04/1990', '25/12'], 'US')).toEqual(['04-03', '12-25']);
    expect(birthdays(['03/04/90', '12/25/88'], 'BR')).toEqual(['03-04', '12-25']);
    expect(column('DOB (dd/mm)', ['03/04'], { region: 'US' }).people[0].birthday).toBe('04-03');
    expect(['US', 'BR', 'KR'].flatMap((region) => birthdays(['01.03.04'], region))).toEqual([
      '01-03',
      '03-01',
      '03-04',
    ]);
  });

  test('the order is stated only where it matters, and she can flip it', () => {
    expect(column('Birthday', ['1990-03-04']).orders.birthday).toBeUndefined();
    expect(column('Birthday', ['03/04']).orders.birthday).toBe('monthFirst');
    expect(birthdays(['03/04', '12/25'], 'US', { orders: { birthday: 'dayFirst' } })).toEqual([
      '04-03',
      '12-25',
    ]);
  });

  test('six digits keep their meaning after a spreadsheet drops their zeros', () => {
    expect(birthdays(['950314', '31201', '704'], 'KR')).toEqual(['03-14', '12-01', '07-04']);
  });

  test.each(['31/02/1990', '29/02/1991', '1990', '2001', 'March', 'Mar-90', 'soon', '1/2/3/4'])(
    '%s is a problem, and stays in her notes',
    (typed) => {
      const { people, problems } = column('Birthday', [typed]);
      expect(people).toMatchObject([{ birthday: undefined, notes: `Birthday: ${typed}` }]);
      expect(problems).toMatchObject([{ row: 2, field: 'birthday', cause: 'invalidDate', typed }]);
    },
  );

  test('a lunar birthday is not passed off as a solar one', () => {
    expect(column('생일', ['3월 4일(음)']).problems).toMatchObject([{ cause: 'lunar' }]);
  });
});

test('a last visit is in the past, whichever way its year is written', () => {
  const cells = ['25/12/26', '25/12/69', '25/12/2569', '25/12', '1/3', '25/12/2027', '2 weeks ago'];
  const { clients, problems } = column('Last visit', cells, { region: 'TH' });
  expect(clients.map(({ lastVisit }) => lastVisit)).toEqual([
    ...Array(4).fill('2026-12-25'),
    '2027-03-01',
    undefined,
    undefined,
  ]);
  expect(problems.map(({ cause }) => cause)).toEqual(['future', 'invalidDate']);
});

describe('phones', () => {
  test.each([
    ['KR', '1020000002', '01020000002'],
    ['KR', '1020000002.0', '01020000002'],
    ['KR', '1,020,000,002', '01020000002'],
    ['KR', '1.020000002E+09', '01020000002'],
    ['KR', '="01020000002"', '01020000002'],
    ['KR', "'01020000002", '01020000002'],
    ['KR', '821020000002', '821020000002'],
    ['GB', '7400123456', '07400123456'],
    ['JP', '090ー1234ー5678', '090-1234-5678'],
    ['BR', '11961234567', '11961234567'],
    ['US', '\u202a+1 (201) 555‑0123\u202c', '+1 201 555-0123'],
    ['US', 'N/A', undefined],
  ])('in %s, %s is %s', (region, typed, phone) => {
    const { people, problems } = column('Phone', [typed], { region });
    expect(people).toMatchObject([{ phone, notes: '' }]);
    expect(problems).toEqual([]);
  });

  test.each([
    ['02-212-3456 / 010-2000-0001', 'Phone: 02-212-3456'],
    ['02-212-3456 010-2000-0001', 'Phone: 02-212-3456'],
    ['010-2000-0001/010-2000-0002', 'Phone: 010-2000-0002'],
    ['010-2000-0001 (엄마)', 'Phone: 010-2000-0001 (엄마)'],
    ['010-2000-0001 ext. 12', 'Phone: 010-2000-0001 ext. 12'],
  ])('of %s the mobile is used and the rest is kept', (typed, notes) => {
    expect(column('Phone', [typed], { region: 'KR' }).people).toMatchObject([
      { phone: '010-2000-0001', notes },
    ]);
  });

  test('a number that is too short, or that a spreadsheet rounded, costs only the phone', () => {
    const { people, problems } = column('Phone', ['555-01', '8.21020E+11']);
    expect(people).toMatchObject([
      { phone: undefined, notes: 'Phone: 555-01' },
      { phone: undefined, notes: 'Phone: 8.21020E+11' },
    ]);
    expect(problems.map(({ cause }) => cause)).toEqual(['invalidPhone', 'rounded']);
  });
});

test('a balance that is negative or unclear is never guessed', () => {
  const cells = ['R$ 1.200,50', 'R$ -', '-20', '150k'];
  const { clients, problems } = column('Saldo', cells, { currency: 'BRL' });
  expect(clients.map(({ balance }) => balance)).toEqual([120_050, undefined, undefined, undefined]);
  expect(problems.map(({ typed }) => typed)).toEqual(['-20', '150k']);
});

test('a long caution still shows, and is whole in the notes', () => {
  const caution = 'Reacted badly to a base coat with HEMA in it last spring';
  const { people, problems } = column('Allergies', [caution]);
  expect(people[0].cautionTags).toEqual([`${caution.slice(0, 39)}…`]);
  expect(people[0].notes).toBe(`Allergies: ${caution}`);
  expect(problems).toMatchObject([{ cause: 'tooLong' }]);
});

test('a row with no name is reported, unless it is an unused row of a template', () => {
  const { clients, problems } = readList('No,Name,Phone,VIP\n1,Ann,,\n2,,2015550123,\n3,,,FALSE');
  expect(clients).toHaveLength(1);
  expect(problems).toMatchObject([{ row: 3, cause: 'noName', typed: '2, 2015550123' }]);
});
