import { LegendList } from '@legendapp/list/react-native';
import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useToday } from '@/hooks/useClock';
import { useDrawDistance } from '@/hooks/useDrawDistance';
import { useColumnWidth } from '@/hooks/useLayout';
import { type DayGroup, getGridRows, GRID_COLUMNS, type GridRow } from '@/rules/portfolio/grid';
import { GUTTER } from '@/theme/tokens';
import type { PortfolioItem } from '@/types/portfolio';

import { Text } from '../common/Text';
import { PortfolioTiles } from './PortfolioTiles';

const CONTENT_STYLE = { paddingBottom: GUTTER };
const HEADING_HEIGHT = 36;

/** Spans the columns of the group's items. */
function DayHeading({ group }: { group: DayGroup }) {
  const { t } = useTranslation();
  const { day: formatDay } = useScheduleText();
  const today = useToday();
  return (
    <Text
      bold
      size="caption"
      role="heading"
      className="px-0.5"
      style={{ width: `${(group.items.length / GRID_COLUMNS) * 100}%` }}
    >
      {group.date === today ? t('common.today') : formatDay(group.date)}
    </Text>
  );
}

const Row = memo(function Row({ row, isOneClient }: { row: GridRow; isOneClient: boolean }) {
  return (
    <View className="px-4">
      {row.hasHeadings && (
        <View className="flex-row items-end pb-1.5 pt-3.5">
          {row.groups.map((group) => (
            <DayHeading key={group.date} group={group} />
          ))}
        </View>
      )}
      <PortfolioTiles
        items={row.groups.flatMap(({ items }) => items)}
        shows={isOneClient ? 'caption' : 'client'}
      />
    </View>
  );
});

interface PortfolioGridProps {
  items: readonly PortfolioItem[];
  isOneClient: boolean;
  onEndReached: () => void;
}

export function PortfolioGrid({ items, isOneClient, onEndReached }: PortfolioGridProps) {
  const rows = useMemo(() => getGridRows(items), [items]);
  const rowHeight = (useColumnWidth() - GUTTER * 2) / GRID_COLUMNS + HEADING_HEIGHT;
  const drawDistanceProps = useDrawDistance();
  // Rendered in a second pass, so that the tiles do not delay the start of the screen transition.
  const isReady = useDeferredValue(true, false);
  if (!isReady) return null;
  return (
    <LegendList
      {...drawDistanceProps}
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item: row }) => <Row row={row} isOneClient={isOneClient} />}
      estimatedItemSize={rowHeight}
      recycleItems={false}
      contentContainerStyle={CONTENT_STYLE}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}
