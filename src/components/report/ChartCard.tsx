import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { sumBy } from '@/utils/sum';

import { Button } from '../common/Button';
import { RowGroup } from '../common/Rows';
import { Text } from '../common/Text';
import { type Bar, IncomeChart, type IncomeChartProps } from './IncomeChart';
import { MoneyRow } from './MoneyRow';
import { ShareRow } from './ShareRow';

function ShareTable({ bars }: { bars: Bar[] }) {
  const { money, percent } = useFormats();
  // Refunds can make an amount negative, and a negative amount has no share.
  const positiveTotal = sumBy(bars, ({ amount }) => Math.max(amount, 0));
  const maxAmount = Math.max(1, ...bars.map(({ amount }) => amount));
  return (
    <View className="px-3.5 pb-3 pt-1">
      {bars
        .filter(({ amount }) => amount !== 0)
        .map(({ id, label, amount, onPress }) => (
          <ShareRow
            key={id}
            label={amount > 0 ? `${label} · ${percent((amount / positiveTotal) * 100)}` : label}
            value={money(amount)}
            fraction={amount / maxAmount}
            tone={amount > 0 ? 'earnings' : 'danger'}
            onPress={onPress}
          />
        ))}
    </View>
  );
}

interface ChartCardProps extends Pick<IncomeChartProps, 'title' | 'bars' | 'orientation'> {
  onPressTotal: () => unknown;
}

/** A bar chart or its table, above a row with the total or the selected bar's amount. */
export function ChartCard({ title, bars, orientation, onPressTotal }: ChartCardProps) {
  const { t } = useTranslation();
  // SVG labels ignore the system font scale, so large text starts with the table.
  const [isTable, setIsTable] = useState(useIsLargeText());
  const [selectedId, setSelectedId] = useState<string>();
  const selectedBar = isTable ? undefined : bars.find(({ id }) => id === selectedId);

  function handleBarPress(bar: Bar | undefined) {
    // A horizontal bar already shows its amount, so it opens its list directly.
    if (orientation === 'horizontal') bar?.onPress();
    else setSelectedId(bar?.id);
  }

  return (
    <RowGroup>
      <View>
        <View className="flex-row items-center gap-2 pl-3.5 pr-1.5 pt-1.5">
          <Text bold size="heading" role="heading" className="flex-1">
            {title}
          </Text>
          <Button
            compact
            variant="quiet"
            tone="earnings"
            icon={isTable ? 'chart-bar' : 'format-list-bulleted'}
            label={t(isTable ? 'reports.chart.asChart' : 'reports.chart.asTable')}
            onPress={() => setIsTable(!isTable)}
          />
        </View>
        {isTable ? (
          <ShareTable bars={bars} />
        ) : (
          <IncomeChart
            title={title}
            bars={bars}
            orientation={orientation}
            selectedBar={selectedBar}
            onBarPress={handleBarPress}
          />
        )}
      </View>
      <View className="bg-earnings-wash">
        <MoneyRow
          title={selectedBar?.label ?? t('common.total')}
          amount={selectedBar?.amount ?? sumBy(bars, ({ amount }) => amount)}
          onPress={selectedBar?.onPress ?? onPressTotal}
        />
      </View>
    </RowGroup>
  );
}
