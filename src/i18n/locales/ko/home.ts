import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/home';

export default {
  greeting: {
    morning: '좋은 아침이에요',
    afternoon: '즐거운 오후예요',
    evening: '오늘도 수고하셨어요',
  },
  income: '오늘 매출',
  toCome: '남은 예약 {{amount}}',
  finished: '오늘 예약을 모두 마쳤어요',
  progress: '{{total}}건 중 {{done}}건 완료',
  next: {
    title: '다음 고객',
    now: '시술 중',
    in: '{{duration}} 후',
    until: '{{time}}까지',
    checkOut: '결제하기',
  },
  overdue: {
    title: '재방문 대상',
    some: '안부를 전해 보세요',
  },
  birthdays: {
    title: '오늘 생일',
    next: '다음 생일 {{date}}',
    none: '다가오는 생일이 없어요',
  },
  toRemind_other: '내일 예약 고객 {{count}}명에게 안내하기',
  needsCheckout: {
    title: '결제 필요',
    caption: '아직 매출에 반영되지 않은 지난 예약이에요',
    more: '더 보기',
  },
  bookings: {
    title: '오늘 예약',
    none: '오늘은 예약이 없어요',
    add: '새 예약',
  },
  shortcuts: {
    title: '바로가기',
    portfolio: '포트폴리오',
    expenses: '지출',
    supplies: '추천 재료',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
