import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useColumnWidth } from '@/hooks/useLayout';
import type { Day } from '@/types/primitives';
import { addDays, daysBetween } from '@/utils/days';

import { DAY_TILE_WIDTH, DayTile } from './DayTile';

const ITEM_WIDTH = DAY_TILE_WIDTH + 7;
const RADIUS_DAYS = 120;
const MARGIN_DAYS = 7;
const OFFSETS = Array.from({ length: RADIUS_DAYS * 2 + 1 }, (_, index) => index - RADIUS_DAYS);

const getItemLayout = (_: unknown, index: number) => ({
  index,
  length: ITEM_WIDTH,
  offset: index * ITEM_WIDTH,
});

interface DayStripProps {
  value: Day;
  /** The calendar opens a closed day; the booking form does not. */
  disablesClosed?: boolean;
  onChange: (day: Day) => void;
}

/** Centres the selected day. Gesture Handler's FlatList is the one that scrolls inside a sheet. */
export const DayStrip = memo(function DayStrip({ value, disablesClosed, onChange }: DayStripProps) {
  const { t } = useTranslation();
  const list = useRef<FlatList<number>>(null);
  const animated = !useReducedMotion();
  const [anchorDay, setAnchorDay] = useState(value);
  const distance = daysBetween(anchorDay, value);
  if (Math.abs(distance) > RADIUS_DAYS - MARGIN_DAYS) setAnchorDay(value);
  const offset = (RADIUS_DAYS + distance + 0.5) * ITEM_WIDTH - useColumnWidth() / 2;

  useEffect(() => list.current?.scrollToOffset({ offset, animated }), [offset, animated]);

  return (
    <View role="radiogroup" aria-label={t('common.date')} className="-mx-4">
      <FlatList
        key={anchorDay}
        ref={list}
        horizontal
        data={OFFSETS}
        keyExtractor={String}
        getItemLayout={getItemLayout}
        initialScrollIndex={offset / ITEM_WIDTH}
        initialNumToRender={MARGIN_DAYS}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <View className="items-center" style={{ width: ITEM_WIDTH }}>
            <DayTile
              day={addDays(anchorDay, item)}
              selected={item === distance}
              disablesClosed={disablesClosed}
              onSelect={onChange}
            />
          </View>
        )}
      />
    </View>
  );
});
