import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/posters';

export default {
  preview: 'プレビュー',
  doNotPost: 'このお客様は写真の掲載を希望されていません。',
  line: '画像に入れる文字',
  salonName: 'サロン名',
  salonNameHint: 'すべての画像に入ります。設定で変更できます。',
  palettes: {
    cream: 'クリーム',
    blush: 'ピンク',
    sage: 'セージ',
    navy: 'ネイビー',
  },
  card: {
    title: '投稿を作る',
    freshSet: '本日のネイル',
    layout: 'レイアウト',
    layouts: {
      arch: 'アーチ',
      split: 'クラシック',
      inset: 'アップ',
    },
    noName: 'お客様の名前は、追加しない限り表示されません。',
  },
  story: {
    title: '空き枠ストーリー',
    week: '週',
    weeks: {
      this: '今週',
      next: '来週',
    },
    headlines: {
      this: '今週の空き状況',
      next: '来週の空き状況',
    },
    invitation: 'ご予約はDMからどうぞ',
    backdrop: '背景',
    drawing: '手のイラスト',
    noWork: '作品集の写真がここに並びます。',
    full: 'この週にご案内できる空きはありません。',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
