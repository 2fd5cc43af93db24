import { z } from 'zod';

import { EXPENSE_CATEGORIES } from '../constants/money';
import { amountSchema, daySchema, idSchema } from './primitives';

const costSchema = z.object({
  category: z.enum(EXPENSE_CATEGORIES),
  amount: amountSchema,
  note: z.string(),
});
export type Cost = z.infer<typeof costSchema>;
export type ExpenseCategory = Cost['category'];

export const expenseSchema = costSchema.extend({
  id: idSchema,
  date: daySchema,
  /** Outlives a stopped repeat. */
  repeatId: idSchema.optional(),
});
export type Expense = z.infer<typeof expenseSchema>;

export const expenseRepeatSchema = costSchema.extend({
  id: idSchema,
  every: z.enum(['week', 'month']),
  firstDay: daySchema,
  /** Due dates up to this day have been entered, so deleting one never brings it back. */
  enteredThrough: daySchema,
});
export type ExpenseRepeat = z.infer<typeof expenseRepeatSchema>;
