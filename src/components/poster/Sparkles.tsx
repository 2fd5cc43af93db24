import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePoster } from './posterContext';
import { placed } from './posterUnits';

const PAIR =
  'M11 8q1.4 9.6 11 11-9.6 1.4-11 11-1.4-9.6-11-11 9.6-1.4 11-11zM24 0q.8 5.2 6 6-5.2.8-6 6-.8-5.2-6-6 5.2-.8 6-6z';

export function Sparkles({ left, top, size }: { left: number; top: number; size: number }) {
  return (
    <View style={placed(left, top, size, size)}>
      <Svg width="100%" height="100%" viewBox="0 0 30 30">
        <Path d={PAIR} fill={usePoster().palette.accent} />
      </Svg>
    </View>
  );
}
