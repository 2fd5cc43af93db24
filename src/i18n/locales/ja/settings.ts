import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/settings';

export default {
  language: '言語',
  currency: {
    title: '通貨',
  },
  hours: {
    title: '営業時間',
    open: '営業',
    closed: '定休日',
    from: '開店',
    to: '閉店',
    limit: '{{range}} の範囲で設定できます。',
    clamped: '{{time}} として保存されます',
    backwards: '開店時刻は閉店時刻より前にしてください。',
    copy: 'すべての曜日に適用',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
