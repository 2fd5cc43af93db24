import { MAX_AMOUNT, TEXT_LIMITS } from '@/constants/limits';
import type { Cost } from '@/types/expense';

export const isSoundCost = ({ amount, note }: Cost): boolean =>
  Number.isInteger(amount) && amount > 0 && amount <= MAX_AMOUNT && note.length <= TEXT_LIMITS.line;

/** What an expense and its repeat have in common. */
export const costOf = ({ category, amount, note }: Cost): Cost => ({ category, amount, note });
