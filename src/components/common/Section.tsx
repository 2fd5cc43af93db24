import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  caption?: string;
  /** Beside the heading: a running total, a count or a small button. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, caption, trailing, children }: SectionProps) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text bold size="heading" role="heading">
            {title}
          </Text>
          {!!caption && (
            <Text size="caption" color="muted">
              {caption}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
