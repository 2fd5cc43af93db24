import { clsx } from 'clsx';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import type { Day } from '@/types/primitives';

import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { HOUR_GUTTER, SMALL_TEXT } from './geometry';

interface WeekHeaderProps {
  days: readonly Day[];
  onOpenDay: (day: Day) => void;
}

export function WeekHeader({ days, onOpenDay }: WeekHeaderProps) {
  const { longDate, shortWeekday } = useFormats();
  const today = useToday();
  return (
    <View className="flex-row border-b border-line bg-screen pr-1">
      <View className={HOUR_GUTTER} />
      {days.map((day, weekday) => (
        <Touchable
          key={weekday}
          accessibilityHint={longDate(day)}
          className="flex-1 items-center py-1"
          onPress={() => onOpenDay(day)}
        >
          <Text {...SMALL_TEXT} color={day === today ? 'gold' : 'muted'} numberOfLines={1}>
            {shortWeekday(weekday)}
          </Text>
          <View
            className={clsx(
              'h-7 w-7 items-center justify-center rounded-full',
              day === today ? 'bg-gold-fill' : 'bg-screen',
            )}
          >
            <Text {...SMALL_TEXT} bold size="body" color={day === today ? 'onGold' : 'main'}>
              {Number(day.slice(-2))}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
