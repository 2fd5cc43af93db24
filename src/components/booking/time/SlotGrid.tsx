import { useWindowDimensions, View } from 'react-native';

import { useStableCallback } from '@/hooks/booking/useStableCallback';
import { useNow } from '@/hooks/useClock';
import { hasElapsed } from '@/rules/booking/availability';
import type { Day, LocalTime } from '@/types/primitives';
import { localTimeOf } from '@/utils/minutes';

import { SLOT_GRID, SlotChip } from './SlotChip';

interface SlotGridProps {
  day: Day;
  startMinutes: readonly number[];
  durationMin: number;
  value?: LocalTime;
  onChange: (start: LocalTime) => void;
}

export function SlotGrid({ day, startMinutes, durationMin, value, onChange }: SlotGridProps) {
  const now = useNow();
  const { fontScale } = useWindowDimensions();
  const selectMinute = useStableCallback((minute: number) => onChange(localTimeOf(day, minute)));

  function getState(minute: number) {
    if (localTimeOf(day, minute) === value) return 'selected';
    return hasElapsed(day, minute, now) ? 'elapsed' : 'free';
  }

  return (
    <View className={SLOT_GRID}>
      {startMinutes.map((minute) => (
        <SlotChip
          key={minute}
          role="radio"
          startMinute={minute}
          durationMin={durationMin}
          state={getState(minute)}
          fontScale={fontScale}
          onPress={selectMinute}
        />
      ))}
    </View>
  );
}
