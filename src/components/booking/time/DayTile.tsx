import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { workingSpansOn } from '@/rules/booking/availability';
import { bookingsOn, holdsTime } from '@/rules/booking/diary';
import { openSpanOn } from '@/rules/hours';
import type { Day } from '@/types/primitives';
import { weekdayOf } from '@/utils/days';

import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Tile } from '../../common/Tile';

export const DAY_TILE_WIDTH = 76;

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

export interface DayTileProps {
  day: Day;
  selected: boolean;
  disablesClosed?: boolean;
  onSelect: (day: Day) => void;
}

export const DayTile = memo(function DayTile(props: DayTileProps) {
  const { day, selected, disablesClosed, onSelect } = props;
  const { t } = useTranslation();
  const { longDate, shortMonth, shortWeekday } = useFormats();
  const isToday = useToday() === day;
  const { isOpen, isWorking, count } = useSalon((salon) => ({
    isOpen: !!openSpanOn(salon.settings.hours, day),
    isWorking: workingSpansOn(salon, day).length > 0,
    count: bookingsOn(salon, day).filter(holdsTime).length,
  }));
  const weekdayText = isToday ? t('common.today') : shortWeekday(weekdayOf(day));
  const dayOfMonth = Number(day.slice(-2));
  const caption = isWorking ? shortMonth(day) : t(isOpen ? 'calendar.off' : 'calendar.closed');
  const visibleText = `${weekdayText} ${dayOfMonth} ${caption}`;

  return (
    <Tile
      selected={selected}
      disabled={disablesClosed && !isWorking}
      aria-label={count > 0 ? `${visibleText}, ${t('calendar.bookings', { count })}` : visibleText}
      accessibilityHint={longDate(day)}
      className="items-center px-0.5 py-1.5"
      style={{ width: DAY_TILE_WIDTH }}
      onPress={() => onSelect(day)}
    >
      <Text {...ONE_LINE} bold={isToday} size="caption" color={isToday ? 'gold' : 'muted'}>
        {weekdayText}
      </Text>
      <Text {...ONE_LINE} bold size="title" color={isWorking ? 'main' : 'danger'}>
        {dayOfMonth}
      </Text>
      <View className="max-w-full flex-row items-center gap-0.5">
        <Text
          {...ONE_LINE}
          size="caption"
          color={isWorking ? 'muted' : 'danger'}
          className="shrink"
        >
          {caption}
        </Text>
        {count > 0 && <Icon name="calendar-check" size={14} color="info" />}
      </View>
    </Tile>
  );
});
