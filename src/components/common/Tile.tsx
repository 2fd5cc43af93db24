import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TileProps extends TouchableProps {
  selected: boolean;
  role?: 'radio' | 'checkbox';
}

/** A surface that she can choose; the caller lays out and pads what is on it. */
export function Tile({ selected, role = 'radio', className, ...rest }: TileProps) {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      className={clsx(
        'min-h-11 rounded-row border-1.5',
        selected ? 'border-gold-fill bg-gold-wash' : 'border-line bg-inset',
        className,
      )}
      {...rest}
    />
  );
}

interface OptionTileProps extends Omit<TileProps, 'children' | 'className'> {
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

/** A full-width tile whose circle becomes a tick. */
export function OptionTile({ title, detail, trailing, ...tile }: OptionTileProps) {
  return (
    <Tile className="flex-row items-center gap-2.5 px-3.5 py-2.5" {...tile}>
      <Icon
        name={tile.selected ? 'check-circle' : 'circle-outline'}
        color={tile.selected ? 'gold' : 'muted'}
        size={22}
      />
      <View className="flex-1">
        <Text bold={tile.selected}>{title}</Text>
        {!!detail && (
          <Text size="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Tile>
  );
}
