import type { DayRange } from '@/types/primitives';
import type { Tables } from '@/types/salon';

import { reportFor } from './report';
import { receivedByMethod } from './till';
import { grandTotal } from './totals';

export const HEADLINES = ['income', 'received', 'expenses', 'profit'] as const;
export type Headline = (typeof HEADLINES)[number];

export const headlinesFor = (
  salon: Tables<'payments' | 'expenses' | 'receipts'>,
  range: DayRange,
): Record<Headline, number> => ({
  ...reportFor(salon, range),
  received: grandTotal(receivedByMethod(salon, range)),
});

type FigureChange = { percent: number } | { amount: number };

/** None against zero. Against a loss it is an amount, as a percentage would have the wrong sign. */
export function changeBetween(previous: number, current: number): FigureChange | undefined {
  if (previous === 0) return undefined;
  const amount = current - previous;
  return previous < 0 ? { amount } : { percent: (amount / previous) * 100 };
}
