import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useNow } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { hasElapsed } from '@/rules/booking/availability';
import type { Day, LocalTime } from '@/types/primitives';
import { localTimeOf } from '@/utils/minutes';

import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';

const LOOKS = {
  free: { chip: 'border-line bg-card', stripe: 'bg-success-fill', text: 'main', icon: undefined },
  chosen: {
    chip: 'border-gold-fill bg-gold-wash',
    stripe: 'bg-gold-fill',
    text: 'gold',
    icon: 'check-circle',
  },
  elapsed: { chip: 'border-line bg-deep', stripe: 'bg-line', text: 'muted', icon: 'history' },
} as const;

const columnFor = (fontScale: number) =>
  fontScale > 1.4 ? 'w-1/2' : fontScale > 1.05 ? 'w-1/3' : 'w-1/4';

interface SlotGridProps {
  day: Day;
  starts: readonly number[];
  durationMin: number;
  /** On the calendar a slot opens the form; in the form it is a choice. */
  role: 'button' | 'radio';
  chosen?: LocalTime;
  onPress: (start: LocalTime) => unknown;
}

export function SlotGrid({ day, starts, durationMin, role, chosen, onPress }: SlotGridProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const column = columnFor(useWindowDimensions().fontScale);
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {starts.map((minute) => {
        const [start, time] = [localTimeOf(day, minute), formats.time(minute)];
        const isElapsed = hasElapsed(day, minute, now);
        const look = LOOKS[start === chosen ? 'chosen' : isElapsed ? 'elapsed' : 'free'];
        return (
          <View key={minute} className={clsx('p-[3px]', column)}>
            <Touchable
              role={role}
              aria-checked={role === 'radio' ? start === chosen : undefined}
              aria-label={isElapsed ? t('calendar.elapsed', { time }) : time}
              className={clsx('grow overflow-hidden rounded-row border pb-1.5', look.chip)}
              onPress={() => onPress(start)}
            >
              <View className={clsx('mb-1 h-[3px]', look.stripe)} />
              <Text bold size="label" color={look.text} className="text-center">
                {time}
              </Text>
              <View className="flex-row items-center justify-center gap-0.5">
                {look.icon && <Icon name={look.icon} size={12} color={look.text} />}
                <Text size="caption" color="muted">
                  {formats.time(minute + durationMin)}
                </Text>
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
