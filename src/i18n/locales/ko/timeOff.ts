import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/timeOff';

export default {
  title: '휴무·휴식',
  unnamed: '휴무·휴식',
  hint: '점심시간, 개인 일정, 휴가',
  add: '휴무·휴식 추가',
  edit: '휴무·휴식 수정',
  empty: '예정된 휴무·휴식이 없어요',
  emptyHint:
    '점심시간이나 개인 일정, 휴가를 막아 두세요. 그 시간은 예약되지 않고 빈 시간으로 공유되지도 않아요.',
  past: '지난 휴무·휴식',
  kind: '종류',
  kinds: {
    hours: '시간 단위',
    days: '하루 종일',
    weekly: '매주',
  },
  label: '이유 (선택)',
  examples: {
    hours: '병원',
    days: '휴가',
    weekly: '점심시간',
  },
  firstDay: '시작일',
  lastDay: '종료일',
  from: '시작',
  to: '종료',
  weekdays: '요일',
  ends: '종료일 정하기',
  allDay: '종일',
  everyDay: '매일',
  starting: '{{date}}부터',
  until: '{{date}}까지',
  clashes_other: '이미 예약이 {{count}}건 있어요',
  toMove: '휴무·휴식에 잡힌 예약',
  toMoveHint: '옮기거나 취소하기 전까지 예약은 그대로예요.',
  saveAnyway: '그래도 저장',
  removed: '휴무·휴식을 삭제했어요',
  faults: {
    lastDayBeforeFirst: '종료일은 시작일보다 빠를 수 없어요.',
    endsBeforeStart: '종료 시간은 시작보다 늦어야 해요.',
    noDays: '기간 안에 있는 요일을 선택해 주세요.',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
