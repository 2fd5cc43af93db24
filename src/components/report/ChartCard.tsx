import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { sumBy } from '@/utils/sum';

import { RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { Segments } from '../common/Segments';
import { type Bar, IncomeChart, type IncomeChartProps } from './IncomeChart';
import { MoneyRow } from './MoneyRow';
import { ShareRow } from './ShareRow';

function ShareTable({ bars }: { bars: Bar[] }) {
  const { money, percent } = useFormats();
  // Refunds can take a bar below zero, and that has no share.
  const earned = sumBy(bars, ({ amount }) => Math.max(amount, 0));
  const largest = Math.max(1, ...bars.map(({ amount }) => amount));
  return (
    <View className="px-3.5 py-2">
      {bars
        .filter(({ amount }) => amount !== 0)
        .map(({ id, label, amount, onPress }) => (
          <ShareRow
            key={id}
            label={amount > 0 ? `${label} · ${percent((amount / earned) * 100)}` : label}
            value={money(amount)}
            fraction={amount / largest}
            tone={amount > 0 ? 'earnings' : 'danger'}
            onPress={onPress}
          />
        ))}
    </View>
  );
}

export function ChartCard(props: Pick<IncomeChartProps, 'title' | 'bars' | 'orientation'>) {
  const { t } = useTranslation();
  const [view, setView] = useState<'chart' | 'table'>('chart');
  const [selectedId, setSelectedId] = useState<string>();
  const selected = props.bars.find(({ id }) => id === selectedId);
  return (
    <Section title={props.title}>
      <RowGroup>
        <View>
          <View className="px-3 pt-3">
            <Segments
              label={props.title}
              tone="earnings"
              value={view}
              onChange={setView}
              options={[
                { value: 'chart', label: t('reports.chart.asChart'), icon: 'chart-bar' },
                { value: 'table', label: t('reports.chart.asTable'), icon: 'format-list-bulleted' },
              ]}
            />
          </View>
          {view === 'chart' ? (
            <IncomeChart {...props} selected={selected} onSelect={setSelectedId} />
          ) : (
            <ShareTable bars={props.bars} />
          )}
        </View>
        {view === 'chart' && selected && (
          <MoneyRow title={selected.label} amount={selected.amount} onPress={selected.onPress} />
        )}
      </RowGroup>
    </Section>
  );
}
