import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAppearance } from '@/hooks/useAppearance';
import { MARK } from '@/theme/mark';

export function Logo({ size }: { size: number }) {
  const { colors } = useAppearance();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.navy} />
        {MARK.map(({ path, color }) => (
          <Path key={path} d={path} fill={colors[color]} />
        ))}
      </Svg>
    </View>
  );
}
