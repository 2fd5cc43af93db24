import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/ledger';

export default {
  paidBy: 'お支払い方法',
  voided: '取消済み',
  types: {
    checkout: 'お会計',
    quickSale: 'クイック会計',
    fee: 'キャンセル料',
    refund: '返金',
    writeOff: '未収金の免除',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
