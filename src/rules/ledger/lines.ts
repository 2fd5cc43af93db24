import type { Payment } from '@/types/ledger';
import type { ServiceLine } from '@/types/preset';
import { sumBy } from '@/utils/sum';

import { largestOf } from './order';

/** A product, or with no name a fee or a bare amount. */
export const otherLine = (price: number, name = ''): ServiceLine => ({
  name,
  category: 'other',
  durationMin: 0,
  price,
});

/** Whole shares that add up to the amount, largest remainder first. No weights share equally. */
function apportion(amount: number, weights: readonly number[]): number[] {
  const total = sumBy(weights, (weight) => weight);
  const divisor = BigInt(total || weights.length);
  const parts = weights.map((weight, at) => {
    // Two nine-digit amounts multiply to more than a double holds exactly.
    const product = BigInt(amount) * BigInt(total ? weight : 1);
    return { at, share: Number(product / divisor), remainder: Number(product % divisor) };
  });
  const spare = amount - sumBy(parts, ({ share }) => share);
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder || a.at - b.at);
  for (const part of byRemainder.slice(0, spare)) part.share += 1;
  return parts.map(({ share }) => share);
}

/** Shares income, or a refund's negative income, among lines: by list price unless told otherwise. */
export function shareIncome(
  income: number,
  services: readonly ServiceLine[],
  weights = services.map(({ price }) => price),
): Pick<Payment, 'lines' | 'serviceCategory'> {
  const shares = apportion(Math.abs(income), weights);
  const lines = services.map((line, at) => {
    const share = shares[at] ?? 0;
    return { ...line, income: income < 0 ? negated(share) : share };
  });
  return { lines, serviceCategory: largestOf(lines, ({ price }) => price)?.category ?? 'other' };
}

/** Never −0, which would be shown with its sign. */
export const negated = (amount: number): number => 0 - amount;
