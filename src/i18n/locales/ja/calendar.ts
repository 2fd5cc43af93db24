import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/calendar';

export default {
  view: '表示',
  day: '日',
  week: '週',
  previous: {
    day: '前の日',
    week: '前の週',
  },
  next: {
    day: '次の日',
    week: '次の週',
  },
  jump: '日付を選ぶ',
  closed: '定休日',
  off: 'お休み',
  closedDay: 'この日は定休日です',
  editHours: '営業時間を変更',
  bookings_other: '予約{{count}}件',
  slots_other: '{{duration}}の空き{{count}}枠',
  full: '{{duration}}の空きなし',
  freeFor: '空き {{duration}}',
  bookAt: '{{time}}に予約',
  elapsed: '{{time}}、過ぎた時間',
  fillGap: '空きを埋める',
  share: '空き時間を共有',
  nothingToShare: {
    day: 'この日はもう空きがありません。',
    week: 'この週はもう空きがありません。',
  },
  poster: '空き枠ストーリー',
  posterHint: '1週間の空きをSNS用の画像に',
} satisfies TranslationWithoutPlurals<typeof english>;
