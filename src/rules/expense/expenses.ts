import type { Cost, Expense, ExpenseRepeat } from '@/types/expense';
import type { Day } from '@/types/primitives';
import { isRealDay } from '@/utils/days';

import { addRow, removeRow, updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';
import { costOf, isSoundCost } from './cost';
import { catchUp } from './repeats';
import { scheduleFrom, startsTooEarly } from './schedule';

interface ExpenseInput extends Cost {
  /** Absent for a new expense. */
  id?: string;
  date: Day;
  /** Starts a repeat from this expense, unless it is part of one already. */
  every?: ExpenseRepeat['every'];
}

interface ExpenseRefusal {
  code: 'missing' | 'invalid' | 'startsTooEarly';
}

export const saveExpense: Rule<ExpenseInput, Expense, ExpenseRefusal> = (salon, input, context) => {
  const { id, date } = input;
  const existing = findRow(salon, 'expenses', id);
  if (id && !existing) return refuse({ code: 'missing' });
  if (!isSoundCost(input) || !isRealDay(date)) return refuse({ code: 'invalid' });

  const every = findRow(salon, 'expenseRepeats', existing?.repeatId) ? undefined : input.every;
  if (every && startsTooEarly(date, context.today)) return refuse({ code: 'startsTooEarly' });

  const cost = costOf(input);
  const repeat = every && {
    ...cost,
    ...scheduleFrom(input, every, context.today),
    id: context.newId(),
  };
  const expense: Expense = {
    ...existing,
    ...cost,
    ...(repeat && { repeatId: repeat.id }),
    id: id ?? context.newId(),
    date,
  };
  const changes = [
    existing ? updateRow('expenses', existing, expense) : addRow('expenses', expense),
    ...(repeat ? [addRow('expenseRepeats', repeat), ...catchUp(repeat, context)] : []),
  ];
  return accept('expenseSaved', changes, expense);
};

/** Gives the deleted expense, for `restoreExpense`. */
export const deleteExpense: Rule<string, Expense, { code: 'missing' }> = (salon, id) => {
  const expense = findRow(salon, 'expenses', id);
  if (!expense) return refuse({ code: 'missing' });
  return accept('expenseDeleted', [removeRow('expenses', expense)], expense);
};

export const restoreExpense: Rule<Expense> = (salon, expense) =>
  accept(
    'expenseRestored',
    findRow(salon, 'expenses', expense.id) ? [] : [addRow('expenses', expense)],
  );
