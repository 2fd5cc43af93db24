import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { usePress } from '@/hooks/usePress';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress?: () => unknown;
  /** Never a function: NativeWind drops those on a phone. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped. It is a button unless given another role. */
export function Touchable({ onPress, className, ...rest }: TouchableProps) {
  const { press } = usePress(onPress);
  return (
    <Pressable
      role="button"
      className={clsx('active:opacity-70', rest.disabled && 'opacity-50', className)}
      onPress={press}
      {...rest}
    />
  );
}
