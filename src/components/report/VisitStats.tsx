import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_FIGURE } from '@/hooks/report/useChangeText';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import type { Period } from '@/rules/report/periods';
import { visitStats } from '@/rules/report/visitStats';

import { Text } from '../common/Text';
import { openFigure } from './openFigure';
import { StatCell, StatStrip } from './StatStrip';

export function VisitStats({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { money, number, percent } = useFormats();
  const salon = useSalonParts('bookings', 'payments');
  const stats = useMemo(() => visitStats(salon, period), [salon, period]);
  if (stats.averageTicket === undefined && stats.noShowPercent === undefined) return null;

  const cells = [
    ['visits', t('reports.figures.visits'), stats.visits, number],
    ['sales', t('reports.averageTicket'), stats.averageTicket, money],
    ['noShows', t('reports.noShowRate'), stats.noShowPercent, percent],
  ] as const;
  return (
    <StatStrip>
      {cells.map(([figure, label, value, format]) => (
        <StatCell key={figure} label={label} onPress={() => openFigure(period, { figure })}>
          <Text bold size="heading" numberOfLines={1} adjustsFontSizeToFit>
            {value === undefined ? NO_FIGURE : format(value)}
          </Text>
        </StatCell>
      ))}
    </StatStrip>
  );
}
