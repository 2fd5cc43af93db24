import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useEntryId, useLedger } from '@/hooks/ledger/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { useSalon, useSetting } from '@/hooks/useSalon';
import { useZodForm } from '@/hooks/useZodForm';
import { percentOf } from '@/rules/checkout';
import { receiptOfEntry } from '@/rules/ledger/balance';
import { lastMethodOf } from '@/rules/ledger/payments';
import { correctTopUp, topUp } from '@/rules/ledger/topUp';
import type { Client } from '@/types/client';
import { type BalanceTx, paymentMethodSchema } from '@/types/ledger';
import { parseMoney } from '@/utils/money';

import { AmountRow } from '../common/AmountRow';
import { Button } from '../common/Button';
import { Chip, ChipWrap } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { MoneyField } from '../form/TextField';
import { MethodField } from './MethodTiles';

interface TopUpSheetProps {
  client: Client;
  /** A top-up to put right, in place of making a new one. */
  corrects?: BalanceTx;
  onClose: () => void;
}

const BONUS_PERCENTS = [5, 10, 15, 20];

export function TopUpSheet({ client, corrects, onClose }: TopUpSheetProps) {
  const { t } = useTranslation();
  const { money, editableMoney, percent } = useFormats();
  const { record, undoEntry } = useLedger();
  const currency = useSetting('currency');
  const id = useEntryId();
  const receipt = useSalon((salon) => corrects && receiptOfEntry(salon, corrects));
  const method = useSalon((salon) => receipt?.method ?? lastMethodOf(salon, client.id));
  const asText = (amount = 0) => (amount > 0 ? editableMoney(amount) : '');
  const { control, formState, handleSubmit, setFocus, setValue } = useZodForm(
    (fields) =>
      z.object({
        amount: fields.positiveMoney(),
        bonus: fields.optionalMoney(),
        method: paymentMethodSchema,
      }),
    { amount: asText(receipt?.amount), bonus: asText(corrects?.unfunded), method },
  );

  const save = handleSubmit(async (credit) => {
    const added = t('ledger.topUp.done', { amount: money(credit.amount + credit.bonus) });
    const isSaved = corrects
      ? await record(correctTopUp, { entryId: corrects.id, ...credit }, t('common.saved'))
      : await record(topUp, { id, clientId: client.id, ...credit }, added, undoEntry);
    if (isSaved) onClose();
  });

  function renderSums(typed: readonly string[]) {
    const [amount = 0, bonus = 0] = typed.map((text) => parseMoney(text, currency) ?? 0);
    const balance = client.balance - (corrects?.amount ?? 0) + amount + bonus;
    function toggleBonus(rate: number) {
      if (amount === 0) return setFocus('amount');
      const rateBonus = percentOf(amount, rate);
      const text = asText(rateBonus === bonus ? 0 : rateBonus);
      setValue('bonus', text, { shouldDirty: true, shouldValidate: true });
    }
    return (
      <>
        <ChipWrap>
          {BONUS_PERCENTS.map((rate) => (
            <Chip
              key={rate}
              role="checkbox"
              label={`+${percent(rate)}`}
              selected={bonus > 0 && bonus === percentOf(amount, rate)}
              onPress={() => toggleBonus(rate)}
            />
          ))}
        </ChipWrap>
        <AmountRow
          tone={balance < 0 ? 'danger' : 'success'}
          label={t('ledger.topUp.after')}
          amount={balance}
        />
      </>
    );
  }

  return (
    <Sheet
      title={t(corrects ? 'ledger.topUp.correct' : 'ledger.topUp.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t(corrects ? 'common.save' : 'ledger.topUp.submit')} onPress={save} />}
    >
      <MoneyField control={control} name="amount" label={t('ledger.topUp.paid')} />
      <View className="gap-2">
        <MoneyField
          control={control}
          name="bonus"
          label={t('ledger.topUp.bonus')}
          hint={t('ledger.topUp.bonusHint')}
        />
        <Watch control={control} name={['amount', 'bonus']} render={renderSums} />
      </View>
      <MethodField control={control} name="method" label={t('ledger.paidBy')} />
    </Sheet>
  );
}
