import { View } from 'react-native';

import type { Tone } from '@/theme/palette';

import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface ShareRowProps {
  label: string;
  value: string;
  detail?: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  onPress?: () => unknown;
}

/** A figure over a bar that shows its size beside the others. */
export function ShareRow(props: ShareRowProps) {
  const { label, value, detail, fraction, tone = 'earnings', onPress } = props;
  const Body = onPress ? Touchable : View;
  return (
    <Body className="min-h-11 justify-center gap-1.5 py-1.5" onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text size="label" className="shrink">
          {label}
        </Text>
        <Text bold color={tone} className="ml-auto">
          {value}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} fraction={fraction} tone={tone} />
      </View>
      {!!detail && (
        <Text size="caption" color="muted">
          {detail}
        </Text>
      )}
    </Body>
  );
}
