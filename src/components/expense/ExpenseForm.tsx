import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useRow } from '@/hooks/useSalon';
import { daysDue, nextDueDay, scheduleFrom, startsTooEarly } from '@/rules/expense/schedule';
import type { Expense } from '@/types/expense';
import type { Day } from '@/types/primitives';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ChoiceField } from '../form/ChoiceField';
import { DateTimeField } from '../form/DateTimeField';
import { MissingScreen } from '../layout/MissingScreen';
import { Screen } from '../layout/Screen';
import { CostFields } from './CostFields';
import { RepeatNotice } from './RepeatList';
import { REPEAT_CHOICES, useExpenseForm } from './useExpenseForm';

interface RepeatFieldProps {
  control: ReturnType<typeof useExpenseForm>['control'];
  expenseId?: string;
}

/** Says beforehand what the repeat will enter. */
function RepeatField({ control, expenseId }: RepeatFieldProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const [date, every] = useWatch({ control, name: ['date', 'every'] });

  function preview() {
    if (every === 'never' || startsTooEarly(date, today)) return undefined;
    const schedule = scheduleFrom({ id: expenseId, date }, every, today);
    const due = daysDue(schedule, today);
    const next = nextDueDay({ ...schedule, enteredThrough: due.at(-1) ?? schedule.enteredThrough });
    const catchUp = due.length > 0 ? [t('expenses.repeat.catchUp', { count: due.length })] : [];
    return [...catchUp, t('expenses.repeat.next', { date: formats.date(next) })].join(' · ');
  }

  return (
    <ChoiceField
      control={control}
      name="every"
      label={t('expenses.repeat.label')}
      hint={preview()}
      options={REPEAT_CHOICES.map((value) => ({
        value,
        label: t(`expenses.repeat.every.${value}`),
      }))}
    />
  );
}

export function ExpenseForm({ expense, day }: { expense?: Expense; day?: Day }) {
  const { t } = useTranslation();
  const { control, save, remove } = useExpenseForm(expense, day);
  const repeat = useRow('expenseRepeats', expense?.repeatId);
  return (
    <Screen
      title={t(expense ? 'expenses.edit' : 'common.dial.expense')}
      icon="receipt-text-outline"
      tone="warning"
      actions={
        expense && (
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={t('expenses.delete')}
            onPress={remove}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <CostFields control={control} autoFocus={!expense} />
      <DateTimeField mode="date" control={control} name="date" label={t('common.date')} />
      {repeat ? (
        <RepeatNotice repeat={repeat} />
      ) : (
        <RepeatField control={control} expenseId={expense?.id} />
      )}
    </Screen>
  );
}

export function EditExpenseScreen({ id }: { id: string }) {
  // As it was opened, so that deleting it does not turn the closing screen into "Not found".
  const [expense] = useState(useRow('expenses', id));
  return expense ? <ExpenseForm expense={expense} /> : <MissingScreen />;
}
