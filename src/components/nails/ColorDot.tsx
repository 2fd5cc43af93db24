import { View } from 'react-native';

import { Icon } from '../common/Icon';

/** With no colour it is struck through. */
export function ColorDot({ color, size }: { color?: string; size: number }) {
  return (
    <View
      className="items-center justify-center rounded-full border border-strong-line"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      {!color && <Icon name="slash-forward" size={size * 0.7} />}
    </View>
  );
}
