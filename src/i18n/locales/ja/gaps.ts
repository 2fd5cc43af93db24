import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/gaps';

export default {
  title: '空きを埋める',
  nobody: '候補のお客様がいません',
  howChosen: '来店時期なのに予約がなく、いつものメニューがこの時間に収まるお客様を表示します。',
  over: 'この時間はすでに過ぎています。',
  dueOn: '{{date}}が来店目安',
  usualDay: 'いつも{{weekday}}',
  usualTime: 'いつも{{time}}ごろ',
  book: '予約',
  bookName: '{{name}}様の予約',
  bookAnyone: 'ほかのお客様を予約',
  rhythm: {
    title_other: 'およそ{{count}}日ごとに来店されています',
    current_other: '現在の来店周期は{{count}}日です。',
    adopt_other: '{{count}}日に変更',
    adopted_other: '来店周期を{{count}}日にしました',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
