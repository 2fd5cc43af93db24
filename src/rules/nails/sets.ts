import { NAILS } from '@/constants/nails';
import type { Nail, NailSet, Polish } from '@/types/nailChart';
import type { Tables } from '@/types/salon';

import { newestFirst } from '../portfolio/queries';
import { pageKeysOf } from '../salon/queries';

const RECENT_POLISHES = 12;
const MONTHS_SEARCHED = 3;

export const BARE_SET: NailSet = { shape: 'oval', length: 'medium', nails: NAILS.map(() => ({})) };

/** The same look on sound nails: trouble belongs to the visit at which it was seen. */
export const repeatOf = ({ shape, length, nails }: NailSet): NailSet => ({
  shape,
  length,
  nails: nails.map(({ color, code }) => ({ color, code })),
});

export const changeNails = (nails: readonly Nail[], positions: readonly number[], patch: Nail) =>
  nails.map((nail, position) => (positions.includes(position) ? { ...nail, ...patch } : nail));

/** What all of these nails have in common. */
export function sharedBy(nails: readonly Nail[]): Nail {
  const shared = <Field extends keyof Nail>(field: Field) =>
    nails.every((nail) => nail[field] === nails[0]?.[field]) ? nails[0]?.[field] : undefined;
  return { color: shared('color'), code: shared('code'), trouble: shared('trouble') };
}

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
