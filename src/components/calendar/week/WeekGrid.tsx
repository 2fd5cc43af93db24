import { memo } from 'react';
import { View } from 'react-native';

import { useSchedule } from '@/hooks/booking/useSchedule';
import { useNow } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { hoursCovering } from '@/rules/booking/agenda';
import type { Span } from '@/rules/slots';
import type { Day, LocalTime } from '@/types/primitives';

import { Text } from '../../common/Text';
import { HOUR_GUTTER, MINUTE_HEIGHT, SMALL_TEXT } from './geometry';
import { WeekColumn } from './WeekColumn';

const HOUR_ROW_STYLE = { height: 60 * MINUTE_HEIGHT };

const HourRows = memo(function HourRows({ start, end }: Span) {
  const { time } = useFormats();
  const minutes = Array.from({ length: (end - start) / 60 }, (_, index) => start + index * 60);
  return (
    <View aria-hidden>
      {minutes.map((minute) => (
        <View key={minute} className="flex-row" style={HOUR_ROW_STYLE}>
          <Text {...SMALL_TEXT} color="muted" className={`${HOUR_GUTTER} pr-1 text-right`}>
            {/* A breaking space lets AM or PM wrap to its own line. */}
            {time(minute).replace(/\s/g, ' ')}
          </Text>
          <View className="flex-1 border-b border-r border-line bg-card" />
        </View>
      ))}
    </View>
  );
});

interface WeekGridProps {
  days: readonly Day[];
  durationMin: number;
  onBook: (start: LocalTime) => void;
}

export function WeekGrid({ days, durationMin, onBook }: WeekGridProps) {
  const schedule = useSchedule();
  const now = useNow();
  const hours = hoursCovering(schedule, days);
  const columnProps = { schedule, now, hours, durationMin, onBook };
  return (
    <View className="mr-1">
      <HourRows {...hours} />
      <View className="absolute inset-0 flex-row">
        <View className={HOUR_GUTTER} />
        {days.map((day, weekday) => (
          <WeekColumn key={weekday} day={day} {...columnProps} />
        ))}
      </View>
    </View>
  );
}
