import type { Translation } from '../../translation';
import type english from '../en/ledger';

export default {
  paidBy: 'Forma de pagamento',
  voided: 'Anulado',
  types: {
    checkout: 'Pagamento',
    quickSale: 'Venda rápida',
    fee: 'Taxa',
    refund: 'Reembolso',
    writeOff: 'Dívida perdoada',
  },
} satisfies Translation<typeof english>;
