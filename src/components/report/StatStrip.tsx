import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Joins `StatCell`s into one card. The 1-point gaps show the background as dividers. */
export function StatStrip({ children }: { children: ReactNode }) {
  return (
    <View
      className={clsx(
        'gap-[1px] overflow-hidden rounded-row border border-line bg-line',
        !useIsLargeText() && 'flex-row',
      )}
    >
      {children}
    </View>
  );
}

interface StatCellProps {
  label: string;
  onPress: () => unknown;
  children: ReactNode;
}

export function StatCell({ label, onPress, children }: StatCellProps) {
  return (
    <Touchable className="shrink grow items-center gap-1 bg-card px-2 py-2.5" onPress={onPress}>
      <Text size="caption" color="muted" className="grow text-center">
        {label}
      </Text>
      {children}
    </Touchable>
  );
}
