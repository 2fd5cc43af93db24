import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { addTip } from '@/rules/ledger/receipts';
import { refundableOf } from '@/rules/ledger/refund';
import type { Payment } from '@/types/ledger';

import { Button } from '../common/Button';
import { MoneySheet } from '../ledger/MoneySheet';
import { RefundSheet } from './RefundSheet';

function TipSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { record, undoReceipts } = useLedger();
  return (
    <MoneySheet
      asksDay
      title={t('ledger.tip.add')}
      submitLabel={t('ledger.tip.submit')}
      hint={t('ledger.tip.hint')}
      method={payment.method}
      onSubmit={(entry) => {
        const message = t('ledger.tip.done', { amount: money(entry.amount) });
        return record(addTip, { paymentId: payment.id, ...entry }, message, (tip) =>
          undoReceipts([tip]),
        );
      }}
      onClose={onClose}
    />
  );
}

const SHARED = { compact: true, variant: 'tinted', className: 'grow' } as const;

export function PaymentActions({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { undoPayment } = useLedger();
  const [sheet, setSheet] = useState<'tip' | 'refund'>();
  const canRefund = useSalon((salon) => refundableOf(salon, payment) > 0);
  const { kind } = payment;
  const close = () => setSheet(undefined);

  async function undo() {
    const isSure = await confirm({
      title: t(`ledger.undo.${kind}.title`),
      message: t(`ledger.undo.${kind}.message`),
      confirmLabel: t('common.undo'),
      isDestructive: true,
    });
    if (isSure) await undoPayment(payment);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {kind === 'sale' && (
        <Button
          {...SHARED}
          icon="hand-coin-outline"
          label={t('ledger.tip.add')}
          onPress={() => setSheet('tip')}
        />
      )}
      {canRefund && (
        <Button
          {...SHARED}
          tone="neutral"
          icon="cash-refund"
          label={t('ledger.refund.action')}
          onPress={() => setSheet('refund')}
        />
      )}
      <Button
        {...SHARED}
        tone="danger"
        icon="undo-variant"
        label={t('common.undo')}
        onPress={undo}
      />
      {sheet === 'tip' && <TipSheet payment={payment} onClose={close} />}
      {sheet === 'refund' && <RefundSheet payment={payment} onClose={close} />}
    </View>
  );
}
