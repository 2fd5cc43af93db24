import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import { planRefund, refund, refundableOf } from '@/rules/ledger/refund';
import type { Payment } from '@/types/ledger';

import type { Amounts } from '../ledger/Breakdown';
import { MoneySheet } from '../ledger/MoneySheet';

export const refundRows = (plan: ReturnType<typeof planRefund>, t: TFunction): Amounts =>
  (['debtCancelled', 'paidBack', 'toBalance'] as const).map((part) => [
    t(`ledger.refund.${part}`),
    plan[part],
  ]);

export function RefundSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { record, undoPayment } = useLedger();
  const salon = useSalonParts('payments', 'receipts', 'clients');
  const limit = refundableOf(salon, payment);
  return (
    <MoneySheet
      isHandedBack
      title={t('ledger.types.refund')}
      submitLabel={t('ledger.refund.submit')}
      hint={t('ledger.refund.hint', { amount: money(limit) })}
      amount={limit}
      limit={limit}
      method={payment.method}
      outcomeOf={(amount) => refundRows(planRefund(salon, payment, amount), t)}
      onSubmit={(entry) => {
        const message = t('ledger.refund.done', { amount: money(entry.amount) });
        return record(refund, { paymentId: payment.id, ...entry }, message, undoPayment);
      }}
      onClose={onClose}
    />
  );
}
