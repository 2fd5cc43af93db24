import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useLedger } from '@/hooks/ledger/useLedger';
import { usePastDaySchema } from '@/hooks/ledger/usePastDaySchema';
import { useFeedback } from '@/hooks/useFeedback';
import { useZodForm } from '@/hooks/useZodForm';
import { correctReceipt, standsAlone } from '@/rules/ledger/receipts';
import { paymentMethodSchema, type Receipt } from '@/types/ledger';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { DateTimeField } from '../form/DateTimeField';
import { MethodField } from '../ledger/MethodTiles';

interface ReceiptSheetProps {
  title: string;
  receipt: Receipt;
  onClose: () => void;
}

/** Corrects how and when an amount changed hands, or takes back a tip or a settlement. */
export function ReceiptSheet({ title, receipt, onClose }: ReceiptSheetProps) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { record, undoReceipts } = useLedger();
  const pastDay = usePastDaySchema();
  const { control, formState, handleSubmit } = useZodForm(
    () => z.object({ method: paymentMethodSchema, date: pastDay() }),
    { method: receipt.method, date: receipt.date },
  );

  const save = handleSubmit(async (values) => {
    if (await record(correctReceipt, { receiptId: receipt.id, ...values }, t('common.saved')))
      onClose();
  });

  async function undo() {
    const isSure = await confirm({
      title: t('ledger.balance.undoTitle'),
      message: title,
      confirmLabel: t('common.undo'),
      isDestructive: true,
    });
    if (isSure && (await undoReceipts([receipt]))) onClose();
  }

  return (
    <Sheet
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <View className="gap-1">
          <Button label={t('common.save')} onPress={save} />
          {standsAlone(receipt) && (
            <Button
              compact
              variant="quiet"
              tone="danger"
              label={t('ledger.balance.undo')}
              onPress={undo}
            />
          )}
        </View>
      }
    >
      <MethodField
        control={control}
        name="method"
        label={t(receipt.amount < 0 ? 'ledger.handedBackBy' : 'ledger.paidBy')}
      />
      <DateTimeField control={control} name="date" mode="date" label={t('common.date')} />
    </Sheet>
  );
}
