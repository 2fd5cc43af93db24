import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useAppearance } from '@/hooks/useAppearance';

/** A bottle of top coat, catching the light. */
export function Logo({ size }: { size: number }) {
  const { navy, goldFill, white } = useAppearance().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={navy} />
        <Path d="M45.5 17h9a2 2 0 0 1 2 1.9L58 42H42l1.5-23.1a2 2 0 0 1 2-1.9z" fill={white} />
        <Rect x={43} y={44} width={14} height={4} rx={1} fill={goldFill} />
        <Path
          d="M41 50h18c6 0 10 5 10 12 0 6-1 11-3 16-1 2-3 4-6 4H40c-3 0-5-2-6-4-2-5-3-10-3-16 0-7 4-12 10-12z"
          fill={goldFill}
        />
        <Path
          d="M40 57c-3 3-3 9-1 15"
          stroke={white}
          strokeWidth={3}
          strokeLinecap="round"
          fill="none"
        />
        <Path d="M73 26q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8z" fill={goldFill} />
      </Svg>
    </View>
  );
}
