import { LegendList } from '@legendapp/list/react-native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useColumnWidth } from '@/hooks/useLayout';
import { GRID_COLUMNS, type GridRow, gridRows } from '@/rules/portfolio/grid';
import { GUTTER } from '@/theme/tokens';
import type { PortfolioItem } from '@/types/portfolio';
import type { Day } from '@/types/primitives';

import { Text } from '../common/Text';
import { PortfolioTiles } from './PortfolioTiles';

const PADDING = { paddingBottom: GUTTER };

function DayHeading({ day }: { day: Day }) {
  const { t } = useTranslation();
  const { date, longDate } = useFormats();
  const today = useToday();
  const format = day.slice(0, 4) === today.slice(0, 4) ? longDate : date;
  return (
    <Text bold size="label" role="heading" className="pb-1.5 pt-3.5">
      {day === today ? t('common.today') : format(day)}
    </Text>
  );
}

const Row = memo(function Row({ row, isOneClient }: { row: GridRow; isOneClient: boolean }) {
  return (
    <View className="px-4">
      {row.opensDay && <DayHeading day={row.date} />}
      <PortfolioTiles items={row.items} shows={isOneClient ? 'caption' : 'client'} />
    </View>
  );
});

interface PortfolioGridProps {
  items: readonly PortfolioItem[];
  isOneClient: boolean;
  onEndReached: () => void;
}

export function PortfolioGrid({ items, isOneClient, onEndReached }: PortfolioGridProps) {
  const rows = useMemo(() => gridRows(items), [items]);
  return (
    <LegendList
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item: row }) => <Row row={row} isOneClient={isOneClient} />}
      estimatedItemSize={useColumnWidth() / GRID_COLUMNS}
      recycleItems={false}
      contentContainerStyle={PADDING}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}
