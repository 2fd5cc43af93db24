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

interface DayTileProps {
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
  const absence = isWorking ? '' : t(isOpen ? 'calendar.off' : 'calendar.closed');
  const spoken = [longDate(day), absence, count > 0 && t('calendar.bookings', { count })];

  return (
    <Tile
      selected={selected}
      disabled={disablesClosed && !isWorking}
      aria-label={spoken.filter(Boolean).join(', ')}
      className="items-center px-0.5 py-1.5"
      style={{ width: DAY_TILE_WIDTH }}
      onPress={() => onSelect(day)}
    >
      <Text {...ONE_LINE} bold={isToday} size="caption" color={isToday ? 'gold' : 'muted'}>
        {isToday ? t('common.today') : shortWeekday(weekdayOf(day))}
      </Text>
      <Text {...ONE_LINE} bold size="title" color={isWorking ? 'main' : 'danger'}>
        {Number(day.slice(-2))}
      </Text>
      <View className="max-w-full flex-row items-center gap-0.5">
        <Text
          {...ONE_LINE}
          size="caption"
          color={isWorking ? 'muted' : 'danger'}
          className="shrink"
        >
          {absence || shortMonth(day)}
        </Text>
        {count > 0 && <Icon name="calendar-check" size={14} color="info" />}
      </View>
    </Tile>
  );
});
