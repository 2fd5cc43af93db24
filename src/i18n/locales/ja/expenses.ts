import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/expenses';

export default {
  title: '経費',
  add: '経費を追加',
  edit: '経費を編集',
  delete: '経費を削除',
  saved: '{{date}}の経費を保存しました',
  deleted: '経費を削除しました',
  category: '科目',
  categories: {
    materials: '材料費',
    rent: '家賃',
    supplies: '消耗品費',
    other: 'その他',
  },
  noteExample: '何に使いましたか？',
  empty: {
    title: 'この月の経費はありません',
    message: '材料費や家賃を入力すると、実際の利益がわかります。',
  },
  repeat: {
    label: '繰り返し',
    every: {
      never: 'しない',
      week: '毎週',
      month: '毎月',
    },
    next: '次回：{{date}}',
    catchUp_other: '期日を過ぎた{{count}}件も追加されます',
    tooEarly: '繰り返しの開始日は{{years}}年前までです。',
    section: '定期的な経費',
    title: '定期的な経費',
    onlyThis: '定期的な経費です。ここでの変更はこの日付だけに反映されます。',
    change: '今後の分を変更',
    appliesFrom: '{{date}}の分から反映されます。過去の経費は変わりません。',
    stop: '繰り返しを停止',
    stopped: '繰り返しを停止しました',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
