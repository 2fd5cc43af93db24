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
  finished: '今日のご予約はすべて完了',
  progress: '{{total}}件中{{done}}件完了',
  next: {
    title: '次のお客様',
    now: '施術中',
    in: 'あと{{duration}}',
    until: '{{time}}まで',
    checkOut: 'お会計へ',
  },
  overdue: {
    title: '来店周期超過',
    some: 'ご案内を送りましょう',
  },
  birthdays: {
    title: '本日お誕生日',
    next: '次は{{date}}',
    none: '近日中はありません',
  },
  toRemind_other: '明日のお客様{{count}}名にリマインド',
  needsCheckout: {
    title: 'お会計待ち',
    caption: 'まだ売上に入っていない過去のご予約です',
    more: 'もっと見る',
  },
  bookings: {
    title: '今日の予約',
    none: '今日の予約はありません',
    add: '予約を追加',
  },
  shortcuts: {
    title: 'ショートカット',
    portfolio: '作品集',
    expenses: '経費',
    supplies: 'おすすめ用品',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
