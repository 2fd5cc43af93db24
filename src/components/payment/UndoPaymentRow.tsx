import { useTranslation } from 'react-i18next';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppStore } from '@/hooks/useStore';
import { findUndoRefusal } from '@/rules/ledger/undoCheckout';
import type { Payment } from '@/types/ledger';

import { ListRow } from '../common/Rows';

export function UndoPaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { showRefusal, undoPayment } = useLedger();
  const store = useAppStore();

  async function confirmUndo() {
    const refusal = findUndoRefusal(store.getState().salon, payment);
    if (refusal) return showRefusal(refusal);
    const isConfirmed = await confirm({
      title: t(`ledger.undo.${payment.kind}.title`),
      message: t(`ledger.undo.${payment.kind}.message`),
      confirmLabel: t('common.undo'),
      isDestructive: true,
    });
    if (isConfirmed) await undoPayment(payment);
  }

  return (
    <ListRow
      icon="undo-variant"
      tone="danger"
      title={t(`ledger.undo.${payment.kind}.action`)}
      onPress={confirmUndo}
    />
  );
}
