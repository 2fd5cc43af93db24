import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/clients';

export default {
  add: 'お客様を追加',
  search: '名前・電話番号・タグ・メモ',
  vip: 'VIP',
  overdue: '来店時期超過',
  noShows_other: '無断キャンセル{{count}}回',
  lastVisitOn: '前回 {{date}}',
  noVisits: '来店履歴なし',
  noMatch: {
    title: '該当するお客様がいません',
  },
  picker: {
    title: 'お客様を選ぶ',
    nobody: '選べるお客様がまだいません',
    addTyped: '「{{typed}}」を追加',
  },
  form: {
    newTitle: '新しいお客様',
    name: 'お名前',
    phone: '電話番号',
    phoneError: '7〜15桁の番号を入力するか、空欄にしてください。',
    phoneInUse: '{{names}}様と同じ番号です。このまま保存できます。',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
