import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { WASH } from './tones';

interface IconWellProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconWell = memo(function IconWell({ icon, tone = 'gold', size = 36 }: IconWellProps) {
  return (
    <View
      className={clsx('items-center justify-center rounded-button', WASH[tone])}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
});
