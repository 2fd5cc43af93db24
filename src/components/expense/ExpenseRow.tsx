import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import type { Expense } from '@/types/expense';

import { MoneyRow } from '../report/MoneyRow';
import { EXPENSE_ICONS } from './categoryIcons';

interface ExpenseRowProps {
  expense: Expense;
  /** Overrides `expense.amount`, as in the profit list, where it is negative. */
  amount?: number;
  showsDate?: boolean;
}

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  amount,
  showsDate,
}: ExpenseRowProps) {
  const { t } = useTranslation();
  const { shortDate } = useFormats();
  const category = t(`expenses.categories.${expense.category}`);
  const details = [expense.note && category, showsDate && shortDate(expense.date)];
  return (
    <MoneyRow
      icon={EXPENSE_ICONS[expense.category]}
      tone="warning"
      title={expense.note || category}
      detail={details.filter(Boolean).join(' · ')}
      amount={amount ?? expense.amount}
      onPress={() => router.push(`/expense/${expense.id}`)}
    />
  );
});
