import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { WASH } from './tones';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** Has a screen reader announce it as it appears. */
  isAlert?: boolean;
  /** Buttons, under the text. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, isAlert, children }: BannerProps) {
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={clsx('gap-2 rounded-row border p-3', WASH[tone])}
    >
      <View className="flex-row gap-2.5">
        <Icon name={icon} color={tone} />
        <View className="flex-1">
          {!!title && (
            <Text bold size="label" color={tone}>
              {title}
            </Text>
          )}
          <Text size="label" color={title ? 'main' : tone}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
