import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useConfirmedUndo } from '@/hooks/ledger/useConfirmedUndo';
import { useLedger } from '@/hooks/ledger/useLedger';
import { usePastDaySchema } from '@/hooks/ledger/usePastDaySchema';
import { useZodForm } from '@/hooks/useZodForm';
import { correctReceipt, standsAlone, undoReceipts } from '@/rules/ledger/receipts';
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
  const confirmUndo = useConfirmedUndo();
  const { record } = useLedger();
  const pastDay = usePastDaySchema();
  const { control, formState, handleSubmit } = useZodForm(
    () => z.object({ method: paymentMethodSchema, date: pastDay() }),
    { method: receipt.method, date: receipt.date },
  );

  const save = handleSubmit(async (values) => {
    if (await record(correctReceipt, { receiptId: receipt.id, ...values }, t('common.saved')))
      onClose();
  });

  async function undoReceipt() {
    const question = { title: t('ledger.balance.undoTitle'), message: title };
    if (await confirmUndo(undoReceipts, { receiptIds: [receipt.id] }, question)) onClose();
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
              onPress={undoReceipt}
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
