import { View } from 'react-native';

import { useSchedule } from '@/hooks/booking/useSchedule';
import { useFormats } from '@/hooks/useFormats';
import { hoursCovering } from '@/rules/booking/agenda';
import type { Day, LocalTime } from '@/types/primitives';

import { Text } from '../../common/Text';
import { daysFrom, frameOf, HOUR_GUTTER, MINUTE_HEIGHT, SMALL_TEXT } from './geometry';
import { WeekColumn } from './WeekColumn';

const HOUR = { height: 60 * MINUTE_HEIGHT };

interface WeekGridProps {
  monday: Day;
  durationMin: number;
  onBook: (start: LocalTime) => void;
}

export function WeekGrid({ monday, ...column }: WeekGridProps) {
  const { time } = useFormats();
  const days = daysFrom(monday);
  const hours = hoursCovering(useSchedule(), days);
  const marks = Array.from(
    { length: (hours.end - hours.start) / 60 },
    (_, hour) => hours.start + hour * 60,
  );
  return (
    <View className="flex-row pr-1" style={{ height: frameOf(hours, hours).height }}>
      <View aria-hidden className={HOUR_GUTTER}>
        {marks.map((minute) => (
          <Text key={minute} {...SMALL_TEXT} color="muted" className="pr-1 text-right" style={HOUR}>
            {/* An ordinary space lets AM or PM drop to a line of its own. */}
            {time(minute).replace(/\s/g, ' ')}
          </Text>
        ))}
      </View>
      <View className="flex-1 flex-row border-r border-line bg-card">
        <View className="absolute inset-0">
          {marks.map((minute) => (
            <View key={minute} className="border-b border-line" style={HOUR} />
          ))}
        </View>
        {days.map((day, weekday) => (
          <WeekColumn key={weekday} day={day} hours={hours} {...column} />
        ))}
      </View>
    </View>
  );
}
