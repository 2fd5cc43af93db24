import { EXPENSE_CATEGORIES } from '@/constants/money';
import { SERVICE_CATEGORIES } from '@/constants/services';
import type { ExpenseCategory } from '@/types/expense';
import type { Payment } from '@/types/ledger';
import type { ServiceCategory } from '@/types/preset';
import type { DayRange } from '@/types/primitives';
import type { Tables } from '@/types/salon';

import { rowsBetween } from '../salon/queries';
import { amountsBy, totalOf, zeroFor } from './totals';

export interface Report {
  income: number;
  expenses: number;
  profit: number;
  incomeByCategory: Record<ServiceCategory, number>;
  expensesByCategory: Record<ExpenseCategory, number>;
}

/** Sales, fees and refunds. An undone checkout counts nowhere. */
export const countedPayments = (salon: Tables<'payments'>, range: DayRange): Payment[] =>
  rowsBetween(salon, 'payments', range).filter(({ voidedAt }) => voidedAt === undefined);

export function incomeByCategory(salon: Tables<'payments'>, range: DayRange) {
  const totals = zeroFor(SERVICE_CATEGORIES);
  for (const { lines } of countedPayments(salon, range)) {
    for (const { category, income } of lines) totals[category] += income;
  }
  return totals;
}

export const expensesByCategory = (salon: Tables<'expenses'>, range: DayRange) =>
  amountsBy(EXPENSE_CATEGORIES, rowsBetween(salon, 'expenses', range), ({ category }) => category);

export function reportFor(salon: Tables<'payments' | 'expenses'>, range: DayRange): Report {
  const earned = incomeByCategory(salon, range);
  const spent = expensesByCategory(salon, range);
  const [income, expenses] = [totalOf(earned), totalOf(spent)];
  return {
    income,
    expenses,
    profit: income - expenses,
    incomeByCategory: earned,
    expensesByCategory: spent,
  };
}
