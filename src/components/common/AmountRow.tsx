import { clsx } from 'clsx';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import type { Tone } from '@/theme/palette';

import { Text } from './Text';
import { WASH } from './tones';

interface AmountRowProps {
  label: string;
  amount: number;
  /** Makes it a tinted total. */
  tone?: Tone;
}

export function AmountRow({ label, amount, tone }: AmountRowProps) {
  const { money } = useFormats();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${money(amount)}`}
      className={clsx(
        'flex-row flex-wrap items-center justify-between gap-x-3',
        tone && ['rounded-button border px-3 py-2.5', WASH[tone]],
      )}
    >
      <Text size="label" bold={!!tone} color={tone ?? 'muted'} className="shrink">
        {label}
      </Text>
      <Text bold size={tone ? 'heading' : 'label'} color={tone ?? 'main'} className="ml-auto">
        {money(amount)}
      </Text>
    </View>
  );
}
