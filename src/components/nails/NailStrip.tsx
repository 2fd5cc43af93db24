import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { NailSet } from '@/types/nailChart';

import { NailArt } from './NailArt';
import { freeEdgeOf } from './nailOutline';

const WIDTH = 220;
const CUTICLE = 27;

/** From the thumb outwards: distance from the middle, and size. */
const FINGER_SLOTS = [
  [17, 1],
  [39.5, 0.86],
  [61, 0.92],
  [82.5, 0.86],
  [102, 0.72],
] as const;

const PLACES = [-1, 1].flatMap((direction) =>
  FINGER_SLOTS.map(
    ([offset, scale]) =>
      `translate(${direction * offset} ${CUTICLE * (1 - scale)}) scale(${scale})`,
  ),
);

/** The ten nails in a row, like press-ons in their box. */
export function NailStrip({ set: { shape, length, nails } }: { set: NailSet }) {
  const top = freeEdgeOf(shape, length) - 1;
  const height = CUTICLE + 1 - top;
  return (
    <View aria-hidden className="w-full max-w-44" style={{ aspectRatio: WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${top} ${WIDTH} ${height}`}>
        {PLACES.map((place, position) => (
          <G key={place} transform={place}>
            <NailArt isLoose shape={shape} length={length} color={nails[position]?.color} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
