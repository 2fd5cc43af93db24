import { clsx } from 'clsx';
import { ActivityIndicator, View } from 'react-native';

import { useAppearance } from '@/hooks/useAppearance';
import { usePress } from '@/hooks/usePress';
import type { ColorName, Tone } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { WASH } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'tinted' | 'quiet' | 'destructive';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A screen has one `primary`. `tone` colours the `tinted` and `quiet` ones. */
  variant?: Variant;
  tone?: Tone;
  compact?: boolean;
}

function lookOf(variant: Variant, tone: Tone): { surface: string; color: ColorName } {
  if (variant === 'primary') return { surface: 'bg-gold-fill', color: 'onGold' };
  if (variant === 'destructive') return { surface: 'bg-danger-solid', color: 'white' };
  return { surface: variant === 'tinted' ? `border ${WASH[tone]}` : '', color: tone };
}

/** Shows a spinner and ignores further taps until the promise from `onPress` settles. */
export function Button(props: ButtonProps) {
  const { label, icon, variant = 'primary', tone = 'gold', compact, className, ...rest } = props;
  const { press, isBusy } = usePress(props.onPress);
  const { colors } = useAppearance();
  const { surface, color } = lookOf(variant, tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...rest}
      onPress={press}
      className={clsx(
        'flex-row items-center justify-center gap-1.5 rounded-button py-2',
        compact ? 'min-h-11 px-2.5' : 'min-h-12 px-4',
        surface,
        className,
      )}
    >
      {isBusy ? (
        <View aria-hidden>
          <ActivityIndicator color={colors[color]} />
        </View>
      ) : (
        icon && <Icon name={icon} color={color} size={compact ? 18 : 20} />
      )}
      <Text
        bold
        size={compact ? 'label' : 'heading'}
        color={color}
        className="shrink text-center"
        maxFontSizeMultiplier={compact ? 1.5 : 2}
      >
        {label}
      </Text>
    </Touchable>
  );
}
