import { readList } from '../../support/clientLists';

const readRows = (region, rows) => readList(rows.join('\n'), { region }).brief;

describe('exports from other systems', () => {
  test.each([
    [
      'Vagaro, with a number only under Day',
      'US',
      ['First Name,Last Name,Mobile,Day,Night', 'Zoë,Martin,---,201-555-0124,---'],
      'Zoë Martin | 201-555-0124',
    ],
    [
      'Brazilian Outlook',
      'BR',
      [
        'Primeiro nome,Sobrenome,Fax comercial,Telefone comercial,Telefone residencial,Telefone celular',
        'João,Araújo,11 3123-0000,,11 3123-4568,',
      ],
      'João Araújo | 11 3123-4568',
    ],
    [
      'Korean Outlook',
      'KR',
      ['이름,성,회사,근무처 전화,집 전화 번호,휴대폰', '서연,박,한빛,02-123-4568,,'],
      '박서연 | 02-123-4568',
    ],
    [
      'Naver contacts',
      'KR',
      ['성,이름,휴대폰번호,회사번호,집번호', '박,서연,,,02-123-4567'],
      '박서연 | 02-123-4567',
    ],
  ])('%s keeps a phone from a secondary column', (_system, region, rows, expected) => {
    expect(readRows(region, rows)).toEqual([expected]);
  });

  test('an emergency contact’s number is not taken as the client’s', () => {
    const rows = ['Name,Phone,Emergency contact phone', 'Anna Lee,,2015550199'];
    expect(readRows('US', rows)).toEqual(['Anna Lee']);
  });

  test('Japanese Outlook’s two reading columns are joined', () => {
    const { people } = readList('名,姓,名前フリガナ,姓フリガナ\n花子,山田,ハナコ,ヤマダ');
    expect(people).toMatchObject([{ name: '山田 花子', reading: 'ヤマダ ハナコ' }]);
  });

  test.each([
    '2 clients',
    'Page 1 of 1',
    'Exported on 2027-01-05',
    '※ 개인정보 취급 주의',
    '# end',
  ])('the footnote "%s" is not a client', (footnote) => {
    const rows = ['Name,Phone', 'Anna Lee,2015550123', 'Page Turner,', footnote];
    expect(readRows('US', rows)).toEqual(['Anna Lee | 2015550123', 'Page Turner']);
  });

  test('the trunk prefix after a country code is dropped', () => {
    const rows = ['Name,Phone', 'Anna,+44 (0)7400 123456'];
    expect(readRows('GB', rows)).toEqual(['Anna | +44 7400 123456']);
  });

  test('a vCard soft line break may be followed by spaces', () => {
    const rows = ['BEGIN:VCARD', 'FN;ENCODING=QUOTED-PRINTABLE:=EA=B9=  ', '=80', 'END:VCARD'];
    expect(readRows('KR', rows)).toEqual(['김']);
  });
});

describe('lists typed in a notes app', () => {
  const expected = ['Anna Lee | 201-555-0123 | 03-14', 'Bee Ng | 201-555-0124'];

  test.each([
    ['month names', 'Anna Lee: 201-555-0123, March 14th\nBee Ng 201-555-0124'],
    ['a phone under each name', 'Anna Lee\n201-555-0123\n3/14\nBee Ng\n201-555-0124'],
    ['a paragraph per client', 'Anna Lee\n201-555-0123\nMarch 14\nchrome\n\nBee Ng\n201-555-0124'],
    ['the phone above the name', '201-555-0123\nAnna Lee\n3/14\n\n201-555-0124\nBee Ng'],
    [
      'labelled lines',
      'Name: Anna Lee\nPhone: 201-555-0123\nBirthday: March 14\nName: Bee Ng\nPhone: 201-555-0124',
    ],
  ])('with %s', (_layout, text) => {
    expect(readList(text).brief).toEqual(expected);
  });

  test('digits after a complete phone number are a date', () => {
    const rows = ['김민지 010-2000-0001 950314', '박서연 01020000002 1201'];
    expect(readRows('KR', rows)).toEqual([
      '김민지 | 010-2000-0001 | 03-14',
      '박서연 | 01020000002 | 12-01',
    ]);
  });

  test('a number with no name is reported, not given to the client above', () => {
    const { problems } = readList('Anna 2015550123\n2015550199\nBee 2015550124');
    expect(problems).toMatchObject([{ row: 2, cause: 'noName' }]);
  });

  test('a name that starts like a month is not a date', () => {
    expect(readRows('BR', ['Maria 11 96123-4567'])).toEqual(['Maria | 11 96123-4567']);
  });

  test('a client with no phone stays a client in a list with blank lines', () => {
    const rows = ['Anna 2015550123', 'Dee', '', 'Bee 2015550124'];
    expect(readRows('US', rows)).toEqual(['Anna | 2015550123', 'Dee', 'Bee | 2015550124']);
  });
});
