import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/calendar';

export default {
  view: '보기 방식',
  day: '일간',
  week: '주간',
  previous: {
    day: '이전 날',
    week: '이전 주',
  },
  next: {
    day: '다음 날',
    week: '다음 주',
  },
  jump: '날짜로 이동',
  closed: '휴무',
  off: '쉬는 날',
  closedDay: '휴무일이에요',
  editHours: '영업시간 변경',
  bookings_other: '예약 {{count}}건',
  slots_other: '{{duration}} 빈 시간 {{count}}개',
  full: '{{duration}} 빈 시간 없음',
  freeFor: '{{duration}} 비어 있음',
  bookAt: '{{time}} 예약',
  elapsed: '{{time}}, 지난 시간',
  fillGap: '빈 시간 채우기',
  share: '빈 시간 공유',
  nothingToShare: {
    day: '이날은 남은 빈 시간이 없어요.',
    week: '이 주에는 남은 빈 시간이 없어요.',
  },
  poster: '빈 시간 스토리',
  posterHint: '한 주의 빈 시간을 SNS용 이미지로',
} satisfies TranslationWithoutPlurals<typeof english>;
