import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Tone } from '@/theme/palette';

import { FILL } from './tones';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'gold' }: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2.5 overflow-hidden rounded-full bg-line"
    >
      <View className={clsx('h-full rounded-full', FILL[tone])} style={{ width: `${percent}%` }} />
    </View>
  );
}
