import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
  tone?: 'gold' | 'earnings';
}

const THUMBS = {
  gold: { surface: 'bg-gold-fill', text: 'onGold' },
  earnings: { surface: 'bg-earnings', text: 'card' },
} as const;

export function Segments<Value extends string | number>(props: SegmentsProps<Value>) {
  const thumb = THUMBS[props.tone ?? 'gold'];
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      className="flex-row rounded-card border border-line bg-deep px-0.5"
    >
      {props.options.map(({ value, label, icon }) => {
        const selected = value === props.value;
        const color = selected ? thumb.text : 'muted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={selected}
            className="min-h-11 flex-1 px-0.5 py-1"
            onPress={() => props.onChange(value)}
          >
            <View
              // Android creates a flattened view from its changed props only, without the radius.
              collapsable={false}
              className={clsx(
                'grow flex-row items-center justify-center gap-1 rounded-button px-1.5',
                selected && thumb.surface,
              )}
            >
              {icon && <Icon name={icon} size={16} color={color} />}
              <Text
                bold={selected}
                size="label"
                color={color}
                className="shrink text-center"
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
