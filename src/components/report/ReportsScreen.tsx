import { router } from 'expo-router';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { usePeriod } from '@/hooks/report/usePeriod';
import { useToday } from '@/hooks/useClock';
import { useTrailingValue } from '@/hooks/useTrailingValue';
import { dayStandingFor, type Period } from '@/rules/report/periods';

import { ListRow, RowGroup } from '../common/Rows';
import { TabScreen } from '../layout/Screen';
import { ExportButtons } from './ExportButtons';
import { FigureGrid } from './FigureGrid';
import { FullnessCard, HourlySection } from './HourlySection';
import { ServiceChart, TrendChart } from './IncomeCharts';
import { PeriodPicker } from './PeriodPicker';
import { SameDays } from './SameDays';
import { TillSection } from './TillSection';
import { TopClients } from './TopClients';
import { VisitStats } from './VisitStats';

const MemoizedServiceChart = memo(ServiceChart);

const Details = memo(function Details({ period }: { period: Period }) {
  return (
    <>
      <TrendChart period={period} />
      <VisitStats period={period} />
      <TillSection period={period} />
      <HourlySection period={period} />
      <FullnessCard period={period} />
      <TopClients period={period} />
    </>
  );
});

export function ReportsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = usePeriod();
  // The headline figures render first; the sections below follow in an interruptible render.
  const deferredPeriod = useDeferredValue<Period | null>(period, null);
  const trailingPeriod = useTrailingValue(deferredPeriod);
  return (
    <TabScreen title={t('common.tabs.reports')} actions={<ExportButtons range={period} />}>
      <PeriodPicker period={period} onChange={setPeriod} />
      <FigureGrid period={period} />
      <SameDays period={period} />
      <RowGroup>
        <ListRow
          icon="receipt-text-edit-outline"
          tone="warning"
          title={t('reports.manageExpenses')}
          onPress={() => router.push(`/expenses?day=${dayStandingFor(period, today)}`)}
        />
      </RowGroup>
      {deferredPeriod && <MemoizedServiceChart period={deferredPeriod} />}
      {trailingPeriod && <Details period={trailingPeriod} />}
    </TabScreen>
  );
}
