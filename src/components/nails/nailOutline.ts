import type { NailLength, NailShape } from '@/types/nailChart';

// A nail points up and is 20 wide. Its finger ends at the origin, and its cuticle is at y = 27.
const OVERHANGS: Record<NailLength, number> = { short: 1, medium: 8, long: 16, extraLong: 25 };

interface Tip {
  /** Added to the length, since a tapered shape needs room to taper. */
  reach: number;
  /** How far below the free edge the side starts to curve in. */
  taper: number;
  /** The curve's last control point: out from the centre, and down from the free edge. */
  pull: [number, number];
  /** Half of the flat part of the free edge. */
  flat: number;
}

const TIPS: Record<NailShape, Tip> = {
  square: { reach: 1, taper: 2, pull: [9.4, 0], flat: 8.4 },
  squoval: { reach: 1, taper: 8, pull: [9, 0], flat: 3.5 },
  round: { reach: 0, taper: 11, pull: [6.4, 0], flat: 0 },
  oval: { reach: 2, taper: 20, pull: [7.2, 0], flat: 0 },
  almond: { reach: 5, taper: 30, pull: [4.2, 0], flat: 0 },
  coffin: { reach: 3, taper: 40, pull: [6.6, 5], flat: 5.2 },
  stiletto: { reach: 8, taper: 46, pull: [3.6, 8], flat: 0.4 },
};

const LOWEST_SHOULDER = 13;

export const freeEdgeOf = (shape: NailShape, length: NailLength): number =>
  -OVERHANGS[length] - TIPS[shape].reach;

export function nailOutline(shape: NailShape, length: NailLength): string {
  const { taper, pull, flat } = TIPS[shape];
  const edge = freeEdgeOf(shape, length);
  const shoulder = Math.min(edge + taper, LOWEST_SHOULDER);
  const waist = (shoulder + edge) / 2;
  const [pullX, pullY] = [pull[0], edge + pull[1]];
  return [
    'M-10 15C-10 23-5.5 27 0 27S10 23 10 15',
    `V${shoulder}C10 ${waist} ${pullX} ${pullY} ${flat} ${edge}`,
    `H${-flat}C${-pullX} ${pullY} -10 ${waist} -10 ${shoulder}Z`,
  ].join('');
}

/** The sliver of light on a top coat. */
export function glossOutline(shape: NailShape, length: NailLength): string {
  const top = freeEdgeOf(shape, length) * 0.5 + 5;
  return `M-5 21C-8 16-7 ${top + 6}-3.6 ${top}C-4.4 ${top + 6}-4.8 15-5 21Z`;
}
