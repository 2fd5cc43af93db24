import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { addTip } from '@/rules/ledger/receipts';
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

export function PaymentActions({ payment, canRefund }: { payment: Payment; canRefund: boolean }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'tip' | 'refund'>();
  const closeSheet = () => setSheet(undefined);
  return (
    <View className="flex-row flex-wrap gap-2">
      {canRefund && (
        <Button
          variant="tinted"
          tone="neutral"
          className="min-w-[48%] shrink grow"
          icon="cash-refund"
          label={t('ledger.refund.action')}
          onPress={() => setSheet('refund')}
        />
      )}
      {payment.kind === 'sale' && (
        <Button
          variant="tinted"
          className="min-w-[48%] shrink grow"
          icon="hand-coin-outline"
          label={t('ledger.tip.add')}
          onPress={() => setSheet('tip')}
        />
      )}
      {sheet === 'tip' && <TipSheet payment={payment} onClose={closeSheet} />}
      {sheet === 'refund' && <RefundSheet payment={payment} onClose={closeSheet} />}
    </View>
  );
}
