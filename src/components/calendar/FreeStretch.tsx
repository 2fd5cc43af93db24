import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { canStillFill } from '@/rules/booking/agenda';
import type { Span } from '@/rules/slots';
import type { Day, LocalTime } from '@/types/primitives';
import { localTimeOf } from '@/utils/minutes';

import { SlotGrid } from '../booking/time/SlotGrid';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { GapSheet } from '../gap/GapSheet';

interface FreeStretchProps {
  day: Day;
  span: Span;
  /** The whole day's. */
  slots: readonly number[];
  durationMin: number;
  onBook: (start: LocalTime) => void;
}

export function FreeStretch({ day, span, slots, durationMin, onBook }: FreeStretchProps) {
  const { t } = useTranslation();
  const { time, timeRange, duration } = useFormats();
  const [isFilling, setIsFilling] = useState(false);
  const isAhead = canStillFill(day, span, useNow());
  const starts = slots.filter((start) => start >= span.start && start < span.end);
  return (
    <View className="gap-1">
      <View className="min-h-11 flex-row items-center gap-1">
        <View className="flex-1">
          <Text bold size="label" color={isAhead ? 'success' : 'muted'}>
            {t('calendar.freeFor', { duration: duration(span.end - span.start) })}
          </Text>
          <Text size="caption" color="muted">
            {timeRange(span.start, span.end)}
          </Text>
        </View>
        {isAhead && (
          <Button
            compact
            variant="quiet"
            icon="account-search-outline"
            className="max-w-[50%]"
            label={t('calendar.fillGap')}
            onPress={() => setIsFilling(true)}
          />
        )}
        {/* Too short for a slot, or between two steps: a shorter service may still fit. */}
        {starts.length === 0 && (
          <IconButton
            icon="plus"
            tone={isAhead ? 'success' : 'neutral'}
            className="border"
            label={t('calendar.bookAt', { time: time(span.start) })}
            onPress={() => onBook(localTimeOf(day, span.start))}
          />
        )}
      </View>
      <SlotGrid
        role="button"
        day={day}
        starts={starts}
        durationMin={durationMin}
        onPress={onBook}
      />
      {isFilling && <GapSheet day={day} span={span} onClose={() => setIsFilling(false)} />}
    </View>
  );
}
