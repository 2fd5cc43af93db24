import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { usePerform } from '@/hooks/usePerform';
import { useZodForm } from '@/hooks/useZodForm';
import { deleteExpense, restoreExpense, saveExpense } from '@/rules/expense/expenses';
import { MAX_REPEAT_YEARS_BACK } from '@/rules/expense/schedule';
import type { Expense } from '@/types/expense';
import { type Day, daySchema } from '@/types/primitives';

import { goBack } from '../layout/goBack';
import { costFormSchema } from './CostFields';

export const REPEAT_CHOICES = ['never', 'week', 'month'] as const;

export function useExpenseForm(expense: Expense | undefined, suggestedDay: Day | undefined) {
  const { t } = useTranslation();
  const { date, editableMoney } = useFormats();
  const { showError, showSuccess } = useFeedback();
  const perform = usePerform();
  const today = useToday();
  const form = useZodForm(
    (fields) => costFormSchema(fields).extend({ date: daySchema, every: z.enum(REPEAT_CHOICES) }),
    {
      amount: expense ? editableMoney(expense.amount) : '',
      category: expense?.category ?? 'materials',
      note: expense?.note ?? '',
      date: expense?.date ?? suggestedDay ?? today,
      every: 'never',
    },
  );
  const markSaved = useDiscardGuard(form.formState.isDirty);
  // The screen still takes taps as it slides away.
  const hasLeft = useRef(false);

  function leave() {
    hasLeft.current = true;
    markSaved();
    goBack();
  }

  const save = form.handleSubmit(async ({ every, ...details }) => {
    if (hasLeft.current) return;
    const input = { ...details, id: expense?.id, every: every === 'never' ? undefined : every };
    const saved = await perform(saveExpense, input);
    if (saved.ok) {
      leave();
      showSuccess(t('expenses.saved', { date: date(details.date) }));
    } else if (saved.refusal.code === 'startsTooEarly') {
      const message = t('expenses.repeat.tooEarly', { years: MAX_REPEAT_YEARS_BACK });
      form.setError('date', { message });
    } else showError(t('common.errors.missing'));
  });

  async function remove() {
    if (!expense || hasLeft.current) return;
    const deleted = await perform(deleteExpense, expense.id);
    leave();
    if (!deleted.ok) return;
    showSuccess(t('expenses.deleted'), {
      label: t('common.undo'),
      onPress: () => perform(restoreExpense, deleted.value),
    });
  }

  return { control: form.control, save, remove };
}
