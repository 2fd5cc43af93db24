import { View } from 'react-native';

import { IconButton } from '../../common/IconButton';
import { Text } from '../../common/Text';

interface CountStepperProps {
  /** The value in words. */
  label: string;
  lessLabel: string;
  moreLabel: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function CountStepper(props: CountStepperProps) {
  const { label, lessLabel, moreLabel, value, max, onChange } = props;
  return (
    <View className="flex-row items-center gap-2 rounded-card border border-line bg-inset p-1">
      <IconButton
        icon="minus"
        tone="gold"
        label={lessLabel}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text bold aria-live="polite" className="flex-1 text-center">
        {label}
      </Text>
      <IconButton
        icon="plus"
        tone="gold"
        label={moreLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
