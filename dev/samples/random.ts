import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = ReturnType<typeof createRandom>;

/** A deterministic source: the same `seed` gives the same sequence. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  const nextInt = (min: number, max: number) => uniformInt(generator, min, max);
  const nextDigits = (length: number, radix = 10) =>
    nextInt(0, radix ** length - 1)
      .toString(radix)
      .padStart(length, '0');
  return {
    nextInt,
    nextDigits,
    nextBoolean: (truePercent: number) => nextInt(1, 100) <= truePercent,
    pickItem: <Item>(items: readonly Item[]) => items[nextInt(0, items.length - 1)] as Item,
    /** UUID-shaped, so that a sample takes as much storage as real data. */
    nextId: () => [8, 4, 4, 4, 12].map((length) => nextDigits(length, 16)).join('-'),
  };
}
