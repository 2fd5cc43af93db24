import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { GUTTER } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  gold: { on: 'border-gold-fill bg-gold-fill', off: 'border-gold-line bg-card', text: 'onGold' },
  earnings: {
    on: 'border-earnings bg-earnings',
    off: 'border-earnings-line bg-card',
    text: 'card',
  },
  danger: {
    on: 'border-danger-line bg-danger-wash',
    off: 'border-danger-line bg-card',
    text: 'danger',
  },
} as const;

interface ChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** `radio` for one of several, `checkbox` for a filter, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  tone?: keyof typeof LOOKS;
  'aria-label'?: string;
  onPress: () => unknown;
}

export function Chip(props: ChipProps) {
  const { label, icon, selected = false, role = 'radio', tone = 'gold', ...rest } = props;
  const look = LOOKS[tone];
  const color = selected ? look.text : 'main';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      className="min-h-11 min-w-11 max-w-full justify-center"
      {...rest}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1 rounded-full border-1.5 px-3 py-2',
          selected ? look.on : look.off,
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text bold={selected} size="caption" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of a parent padded by the gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ChipWrap({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
