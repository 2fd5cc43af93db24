import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SERVICE_CATEGORIES } from '@/constants/services';
import { useRangeName } from '@/hooks/report/useRangeName';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import type { Period } from '@/rules/report/periods';
import { incomeByCategory } from '@/rules/report/report';
import { incomeTrend } from '@/rules/report/trend';
import type { Day } from '@/types/primitives';
import { weekdayOf } from '@/utils/days';

import { EmptyState } from '../common/EmptyState';
import { ChartCard } from './ChartCard';
import { openFigure } from './openFigure';

export function ServiceChart({ period }: { period: Period }) {
  const { t } = useTranslation();
  const salon = useSalonParts('payments');
  const income = useMemo(() => incomeByCategory(salon, period), [salon, period]);
  const bars = SERVICE_CATEGORIES.filter((category) => income[category] !== 0)
    .sort((a, b) => income[b] - income[a])
    .map((category) => ({
      id: category,
      label: t(`common.categories.${category}`),
      axisLabel: t(`common.categories.${category}`),
      amount: income[category],
      onPress: () => openFigure(period, { figure: 'income', category }),
    }));

  if (bars.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title={t('reports.empty.title')}
        message={t('reports.empty.message')}
      />
    );
  }
  return (
    <ChartCard
      title={t('reports.chart.byService')}
      bars={bars}
      orientation="horizontal"
      onPressTotal={() => openFigure(period, { figure: 'income' })}
    />
  );
}

export function TrendChart({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { shortDate, shortMonth, shortWeekday, year } = useFormats();
  const formatRange = useRangeName();
  const salon = useSalonParts('payments');
  const { step, points } = useMemo(() => incomeTrend(salon, period), [salon, period]);
  if (points.length === 1 || points.every(({ income }) => income === 0)) return null;

  const formatDay = (day: Day) =>
    period.unit === 'week' ? shortWeekday(weekdayOf(day)) : String(Number(day.slice(8)));
  const formatAxisLabel = { day: formatDay, week: shortDate, month: shortMonth, year }[step];
  const bars = points.map((point) => ({
    id: `${point.from}/${point.to}`,
    label: formatRange(point),
    axisLabel: formatAxisLabel(point.from),
    amount: point.income,
    onPress: () => openFigure(point, { figure: 'income' }),
  }));
  return (
    <ChartCard
      title={t(`reports.chart.by.${step}`)}
      bars={bars}
      orientation="vertical"
      onPressTotal={() => openFigure(period, { figure: 'income' })}
    />
  );
}
