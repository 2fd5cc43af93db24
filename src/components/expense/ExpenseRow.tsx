import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import type { Expense } from '@/types/expense';

import { MoneyRow } from '../report/MoneyRow';
import { EXPENSE_ICONS } from './categoryIcons';

interface ExpenseRowProps {
  expense: Expense;
  /** Shown in place of its own, as when it is taken off income. */
  amount?: number;
}

export const ExpenseRow = memo(function ExpenseRow({ expense, amount }: ExpenseRowProps) {
  const { t } = useTranslation();
  const day = useFormats().date(expense.date);
  const category = t(`expenses.categories.${expense.category}`);
  return (
    <MoneyRow
      icon={EXPENSE_ICONS[expense.category]}
      tone="warning"
      title={expense.note || category}
      detail={expense.note ? `${category} · ${day}` : day}
      amount={amount ?? expense.amount}
      onPress={() => router.push(`/expense/${expense.id}`)}
    />
  );
});
