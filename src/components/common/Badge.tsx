import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { WASH } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <View
      className={clsx('max-w-full flex-row items-center gap-1 rounded-row px-2 py-0.5', WASH[tone])}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text bold size="caption" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
});
