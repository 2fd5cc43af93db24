import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeText } from '@/hooks/report/useChangeText';
import { useRangeName } from '@/hooks/report/useRangeName';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import { type Period, sameDaysOf } from '@/rules/report/periods';
import { type Report, reportFor } from '@/rules/report/report';
import type { DayRange } from '@/types/primitives';

import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { ChangeBadge } from './ChangeBadge';
import { openFigure } from './openFigure';

const FIGURES = ['income', 'expenses', 'profit'] as const;

interface ComparisonRowProps {
  figure: (typeof FIGURES)[number];
  current: Report;
  previous: Report;
  earlierDays: DayRange;
}

function ComparisonRow({ figure, current, previous, earlierDays }: ComparisonRowProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const change = useChangeText(previous[figure], current[figure]);
  return (
    <ListRow
      title={t(`reports.figures.${figure}`)}
      detail={t('reports.change.was', { amount: money(previous[figure]) })}
      trailing={<ChangeBadge figure={figure} change={change} />}
      onPress={() => openFigure(earlierDays, { figure })}
    />
  );
}

/** Part of a period always looks poor beside a whole one, so this compares like with like. */
export function SameDays({ period }: { period: Period }) {
  const { t } = useTranslation();
  const nameOf = useRangeName();
  const today = useToday();
  const salon = useSalonParts('payments', 'expenses');
  const comparison = useMemo(() => {
    const days = sameDaysOf(period, today);
    if (!days) return undefined;
    const [current, previous] = [reportFor(salon, days.current), reportFor(salon, days.previous)];
    const isBlank = FIGURES.every((figure) => current[figure] === 0 && previous[figure] === 0);
    return isBlank ? undefined : { current, previous, earlierDays: days.previous };
  }, [salon, period, today]);

  if (!comparison) return null;
  return (
    <Section
      title={t('reports.change.sameDays')}
      caption={t('reports.change.against', { period: nameOf(comparison.earlierDays) })}
    >
      <RowGroup>
        {FIGURES.map((figure) => (
          <ComparisonRow key={figure} figure={figure} {...comparison} />
        ))}
      </RowGroup>
    </Section>
  );
}
