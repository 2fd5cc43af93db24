import { readList } from '../../support/clientLists';

const first = (text, region = 'US') => readList(text, { region }).clients[0];

test.each([
  [
    'Fresha',
    'US',
    'Client ID,First Name,Last Name,Full Name,Blocked,Gender,Mobile Number,Telephone,Email,Accepts SMS Marketing,Date of Birth,Added,Note\n48213377,Ann,Lee,Ann Lee,No,F,+1 201 555 0123,201 555 0100,a@b.c,Yes,1990-03-14,2024-01-05,Short',
    'Ann Lee | +1 201 555 0123 | 03-14',
  ],
  [
    'Square',
    'US',
    "Reference ID,First Name,Surname,Email Address,Phone Number,Nickname,Company Name,Postal Code,Birthday,Memo,First Visit,Last Visit,Total Spend\n,Ann,Lee,,'+12015550123,Annie,Acme,07030,0000-03-14,,2025-01-02,2027-02-01,$90.00",
    'Ann Lee | +12015550123 | 03-14',
  ],
  [
    'Vagaro',
    'US',
    'Customers\nNails by Jo\n\nCustomer Since,Last Visited,First Name,Last Name,Birthdate,Mobile,Day,Night,Tags\n1/2/2024,2/1/2027,Ann,---,"Mar 14, 1990",(201) 555-0123,---,---,---\nTotal,,,,,,,,',
    'Ann | 201 555-0123 | 03-14',
  ],
  [
    'older Google',
    'US',
    'Name,Given Name,Additional Name,Family Name,Yomi Name,Name Prefix,Birthday,Group Membership,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value\nDr Ann Lee,Ann,,Lee,,Dr,--03-14,* myContacts,Home,201-555-0100,Mobile,201-555-0123 ::: 201-555-0199',
    'Dr Ann Lee | 201-555-0123 | 03-14',
  ],
  [
    'Google in Korea',
    'KR',
    'First Name,Middle Name,Last Name,Phone 1 - Label,Phone 1 - Value\n민지,,김,,02-212-3456 ::: 010-2000-0001',
    '김민지 | 010-2000-0001',
  ],
  [
    'Outlook',
    'US',
    "Title,First Name,Middle Name,Last Name,Business Fax,Assistant's Phone,Home Phone,Mobile Phone,Anniversary,Birthday,Manager's Name\nMs,Ann,B,Lee,201-555-0111,201-555-0112,201-555-0100,201-555-0123,6/2/2015,0/0/00,Bo",
    'Ann B Lee | 201-555-0123',
  ],
  [
    'a Korean salon app',
    'KR',
    '고객번호,담당자명,고객 이름,휴대폰 번호,문자 수신 동의,생년월일,등록일\n20240001,원장,김민지,1020000001,Y,19950314,2024-01-05',
    '김민지 | 01020000001 | 03-14',
  ],
  [
    'a Japanese sheet',
    'JP',
    'No.,姓,名,セイ,メイ,ＴＥＬ,生年月日\n1,山田,花子,ヤマダ,ハナコ,9012345678,平成2年2月14日',
    '山田 花子 | 09012345678 | 02-14',
  ],
  [
    'a Vietnamese sheet',
    'VN',
    'STT,Họ đệm,Tên,SĐT,Ngày sinh\n1,Nguyễn Thị,Hoa,912345678,03/04/1995',
    'Nguyễn Thị Hoa | 0912345678 | 04-03',
  ],
  [
    'one typed without accents',
    'VN',
    'Ma KH,Ten khach hang,So dien thoai\nKH001,Chị Hoa,0912.345.678',
    'Chị Hoa | 0912345678',
  ],
  [
    'a Thai sheet',
    'TH',
    'ลำดับ,ชื่อ,นามสกุล,ชื่อเล่น,เบอร์โทรศัพท์,วัน/เดือน/ปีเกิด\n1,สมหญิง,ใจดี,หญิง,812345678,14 มี.ค. 2533',
    'สมหญิง ใจดี | 0812345678 | 03-14',
  ],
  ['one with nicknames only', 'TH', 'ชื่อเล่น,เบอร์\nNan,081-234-5678', 'Nan | 081-234-5678'],
  [
    'a Brazilian sheet',
    'BR',
    'Nome do Cliente;CPF;DDD;Telefone/WhatsApp;Data de Nasc.\nMaria;123.456.789-00;11;96123-4567;14/mar',
    'Maria | 11 96123-4567 | 03-14',
  ],
  [
    'a sign-up form',
    'GB',
    'Timestamp,What is your name?,Emergency contact phone,Best phone to reach you,When is your birthday?\n01/02/2026 10:00,Ann,07700 900111,07700 900123,03/04/1990',
    'Ann | 07700 900123 | 04-03',
  ],
  [
    'a sheet in two languages',
    'KR',
    '이름(Name),연락처 / Phone\n김민지,010-2000-0001',
    '김민지 | 010-2000-0001',
  ],
  [
    'a sheet with the birthday in two columns',
    'GB',
    'Client,Contact,Birth month,Birth day\nAnn,07700 900123,March,4',
    'Ann | 07700 900123 | 03-04',
  ],
])('the columns of %s are recognised', (_, region, text, client) => {
  const { brief, problems } = readList(text, { region });
  expect(brief).toEqual([client]);
  expect(problems).toEqual([]);
});

test.each([
  [
    'KR',
    '고객 명단\n1\t010-2000-0001\t김민지\t950314\t50000\n2\t010-2000-0002\t박서연\t951201\t0',
    ['김민지 | 010-2000-0001 | 03-14', '박서연 | 010-2000-0002 | 12-01'],
  ],
  [
    'US',
    'Ann,Lee,a@b.c,2015550123\nBea,Cruz,b@b.c,2015550124',
    ['Ann Lee | 2015550123', 'Bea Cruz | 2015550124'],
  ],
  ['US', 'Ann Lee,,\nBea Cruz,2015550124,3/14', ['Ann Lee', 'Bea Cruz | 2015550124 | 03-14']],
  [
    'BR',
    'Silva, Maria;11961234567\nAraújo, João;11961230002',
    ['Silva, Maria | 11961234567', 'Araújo, João | 11961230002'],
  ],
])('a list with no headings is read by what its columns hold (%s)', (region, text, clients) => {
  expect(readList(text, { region }).brief).toEqual(clients);
});

test('with no headings, furigana, recent dates and remarks each find their place', () => {
  expect(first('山田 花子,ヤマダ ハナコ,090-1234-5678,2026/12/1,深爪', 'JP')).toMatchObject({
    lastVisit: '2026-12-01',
    details: { name: '山田 花子', reading: 'ヤマダ ハナコ', birthday: undefined, notes: '深爪' },
  });
});

test('every other kind of column is read', () => {
  const text = `고객명,태그,주의사항,VIP,선불권 잔액,스탬프,최근 방문일
    김민지,"#프렌치 #자석",아세톤 / 큐티클 예민,O,"30,000원",7/10,27.02.01`;
  expect(readList(text, { region: 'KR', currency: 'KRW' }).clients[0]).toMatchObject({
    balance: 30_000,
    stamps: 7,
    lastVisit: '2027-02-01',
    details: { styleTags: ['프렌치', '자석'], cautionTags: ['아세톤', '큐티클 예민'], isVip: true },
  });
});

test('money that is owed, or counted in thousands, is not taken for a balance', () => {
  for (const heading of ['Balance (owed)', 'Outstanding balance', '잔액(만원)', 'Total spend']) {
    expect(first(`Name,${heading}\nAnn,30`).balance).toBeUndefined();
  }
});

test('an X is a tick in Brazil and a no in Korea, and a VIP group makes a VIP', () => {
  expect(first('Nome,VIP\nMaria,x', 'BR').details.isVip).toBe(true);
  expect(first('이름,VIP\n민지,X', 'KR').details.isVip).toBe(false);
  expect(first('Name,Labels\nAnn,VIP ::: Gel ::: * myContacts').details).toMatchObject({
    isVip: true,
    styleTags: ['Gel'],
  });
});

test('a yes under a question about allergies becomes a caution, and a no does not', () => {
  const { people } = readList('Name,Acetone allergy\nAnn,Yes\nBea,No');
  expect(people.map(({ cautionTags }) => cautionTags)).toEqual([['Acetone allergy'], []]);
});
