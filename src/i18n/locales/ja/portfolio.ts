import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/portfolio';

export default {
  title: '作品集',
  section: '写真',
  add: '写真を追加',
  addAfter: 'アフター写真を追加',
  showAll: 'すべての写真（{{total}}）',
  everyone: 'すべて',
  byClient: 'お客様で絞り込む',
  pair: 'ビフォー・アフター',
  sides: {
    before: 'ビフォー',
    after: 'アフター',
  },
  previous: '前の写真',
  next: '次の写真',
  empty: {
    title: '作品を残しましょう',
    client: '{{name}}様の写真はまだありません',
    message: 'ビフォー・アフターを残して、そのまま投稿できる画像にしましょう。',
  },
  form: {
    edit: '写真を編集',
    beforePhoto: 'ビフォー写真',
    afterPhoto: 'アフター写真',
    replace: '写真を変更',
    swap: '前後を入れ替える',
    client: 'お客様',
    noClient: 'お客様の選択を解除',
    caption: 'キャプション',
    captionExample: 'ミルキーフレンチに金箔',
    noPhoto: '先にビフォーかアフターの写真を追加してください。',
    saved: '作品集に保存しました',
  },
  delete: {
    pair: '2枚とも削除しますか？',
    single: 'この写真を削除しますか？',
    done: '作品集から削除しました',
  },
  doNotPost: {
    label: '写真掲載NG',
    warning: '写真の掲載を希望されていません（{{name}}）。',
    confirm: 'このまま共有',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
