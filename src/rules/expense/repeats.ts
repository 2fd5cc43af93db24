import type { Cost, ExpenseRepeat } from '@/types/expense';

import { addRow, type Change, removeRow, updateRow } from '../salon/changes';
import { allRows, findRow } from '../salon/queries';
import { accept, refuse, type Rule, type RuleContext } from '../salon/rule';
import { costOf, isSoundCost } from './cost';
import { daysDue } from './schedule';

export function catchUp(repeat: ExpenseRepeat, { today, newId }: RuleContext): Change[] {
  const days = daysDue(repeat, today);
  const enteredThrough = days.at(-1);
  if (!enteredThrough) return [];
  return [
    ...days.map((date) =>
      addRow('expenses', { ...costOf(repeat), id: newId(), date, repeatId: repeat.id }),
    ),
    updateRow('expenseRepeats', repeat, { enteredThrough }),
  ];
}

export const enterDueExpenses: Rule<undefined> = (salon, _, context) =>
  accept(
    'expensesFellDue',
    allRows(salon.expenseRepeats).flatMap((repeat) => catchUp(repeat, context)),
  );

/** Applies from the next due date; what is already entered stays as it was. */
export const changeRepeat: Rule<
  Cost & { id: string },
  undefined,
  { code: 'missing' | 'invalid' }
> = (salon, input) => {
  const repeat = findRow(salon, 'expenseRepeats', input.id);
  if (!repeat) return refuse({ code: 'missing' });
  if (!isSoundCost(input)) return refuse({ code: 'invalid' });
  return accept('expenseRepeatChanged', [updateRow('expenseRepeats', repeat, costOf(input))]);
};

/** Gives the stopped repeat, for `resumeRepeat`. */
export const stopRepeat: Rule<string, ExpenseRepeat, { code: 'missing' }> = (salon, id) => {
  const repeat = findRow(salon, 'expenseRepeats', id);
  if (!repeat) return refuse({ code: 'missing' });
  return accept('expenseRepeatStopped', [removeRow('expenseRepeats', repeat)], repeat);
};

export const resumeRepeat: Rule<ExpenseRepeat> = (salon, repeat) =>
  accept(
    'expenseRepeatResumed',
    findRow(salon, 'expenseRepeats', repeat.id) ? [] : [addRow('expenseRepeats', repeat)],
  );
