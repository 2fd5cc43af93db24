import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSchedule } from '@/hooks/booking/useSchedule';
import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useNow } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { findPlacementConflict } from '@/rules/booking/book';
import { spanOf } from '@/rules/booking/diary';
import { nearestThatDay } from '@/rules/booking/nearest';
import { dayOf } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { WASH } from '../../common/tones';
import type { TimeChoice } from './TimePicker';

const PANEL = 'flex-row items-center gap-2.5 overflow-hidden rounded-panel border px-3 py-2';
// It sits in a footer, which must leave room for the form above it.
const CAPPED = { maxFontSizeMultiplier: 1.3 };

/** The selected time or, if it conflicts, the reason and the nearest free slot of that day. */
export function ChosenTime({ start, durationMin, bookingId, booking, onChange }: TimeChoice) {
  const { t } = useTranslation();
  const { time, duration } = useFormats();
  const text = useScheduleText();
  const schedule = useSchedule();
  const now = useNow();
  if (!start) return null;

  // With no service yet, only the first minute can be known to be taken.
  const placement = { id: bookingId, start, durationMin: durationMin || 1 };
  const conflict = findPlacementConflict(schedule, placement, booking);
  if (conflict) {
    const nearest = durationMin > 0 && nearestThatDay(schedule, placement, now);
    return (
      <View className={clsx(PANEL, WASH.danger)}>
        <Icon name="alert-circle" color="danger" />
        <Text {...CAPPED} role="alert" size="label" color="danger" className="flex-1">
          {text.refusal(conflict)}
        </Text>
        {!!nearest && (
          <Button
            compact
            variant="tinted"
            tone="success"
            className="max-w-[40%]"
            label={t('booking.form.useNearest', { time: time(minuteOf(nearest)) })}
            onPress={() => onChange(nearest)}
          />
        )}
      </View>
    );
  }

  return (
    <View className={clsx(PANEL, 'pt-2.5', WASH.gold)}>
      <View className="absolute inset-x-0 top-0 h-[3px] bg-gold-fill" />
      <View className="h-9.5 w-9.5 items-center justify-center rounded-button bg-gold-fill">
        <Icon name="clock-check-outline" color="onGold" />
      </View>
      <View className="flex-1">
        <Text {...CAPPED} size="caption" color="muted">
          {text.day(dayOf(start)) + (durationMin > 0 ? ` · ${duration(durationMin)}` : '')}
        </Text>
        <Text {...CAPPED} bold size="heading">
          {durationMin > 0 ? text.span(spanOf(placement)) : time(minuteOf(start))}
        </Text>
      </View>
    </View>
  );
}
