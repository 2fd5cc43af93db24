import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/importer';

export default {
  fields: {
    name: '이름',
    mobile: '휴대폰',
    phone: '전화번호',
    birthday: '생일',
    notes: '메모',
    tags: '태그',
    cautions: '주의사항',
    vip: 'VIP',
    balance: '선불권 잔액',
    stamps: '스탬프',
    lastVisit: '최근 방문일',
    givenName: '이름(성 제외)',
    middleName: '중간 이름',
    familyName: '성',
    nickname: '별명',
    reading: '읽는 법',
    givenReading: '이름 읽는 법',
    familyReading: '성 읽는 법',
    areaCode: '지역번호',
    birthMonth: '태어난 달',
    preferences: '취향',
    revisitDays: '재방문 주기',
    noShows: '노쇼 횟수',
    doNotPost: '게시 금지',
    tipSizes: '팁 사이즈',
  },
  refusals: {
    tooLarge: '파일이 50MB를 넘어요. 사진 없이 내보내거나 여러 파일로 나눠 주세요.',
    tooManyRows: '20,000행이 넘는 명단이에요. 나눠서 차례로 가져와 주세요.',
    empty: '고객이 한 명도 없어요. 제목 줄 아래에 내용이 있는지 확인해 주세요.',
    oldExcel:
      '예전 .xls 형식이거나 암호가 걸린 파일이에요. 암호 없이 .xlsx나 CSV로 저장한 뒤 다시 선택해 주세요.',
    damaged: '파일이 손상됐거나 일부가 빠졌어요. 다시 저장하거나 내려받아 주세요.',
    notAList: '가져올 수 없는 형식이에요. 엑셀(.xlsx), CSV, vCard(.vcf)로 저장해 주세요.',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
