import { View } from 'react-native';

import { WEEKDAYS } from '@/hooks/booking/useTimeOffForm';
import { useFormats } from '@/hooks/useFormats';
import { toggled } from '@/utils/toggled';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Tile } from '../common/Tile';

interface WeekdayPickerProps {
  /** Monday is 0. */
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const { shortWeekday } = useFormats();
  return (
    <View className="flex-row flex-wrap gap-[3px]">
      {WEEKDAYS.map((weekday) => {
        const selected = value.includes(weekday);
        return (
          <Tile
            key={weekday}
            role="checkbox"
            aria-label={shortWeekday(weekday)}
            selected={selected}
            className="min-w-11 grow items-center gap-0.5 py-1.5"
            onPress={() => onChange(toggled(value, weekday).sort())}
          >
            <Text size="caption">{shortWeekday(weekday)}</Text>
            <Icon
              name={selected ? 'check-circle' : 'circle-outline'}
              color={selected ? 'gold' : 'muted'}
              size={16}
            />
          </Tile>
        );
      })}
    </View>
  );
}
