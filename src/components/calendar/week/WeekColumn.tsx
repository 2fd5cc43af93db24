import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { blocksOn, getFreeRanges } from '@/rules/booking/agenda';
import { hasElapsed, type Schedule, workingSpansOn } from '@/rules/booking/availability';
import { spanOf } from '@/rules/booking/diary';
import { timeOffOn, timeOffSpan } from '@/rules/booking/timeOff';
import { openSpanOn } from '@/rules/hours';
import { overlaps, type Span, spansLeft } from '@/rules/slots';
import type { Day, LocalTime } from '@/types/primitives';
import { dayOf } from '@/utils/days';
import { localTimeOf, minuteOf } from '@/utils/minutes';

import { Icon } from '../../common/Icon';
import { BookingBlock } from './BookingBlock';
import { FreeArea } from './FreeArea';
import { frameOf, MINUTE_HEIGHT } from './geometry';

interface UnavailableAreaProps {
  top: number;
  height: number;
  isTimeOff: boolean;
}

const UnavailableArea = memo(function UnavailableArea(props: UnavailableAreaProps) {
  const { isTimeOff, ...frame } = props;
  return (
    <View
      className="absolute inset-x-0 items-center overflow-hidden border-b border-line bg-deep pt-1.5"
      style={frame}
    >
      <Icon name={isTimeOff ? 'coffee-outline' : 'lock-outline'} size={16} />
    </View>
  );
});

function NowLine({ hours, minute }: { hours: Span; minute: number }) {
  if (minute < hours.start || minute > hours.end) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-0 h-0.5 justify-center bg-danger-fill"
      style={{ top: (minute - hours.start) * MINUTE_HEIGHT }}
    >
      <View className="-ml-1 h-2 w-2 rounded-full bg-danger-fill" />
    </View>
  );
}

interface WeekColumnProps {
  schedule: Schedule;
  now: LocalTime;
  day: Day;
  hours: Span;
  durationMin: number;
  onBook: (start: LocalTime) => void;
}

/** Children are keyed by index, so changing week updates their views instead of remounting them. */
export function WeekColumn({ schedule, now, day, hours, durationMin, onBook }: WeekColumnProps) {
  const { t } = useTranslation();
  const { weekdayDate, timeRange } = useFormats();
  const today = dayOf(now);
  const isOpen = !!openSpanOn(schedule.settings.hours, day);
  const timeOffSpans = isOpen ? timeOffOn(schedule, day).map(timeOffSpan) : [];
  return (
    <View className="flex-1 border-l border-line">
      {spansLeft(hours, workingSpansOn(schedule, day)).map((span, index) => (
        <UnavailableArea
          key={index}
          {...frameOf(span, hours)}
          isTimeOff={timeOffSpans.some((other) => overlaps(other, span))}
        />
      ))}
      {getFreeRanges(schedule, day, durationMin).map(({ span, startMinutes }, index) => (
        <FreeArea
          key={index}
          label={t('calendar.bookAt', {
            time: `${weekdayDate(day)} ${timeRange(span.start, span.end)}`,
          })}
          span={span}
          hours={hours}
          startMinutes={startMinutes}
          hasUpcomingSlot={startMinutes.some((minute) => !hasElapsed(day, minute, now))}
          onBook={(minute) => onBook(localTimeOf(day, minute))}
        />
      ))}
      {blocksOn(schedule, day).map((booking, index) => (
        <BookingBlock
          key={index}
          {...frameOf(spanOf(booking), hours)}
          booking={booking}
          today={today}
        />
      ))}
      {day === today && <NowLine hours={hours} minute={minuteOf(now)} />}
    </View>
  );
}
