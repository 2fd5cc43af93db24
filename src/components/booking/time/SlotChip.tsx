import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';

import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';

/** Classes for the parent of the chips. Its negative margin cancels their outer margins. */
export const SLOT_GRID = '-m-[1%] flex-row flex-wrap';

/** Classes for a full-width row between the chips of a `SLOT_GRID`. */
export const SLOT_GRID_ROW = 'w-full p-[1%]';

const STATE_STYLES = {
  free: { surface: 'border-line bg-card', stripe: 'bg-success-fill', color: 'main' },
  selected: { surface: 'border-gold-fill bg-gold-wash', stripe: 'bg-gold-fill', color: 'gold' },
  elapsed: { surface: 'border-line bg-deep', stripe: 'bg-deep', color: 'muted' },
} as const;

/** Each width is 0.1% short of an exact fit, so that rounding never wraps the last column. */
function getWidthClass(fontScale: number): string {
  if (fontScale > 1.4) return 'w-[47.9%]';
  return fontScale > 1.05 ? 'w-[31.2%]' : 'w-[22.9%]';
}

interface SlotChipProps {
  startMinute: number;
  durationMin: number;
  state: keyof typeof STATE_STYLES;
  /** `button` in the calendar, where a slot opens the form; `radio` in the time picker. */
  role: 'button' | 'radio';
  fontScale: number;
  onPress: (startMinute: number) => void;
}

/** Takes no date, so a chip that is free on both days does not render when the day changes. */
export const SlotChip = memo(function SlotChip(props: SlotChipProps) {
  const { startMinute, durationMin, state, role, fontScale, onPress } = props;
  const { t } = useTranslation();
  const { time, timeRange } = useFormats();
  const { surface, stripe, color } = STATE_STYLES[state];
  const endMinute = startMinute + durationMin;
  const range = timeRange(startMinute, endMinute);
  const endTime = (
    <Text size="caption" color="muted">
      {time(endMinute)}
    </Text>
  );
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? state === 'selected' : undefined}
      aria-label={state === 'elapsed' ? t('calendar.elapsed', { time: range }) : range}
      className={clsx(
        'm-[1%] items-center overflow-hidden rounded-row border pb-1.5',
        getWidthClass(fontScale),
        surface,
      )}
      onPress={() => onPress(startMinute)}
    >
      <View className={clsx('mb-1 h-[3px] self-stretch', stripe)} />
      <Text bold size="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {time(startMinute)}
      </Text>
      {state === 'selected' ? (
        <View className="flex-row items-center gap-0.5">
          <Icon name="check-circle" size={12} color={color} />
          {endTime}
        </View>
      ) : (
        endTime
      )}
    </Touchable>
  );
});
