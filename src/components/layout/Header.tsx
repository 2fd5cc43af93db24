import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../common/Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Icon buttons, on the right. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, leading, actions }: HeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-line bg-header" style={{ paddingTop: top }}>
      <View className="min-h-16 flex-row items-center gap-2.5 px-4 py-1.5">
        {leading}
        <View className="flex-1">
          <Text
            role="heading"
            bold={!!leading}
            size={leading ? 'heading' : 'title'}
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text size="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions && <View className="flex-row gap-2">{actions}</View>}
      </View>
    </View>
  );
}
