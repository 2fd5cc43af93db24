import { useTranslation } from 'react-i18next';

import { useConfirmedUndo } from '@/hooks/ledger/useConfirmedUndo';
import { undoCheckout } from '@/rules/ledger/undoCheckout';
import type { Payment } from '@/types/ledger';

import { ListRow } from '../common/Rows';

export function UndoPaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const confirmUndo = useConfirmedUndo();
  const question = {
    title: t(`ledger.undo.${payment.kind}.title`),
    message: t(`ledger.undo.${payment.kind}.message`),
  };
  return (
    <ListRow
      icon="undo-variant"
      tone="danger"
      title={t(`ledger.undo.${payment.kind}.action`)}
      onPress={() => confirmUndo(undoCheckout, { paymentId: payment.id }, question)}
    />
  );
}
