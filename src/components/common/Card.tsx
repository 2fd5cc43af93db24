import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme/tokens';

export function Card({ className, ...rest }: Omit<ViewProps, 'style'>) {
  return (
    <View
      className={clsx('rounded-card border border-line bg-card p-3.5', className)}
      style={shadows.card}
      {...rest}
    />
  );
}
