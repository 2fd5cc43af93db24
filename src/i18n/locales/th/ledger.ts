import type { TranslationWithoutPlurals } from '../../translation';
import type english from '../en/ledger';

export default {
  paidBy: 'ชำระโดย',
  voided: 'ยกเลิกแล้ว',
  types: {
    checkout: 'การชำระเงิน',
    quickSale: 'ขายด่วน',
    fee: 'ค่าธรรมเนียม',
    refund: 'คืนเงิน',
    writeOff: 'ตัดหนี้แล้ว',
  },
} satisfies TranslationWithoutPlurals<typeof english>;
