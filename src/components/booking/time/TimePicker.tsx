import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEFAULT_DURATION_MIN, EARLIEST_OPENING } from '@/constants/limits';
import { useStableCallback } from '@/hooks/booking/useStableCallback';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { freeSlotsOn } from '@/rules/booking/availability';
import type { Booking } from '@/types/booking';
import type { Day, LocalTime } from '@/types/primitives';
import { dayOf } from '@/utils/days';
import { clockTimeOf, localTimeOf, minuteOf } from '@/utils/minutes';

import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { DateTimeTrigger } from '../../form/DateTimeTrigger';
import { inputBox } from '../../form/Input';
import { DayStrip } from './DayStrip';
import { SlotGrid } from './SlotGrid';

export interface TimeChoice {
  start: LocalTime | undefined;
  /** 0 until a service is selected. */
  durationMin: number;
  /** Excluded from overlap checks. */
  bookingId: string;
  /** The stored booking. Absent for a new one. */
  booking?: Booking;
  onChange: (start: LocalTime) => void;
}

interface PickerButtonProps {
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
}

function PickerButton(props: PickerButtonProps) {
  const { t } = useTranslation();
  const isDate = props.mode === 'date';
  const label = t(isDate ? 'booking.form.otherDate' : 'booking.form.otherTime');
  return (
    <View className="flex-1">
      <DateTimeTrigger label={label} {...props}>
        <View className={inputBox()}>
          <Icon name={isDate ? 'calendar-search' : 'clock-edit-outline'} color="gold" />
          <Text size="label" className="flex-1">
            {label}
          </Text>
        </View>
      </DateTimeTrigger>
    </View>
  );
}

/** Slots only suggest: any day and any minute can be entered. Changing the day keeps the time. */
export const TimePicker = memo(function TimePicker(props: TimeChoice & { firstDay?: Day }) {
  const { start, bookingId, firstDay, onChange } = props;
  const { t } = useTranslation();
  const { duration } = useFormats();
  const today = useToday();
  const [browsedDay, setBrowsedDay] = useState(firstDay ?? today);
  const day = start ? dayOf(start) : browsedDay;
  const durationMin = props.durationMin || DEFAULT_DURATION_MIN;
  const starts = useSalon((salon) => freeSlotsOn(salon, day, durationMin, bookingId));
  const selectDay = useStableCallback((selectedDay: Day) =>
    start ? onChange(localTimeOf(selectedDay, minuteOf(start))) : setBrowsedDay(selectedDay),
  );

  return (
    <View className="gap-3">
      <DayStrip value={day} disablesClosed onChange={selectDay} />
      <View className="flex-row gap-2">
        <PickerButton mode="date" value={day} onChange={selectDay} />
        <PickerButton
          mode="time"
          value={clockTimeOf(start ? minuteOf(start) : (starts[0] ?? EARLIEST_OPENING))}
          onChange={(time) => onChange(localTimeOf(day, minuteOf(time)))}
        />
      </View>
      {starts.length > 0 ? (
        <SlotGrid
          day={day}
          startMinutes={starts}
          durationMin={durationMin}
          value={start}
          onChange={onChange}
        />
      ) : (
        <Text color="muted" className="py-3 text-center">
          {t('booking.form.noSlots', { duration: duration(durationMin) })}
        </Text>
      )}
    </View>
  );
});
