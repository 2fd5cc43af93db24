import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/ledger';

export default {
  paidBy: 'Thanh toán bằng',
  voided: 'Đã hủy',
  types: {
    checkout: 'Thanh toán',
    quickSale: 'Bán nhanh',
    fee: 'Phí giữ lại',
    refund: 'Hoàn tiền',
    writeOff: 'Đã xóa nợ',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
