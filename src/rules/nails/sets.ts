import { NAILS } from '@/constants/nails';
import type { Nail, NailSet, Polish } from '@/types/nailChart';
import type { Tables } from '@/types/salon';
import { newestFirst } from '@/utils/dated';

import { pageKeysOf } from '../salon/queries';

const RECENT_POLISHES = 12;
const MONTHS_SEARCHED = 3;

export const BARE_SET: NailSet = { shape: 'oval', length: 'medium', nails: NAILS.map(() => ({})) };

/** The same look again. Trouble belongs to the visit at which it was seen, so only today's stays. */
export const repeatOf = ({ shape, length, nails }: NailSet, today = BARE_SET.nails): NailSet => ({
  shape,
  length,
  nails: nails.map(({ color, code }, at) => ({ color, code, trouble: today[at]?.trouble })),
});

const fingerprintOf = ({ shape, length, nails }: NailSet) =>
  JSON.stringify([shape, length, nails.map(({ color, code, trouble }) => [color, code, trouble])]);

export const isSameSet = (a: NailSet, b: NailSet): boolean => fingerprintOf(a) === fingerprintOf(b);

export const polishKey = ({ color = '', code = '' }: Polish) => `${color} ${code.toLowerCase()}`;

/** Each polish once, in the order met. */
export function polishesOn(nails: readonly Nail[]): Polish[] {
  const found = new Map<string, Polish>();
  for (const { color, code } of nails) {
    const key = polishKey({ color, code });
    if ((color || code) && !found.has(key)) found.set(key, { color, code });
  }
  return [...found.values()];
}

/** The products that she has used lately on anyone, the latest first. */
export function recentPolishes({ nailCharts }: Tables<'nailCharts'>): Polish[] {
  const charts = pageKeysOf(nailCharts)
    .slice(-MONTHS_SEARCHED)
    .reverse()
    .flatMap((month) => newestFirst(nailCharts[month] ?? []));
  let polishes: Polish[] = [];
  for (const { nails } of charts) {
    polishes = polishesOn([...polishes, ...nails.filter(({ code }) => code)]);
    if (polishes.length >= RECENT_POLISHES) break;
  }
  return polishes.slice(0, RECENT_POLISHES);
}
