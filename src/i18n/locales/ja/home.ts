import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/home';

export default {
  greeting: {
    morning: 'おはようございます',
    afternoon: 'こんにちは',
    evening: 'お疲れさまです',
  },
  income: '今日の売上',
  toCome: 'このあとの予約 {{amount}}',
  finished: '今日の予約はすべて完了',
  progress: '{{total}}件中{{done}}件完了',
  next: {
    title: '次のお客様',
    now: '施術中',
    in: 'あと{{duration}}',
    until: '{{time}}まで',
    checkOut: 'お会計へ',
  },
  overdue: {
    title: '周期超過のお客様',
    some: 'ご案内を送りましょう',
  },
  birthdays: {
    title: '今日のお誕生日',
    next: '次は{{date}}',
    none: '近日中はありません',
  },
  toRemind_other: '明日のお客様{{count}}名にリマインド',
  needsCheckout: {
    title: '未会計',
    caption: 'まだ売上に入っていない過去の予約です',
    more: 'もっと見る',
  },
  bookings: {
    title: '今日の予約',
    none: '今日の予約はありません',
    add: '新規予約',
  },
  shortcuts: {
    title: 'ショートカット',
    portfolio: '作品集',
    expenses: '経費',
    supplies: 'おすすめ商材',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
