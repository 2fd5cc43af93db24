import { createContext, memo, type Ref, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useColumnWidth } from '@/hooks/useLayout';
import type { Day } from '@/types/primitives';
import { addDays, daysBetween } from '@/utils/days';

import { DAY_TILE_WIDTH, DayTile, type DayTileProps } from './DayTile';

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

/** The scroll offset that centres the day `dayOffset` days after the list's anchor day. */
const getScrollOffset = (dayOffset: number, viewportWidth: number) =>
  (RADIUS_DAYS + dayOffset + 0.5) * ITEM_WIDTH - viewportWidth / 2;

/** A context instead of a prop, so a new selection renders two tiles and not the whole list. */
const SelectedDayContext = createContext<Day | undefined>(undefined);

function DayItem(props: Omit<DayTileProps, 'selected'>) {
  return <DayTile {...props} selected={use(SelectedDayContext) === props.day} />;
}

interface DayListProps extends Omit<DayStripProps, 'value'> {
  ref: Ref<FlatList<number>>;
  anchorDay: Day;
  viewportWidth: number;
}

/** Gesture Handler's FlatList is the one that scrolls inside a sheet. */
const DayList = memo(function DayList({
  ref,
  anchorDay,
  viewportWidth,
  disablesClosed,
  onChange,
}: DayListProps) {
  return (
    <FlatList
      ref={ref}
      horizontal
      data={OFFSETS}
      keyExtractor={String}
      getItemLayout={getItemLayout}
      initialScrollIndex={getScrollOffset(0, viewportWidth) / ITEM_WIDTH}
      initialNumToRender={MARGIN_DAYS}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <View className="items-center" style={{ width: ITEM_WIDTH }}>
          <DayItem
            day={addDays(anchorDay, item)}
            disablesClosed={disablesClosed}
            onSelect={onChange}
          />
        </View>
      )}
    />
  );
});

/** Centres the selected day, and rebuilds the list around it when it nears either end. */
export const DayStrip = memo(function DayStrip({ value, ...listProps }: DayStripProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<number>>(null);
  const animated = !useReducedMotion();
  const viewportWidth = useColumnWidth();
  const [anchorDay, setAnchorDay] = useState(value);
  const dayOffset = daysBetween(anchorDay, value);
  if (Math.abs(dayOffset) > RADIUS_DAYS - MARGIN_DAYS) setAnchorDay(value);
  const offset = getScrollOffset(dayOffset, viewportWidth);

  useEffect(() => listRef.current?.scrollToOffset({ offset, animated }), [offset, animated]);

  return (
    <View role="radiogroup" aria-label={t('common.date')} className="-mx-4">
      <SelectedDayContext value={value}>
        <DayList
          key={anchorDay}
          ref={listRef}
          anchorDay={anchorDay}
          viewportWidth={viewportWidth}
          {...listProps}
        />
      </SelectedDayContext>
    </View>
  );
});
