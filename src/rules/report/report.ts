import { EXPENSE_CATEGORIES } from '@/constants/money';
import { SERVICE_CATEGORIES } from '@/constants/services';
import type { ExpenseCategory } from '@/types/expense';
import type { Payment, PaymentLine } from '@/types/ledger';
import type { ServiceCategory } from '@/types/preset';
import type { DayRange } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { rowsBetween } from '../salon/queries';
import { amountsBy, grandTotal, zeroFor } from './totals';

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

/** The part of a payment's income that some of its lines earned. */
export const shareOf = (counts: (line: PaymentLine) => boolean) => (payment: Payment) =>
  sumBy(payment.lines, (line) => (counts(line) ? line.income : 0));

export const expensesByCategory = (salon: Tables<'expenses'>, range: DayRange) =>
  amountsBy(EXPENSE_CATEGORIES, rowsBetween(salon, 'expenses', range), ({ category }) => category);

export function reportFor(salon: Tables<'payments' | 'expenses'>, range: DayRange): Report {
  const earned = incomeByCategory(salon, range);
  const spent = expensesByCategory(salon, range);
  const [income, expenses] = [grandTotal(earned), grandTotal(spent)];
  return {
    income,
    expenses,
    profit: income - expenses,
    incomeByCategory: earned,
    expensesByCategory: spent,
  };
}
