import { Circle, G, Path } from 'react-native-svg';

import { useAppearance } from '@/hooks/useAppearance';
import { HAND_COLORS } from '@/theme/nailColors';
import type { NailLength, NailShape, NailTrouble } from '@/types/nailChart';

import { glossOutline, nailOutline } from './nailOutline';

const LUNULA = 'M-6.4 24.8Q0 16 6.4 24.8Q0 28.6-6.4 24.8Z';

interface NailArtProps {
  shape: NailShape;
  length: NailLength;
  /** Absent for a bare nail. */
  color?: string;
  /** Off the hand, a dark polish needs an edge that shows on a dark card. */
  isLoose?: boolean;
}

/** One nail inside an `Svg`, in the coordinates of `nailOutline`. */
export function NailArt({ shape, length, color, isLoose }: NailArtProps) {
  const { white, neutralFill } = useAppearance().colors;
  return (
    <>
      <Path
        d={nailOutline(shape, length)}
        fill={color ?? HAND_COLORS.bareNail}
        stroke={isLoose ? neutralFill : HAND_COLORS.nailEdge}
        strokeWidth={0.9}
        strokeLinejoin="round"
      />
      {!color && <Path d={LUNULA} fill={HAND_COLORS.lunula} />}
      <Path d={glossOutline(shape, length)} fill={white} fillOpacity={0.65} />
    </>
  );
}

const MARKS = {
  lifting: { fill: 'warningFill', ink: 'onGold', glyph: 'M0 4V-4M-3.4-.8 0-4.2 3.4-.8' },
  broken: { fill: 'dangerSolid', ink: 'white', glyph: 'M1.6-4.6-2.4 0H2.4L-1.6 4.6' },
  repaired: { fill: 'successSolid', ink: 'white', glyph: 'M0-4V4M-4 0H4' },
} as const;

/** A disc of radius 9 whose sign tells the troubles apart as well as its colour does. */
export function TroubleMark({ trouble, at }: { trouble: NailTrouble; at?: string }) {
  const { colors } = useAppearance();
  const { fill, ink, glyph } = MARKS[trouble];
  return (
    <G transform={at}>
      <Circle r={8.3} fill={colors[fill]} stroke={colors.white} strokeWidth={1.4} />
      <Path
        d={glyph}
        fill="none"
        stroke={colors[ink]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
