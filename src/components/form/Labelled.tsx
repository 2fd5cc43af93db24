import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../common/Text';

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: LabelledProps) {
  const note = error ?? hint;
  return (
    <View className="gap-1.5">
      <Text bold size="label">
        {label}
      </Text>
      {children}
      {!!note && (
        <Text size="caption" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
}
