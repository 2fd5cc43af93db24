import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/ledger';

export default {
  paidBy: '결제 수단',
  voided: '취소됨',
  types: {
    checkout: '결제',
    quickSale: '바로 결제',
    fee: '위약금',
    refund: '환불',
    writeOff: '미수금 면제',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
