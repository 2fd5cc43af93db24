import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { FINGERS } from '@/constants/nails';
import { useAppearance } from '@/hooks/useAppearance';
import { HAND_COLORS } from '@/theme/nailColors';
import type { NailSet } from '@/types/nailChart';

import { BRACELET, FINGERTIPS, HAND_OUTLINE, HANDS_BOX, KNUCKLE_CREASES } from './handGeometry';
import { NailArt, TroubleMark } from './NailArt';
import { freeEdgeOf } from './nailOutline';

function Skin() {
  const id = useId();
  const { skin, fingertip, shade, line, jewellery } = HAND_COLORS;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient id={`${id}skin`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={fingertip} />
          <Stop offset={0.5} stopColor={skin} />
        </LinearGradient>
        <ClipPath id={`${id}hand`}>
          <Path d={HAND_OUTLINE} />
        </ClipPath>
      </Defs>
      {/* The lit hand lies a little aside from a darker one, which rounds every finger. */}
      <Path d={HAND_OUTLINE} fill={shade} />
      <G clipPath={`url(#${id}hand)`}>
        <Path d={HAND_OUTLINE} fill={`url(#${id}skin)`} transform="translate(2.6 0)" />
      </G>
      <Path d={HAND_OUTLINE} stroke={line} />
      <Path d={KNUCKLE_CREASES} stroke={line} strokeWidth={0.8} strokeOpacity={0.55} />
      <Path d={BRACELET} stroke={jewellery} strokeWidth={1.6} />
      <Circle cx={85} cy={272.5} r={3} fill={HAND_COLORS.lunula} stroke={jewellery} />
    </G>
  );
}

interface HandsDrawingProps {
  set: NailSet;
  /** Positions of the nails to ring. */
  selected?: readonly number[];
}

function Hand({ set, selected, firstNail }: HandsDrawingProps & { firstNail: number }) {
  const { colors } = useAppearance();
  const { shape, length, nails } = set;
  const fingers = FINGERTIPS.map((tip, finger) => ({
    ...tip,
    ...nails[firstNail + finger],
    place: `translate(${tip.x} ${tip.y}) rotate(${tip.angle})`,
    haloTop: freeEdgeOf(shape, length) * tip.scale - 7,
    isSelected: selected?.includes(firstNail + finger),
  }));
  return (
    <>
      {fingers
        .filter(({ isSelected }) => isSelected)
        .map(({ place, haloTop, scale }) => (
          <G key={place} transform={place}>
            <Rect
              x={-20 * scale}
              y={haloTop}
              width={40 * scale}
              height={36 * scale - haloTop}
              rx={20 * scale}
              fill={colors.goldLine}
              stroke={colors.gold}
              strokeWidth={1.2}
            />
          </G>
        ))}
      <Skin />
      {fingers.map(({ place, angle, scale, color, trouble }) => (
        <G key={place} transform={place}>
          <G transform={`scale(${scale})`}>
            <NailArt shape={shape} length={length} color={color} />
          </G>
          {trouble && <TroubleMark trouble={trouble} at={`translate(0 34) rotate(${-angle})`} />}
        </G>
      ))}
    </>
  );
}

/** Both hands from the back, as their owner sees them. As wide as its parent. */
export function HandsDrawing(props: HandsDrawingProps) {
  const { width, height } = HANDS_BOX;
  return (
    <View aria-hidden className="w-full" style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Hand {...props} firstNail={0} />
        <G transform={`translate(${width} 0) scale(-1 1)`}>
          <Hand {...props} firstNail={FINGERS.length} />
        </G>
      </Svg>
    </View>
  );
}
