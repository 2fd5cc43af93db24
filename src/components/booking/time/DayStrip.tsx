import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useColumnWidth } from '@/hooks/useLayout';
import type { Day } from '@/types/primitives';
import { addDays, daysBetween } from '@/utils/days';

import { DAY_TILE_WIDTH, DayTile } from './DayTile';

const PITCH = DAY_TILE_WIDTH + 7;
const REACH_DAYS = 120;
const MARGIN_DAYS = 7;
const OFFSETS = Array.from({ length: REACH_DAYS * 2 + 1 }, (_, index) => index - REACH_DAYS);

const layoutAt = (_: unknown, index: number) => ({ index, length: PITCH, offset: index * PITCH });

interface DayStripProps {
  value: Day;
  /** The calendar opens a closed day; the booking form does not. */
  disablesClosed?: boolean;
  onChange: (day: Day) => void;
}

/** Keeps the chosen day in the middle. This list, unlike others, also scrolls inside a sheet. */
export function DayStrip({ value, disablesClosed, onChange }: DayStripProps) {
  const { t } = useTranslation();
  const list = useRef<FlatList<number>>(null);
  const animated = !useReducedMotion();
  const [middle, setMiddle] = useState(value);
  const distance = daysBetween(middle, value);
  if (Math.abs(distance) > REACH_DAYS - MARGIN_DAYS) setMiddle(value);
  const offset = (REACH_DAYS + distance + 0.5) * PITCH - useColumnWidth() / 2;

  useEffect(() => list.current?.scrollToOffset({ offset, animated }), [offset, animated]);

  return (
    <View role="radiogroup" aria-label={t('common.date')} className="-mx-4">
      <FlatList
        key={middle}
        ref={list}
        horizontal
        data={OFFSETS}
        keyExtractor={String}
        getItemLayout={layoutAt}
        initialScrollIndex={offset / PITCH}
        initialNumToRender={MARGIN_DAYS}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <View className="items-center" style={{ width: PITCH }}>
            <DayTile
              day={addDays(middle, item)}
              selected={item === distance}
              disablesClosed={disablesClosed}
              onSelect={onChange}
            />
          </View>
        )}
      />
    </View>
  );
}
