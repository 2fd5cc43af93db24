import { Watch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useEntryId } from '@/hooks/ledger/useLedger';
import { usePastDaySchema } from '@/hooks/ledger/usePastDaySchema';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSetting } from '@/hooks/useSalon';
import { useZodForm } from '@/hooks/useZodForm';
import type { Part } from '@/rules/ledger/bill';
import { type PaymentMethod, paymentMethodSchema } from '@/types/ledger';
import { parseMoney } from '@/utils/money';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { DateTimeField } from '../form/DateTimeField';
import { MoneyField } from '../form/TextField';
import { DoubleTapGuard } from '../layout/DoubleTapGuard';
import { type Amounts, Breakdown } from './Breakdown';
import { MethodField } from './MethodTiles';

interface MoneySheetProps {
  title: string;
  submitLabel: string;
  hint?: string;
  /** What the form opens with. */
  amount?: number;
  method: PaymentMethod;
  limit?: number;
  allowsZero?: boolean;
  isHandedBack?: boolean;
  asksDay?: boolean;
  /** Where the amount that she has typed would go. */
  outcomeOf?: (amount: number) => Amounts;
  /** The sheet closes when this resolves to true. */
  onSubmit: (entry: Part & { id: string }) => Promise<boolean>;
  onClose: () => void;
}

/** One amount changing hands: a deposit, a tip, a settlement, a refund or a return. */
export function MoneySheet(props: MoneySheetProps) {
  const { amount, method, limit = Infinity, outcomeOf, onClose } = props;
  const { t } = useTranslation();
  const { money, editableMoney } = useFormats();
  const currency = useSetting('currency');
  const pastDay = usePastDaySchema();
  const id = useEntryId();
  const { control, formState, handleSubmit } = useZodForm(
    (fields) =>
      z.object({
        amount: (props.allowsZero ? fields.money() : fields.positiveMoney()).refine(
          (typed) => typed <= limit,
          { error: () => t('ledger.refusals.tooMuch', { amount: money(limit) }) },
        ),
        method: paymentMethodSchema,
        date: pastDay(),
      }),
    { amount: amount === undefined ? '' : editableMoney(amount), method, date: useToday() },
  );

  const submit = handleSubmit(async (entry) => {
    if (await props.onSubmit({ id, ...entry })) onClose();
  });

  function renderOutcome(typed: string) {
    const entered = parseMoney(typed, currency);
    return (
      outcomeOf && entered !== null && entered <= limit && <Breakdown rows={outcomeOf(entered)} />
    );
  }

  return (
    <Sheet
      title={props.title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <View>
          <Button label={props.submitLabel} onPress={submit} />
          <DoubleTapGuard />
        </View>
      }
    >
      <MoneyField control={control} name="amount" label={t('common.amount')} hint={props.hint} />
      <Watch control={control} name="amount" render={renderOutcome} />
      <MethodField
        control={control}
        name="method"
        label={t(props.isHandedBack ? 'ledger.handedBackBy' : 'ledger.paidBy')}
      />
      {props.asksDay && (
        <DateTimeField control={control} name="date" mode="date" label={t('ledger.receivedOn')} />
      )}
    </Sheet>
  );
}
