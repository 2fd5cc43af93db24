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

import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { ChangeBadge } from './ChangeBadge';
import { openFigure } from './openFigure';
import { StatCell, StatStrip } from './StatStrip';

const FIGURES = ['income', 'expenses', 'profit'] as const;

interface ComparisonCellProps {
  figure: (typeof FIGURES)[number];
  current: Report;
  previous: Report;
  previousRange: DayRange;
}

function ComparisonCell({ figure, current, previous, previousRange }: ComparisonCellProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const change = useChangeText(previous[figure], current[figure]);
  return (
    <StatCell
      label={t(`reports.figures.${figure}`)}
      onPress={() => openFigure(previousRange, { figure })}
    >
      <ChangeBadge figure={figure} change={change} />
      <Text size="caption" color="muted" className="text-center">
        {t('reports.change.was', { amount: money(previous[figure]) })}
      </Text>
    </StatCell>
  );
}

/** Compares the elapsed days of an unfinished period with the same days of the previous one. */
export function SameDays({ period }: { period: Period }) {
  const { t } = useTranslation();
  const formatRange = useRangeName();
  const today = useToday();
  const salon = useSalonParts('payments', 'expenses');
  const comparison = useMemo(() => {
    const ranges = sameDaysOf(period, today);
    if (!ranges) return undefined;
    const current = reportFor(salon, ranges.current);
    const previous = reportFor(salon, ranges.previous);
    const isEmpty = FIGURES.every((figure) => current[figure] === 0 && previous[figure] === 0);
    return isEmpty ? undefined : { current, previous, previousRange: ranges.previous };
  }, [salon, period, today]);

  if (!comparison) return null;
  return (
    <Section
      title={t('reports.change.sameDays')}
      caption={t('reports.change.against', { period: formatRange(comparison.previousRange) })}
    >
      <StatStrip>
        {FIGURES.map((figure) => (
          <ComparisonCell key={figure} figure={figure} {...comparison} />
        ))}
      </StatStrip>
    </Section>
  );
}
