import { readList } from '../../support/clientLists';

const readFirstClient = (text, region) => readList(text, { region }).people[0];

describe('a country code column', () => {
  test.each([
    ['is added to a foreign number', '82,010-2000-0001', '+82 10 2000 0001'],
    ['may have a plus sign', '+82,1020000001', '+82 10 2000 0001'],
    ['may have an international prefix', '0082,01020000001', '+82 10 2000 0001'],
    ['is not doubled', '82,821020000001', '+82 10 2000 0001'],
    ['leaves an international number as typed', '82,+81 90-1234-5678', '+81 90-1234-5678'],
    ['leaves a local number as typed', '1,201-555-0123', '201-555-0123'],
    ['is ignored when it holds an address country', 'KR,201-555-0123', '201-555-0123'],
    ['is ignored when it holds an unknown code', '999,201-555-0123', '201-555-0123'],
  ])('%s', (_description, cells, phone) => {
    const client = readFirstClient(`Name,Country code,Mobile\nAnn,${cells}`, 'US');
    expect(client).toMatchObject({ phone, notes: '' });
  });

  test('combines with an area code column', () => {
    const client = readFirstClient('Nome;DDI;DDD;Celular\nAna;55;11;91234-5678', 'PT');
    expect(client.phone).toBe('+55 11 91234 5678');
  });
});

describe('a phone split over three columns', () => {
  test.each([
    ['numbered headings', 'KR', '이름,전화1,전화2,전화3\n민지,010,2000,0001', '010-2000-0001'],
    ['dropped zeros', 'KR', '이름,전화1,전화2,전화3\n민지,10,2000,1', '010-2000-0001'],
    ['a merged heading', 'KR', '이름,휴대폰,,,메모\n민지,010,2345,678,', '010-2345-0678'],
    ['named parts', 'US', 'Name,Area code,Prefix,Line\nAnn,(201),555,123', '201-555-0123'],
    [
      'a one-digit area code',
      'JP',
      '氏名,市外局番,市内局番,加入者番号\n花子,3,1234,5678',
      '03-1234-5678',
    ],
    [
      'full-width digits',
      'JP',
      '氏名,TEL1,TEL2,TEL3\n花子,０９０,１２３４,５６７８',
      '090-1234-5678',
    ],
    ['a three-digit last part', 'VN', 'Tên,SĐT 1,SĐT 2,SĐT 3\nHoa,0901,234,567', '0901-234-567'],
    ['a zero dropped in the middle', 'TH', 'ชื่อ,โทร1,โทร2,โทร3\nแอน,81,34,5678', '081-034-5678'],
    ['no headings', 'KR', '김민지,010,2000,0001\n박서연,010,2000,0002', '010-2000-0001'],
    [
      'a country code',
      'US',
      'Name,Dial code,Tel 1,Tel 2,Tel 3\nAnn,82,10,2000,1',
      '+82 10 2000 0001',
    ],
  ])('is joined with %s', (_description, region, text, phone) => {
    expect(readFirstClient(text, region)).toMatchObject({ phone, notes: '' });
  });

  test('goes to the notes when the row also has a mobile', () => {
    const text = '氏名,電話1,電話2,電話3,携帯1,携帯2,携帯3\n花子,03,1234,5678,090,1234,5678';
    expect(readFirstClient(text, 'JP')).toMatchObject({
      phone: '090-1234-5678',
      notes: '電話1: 03-1234-5678',
    });
  });

  test('is not confused with three whole numbers', () => {
    const text = 'Name,Phone 1,Phone 2,Phone 3\nAnn,2015550123,2015550124,2015550125';
    expect(readFirstClient(text, 'US').phone).toBe('2015550123');
  });

  test('is not confused with a split date', () => {
    expect(readFirstClient('Ann Lee,14,03,1990\nBea Ray,01,12,1985', 'US').phone).toBeUndefined();
  });
});
