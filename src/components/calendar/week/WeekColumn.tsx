import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSchedule } from '@/hooks/booking/useSchedule';
import { useNow, useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { blocksOn } from '@/rules/booking/agenda';
import { freeSlotsOn, freeStretchesOn, workingSpansOn } from '@/rules/booking/availability';
import { timeOffOn, timeOffSpan } from '@/rules/booking/timeOff';
import { openSpanOn } from '@/rules/hours';
import { overlaps, type Span, spansLeft } from '@/rules/slots';
import type { Day, LocalTime } from '@/types/primitives';
import { localTimeOf, minuteOf } from '@/utils/minutes';

import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { BookingBlock } from './BookingBlock';
import { frameOf, MINUTE_HEIGHT } from './geometry';

interface WeekColumnProps {
  day: Day;
  hours: Span;
  durationMin: number;
  onBook: (start: LocalTime) => void;
}

/** A tap books the slot under her finger, or the start of a stretch that has none. */
function FreeArea(props: WeekColumnProps & { span: Span; slots: number[]; isPast: boolean }) {
  const { day, hours, span, slots, isPast, onBook } = props;
  const { t } = useTranslation();
  const { weekdayDate, timeRange } = useFormats();
  const touchedAt = useRef(span.start);
  const starts = slots.filter((start) => start >= span.start && start < span.end);
  const startTouched = () =>
    starts.findLast((start) => start <= touchedAt.current) ?? starts[0] ?? span.start;
  return (
    <Touchable
      aria-label={t('calendar.bookAt', {
        time: `${weekdayDate(day)} ${timeRange(span.start, span.end)}`,
      })}
      className="absolute inset-x-0"
      style={frameOf(span, hours)}
      onPressIn={({ nativeEvent }) => {
        touchedAt.current = span.start + nativeEvent.locationY / MINUTE_HEIGHT;
      }}
      onPress={() => onBook(localTimeOf(day, startTouched()))}
    >
      {starts.length > 0 && !isPast && (
        <View className="pointer-events-none items-center pt-2">
          <Icon name="plus" size={16} color="success" />
        </View>
      )}
    </Touchable>
  );
}

function NowLine({ hours }: { hours: Span }) {
  const minute = minuteOf(useNow());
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

export function WeekColumn(props: WeekColumnProps) {
  const { day, hours, durationMin } = props;
  const schedule = useSchedule();
  const today = useToday();
  const slots = freeSlotsOn(schedule, day, durationMin);
  const isOpen = !!openSpanOn(schedule.settings.hours, day);
  const breaks = isOpen ? timeOffOn(schedule, day).map(timeOffSpan) : [];
  return (
    <View className="flex-1 border-l border-line">
      {spansLeft(hours, workingSpansOn(schedule, day)).map((span) => (
        <View
          key={span.start}
          className="absolute inset-x-0 items-center overflow-hidden border-b border-line bg-deep"
          style={frameOf(span, hours)}
        >
          <View className="pt-1.5">
            <Icon
              name={breaks.some((off) => overlaps(off, span)) ? 'coffee-outline' : 'lock-outline'}
              size={16}
            />
          </View>
        </View>
      ))}
      {freeStretchesOn(schedule, day).map((span) => (
        <FreeArea key={span.start} {...props} span={span} slots={slots} isPast={day < today} />
      ))}
      {blocksOn(schedule, day).map((booking) => (
        <BookingBlock key={booking.id} booking={booking} hours={hours} today={today} />
      ))}
      {day === today && <NowLine hours={hours} />}
    </View>
  );
}
