import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NO_FIGURE } from '@/hooks/report/useChangeText';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import type { Period } from '@/rules/report/periods';
import { visitStats } from '@/rules/report/visitStats';

import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { openFigure } from './openFigure';

export function VisitStats({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { money, number, percent } = useFormats();
  const salon = useSalonParts('bookings', 'payments');
  const stats = useMemo(() => visitStats(salon, period), [salon, period]);
  if (stats.averageTicket === undefined && stats.noShowPercent === undefined) return null;

  const tiles = [
    ['visits', t('reports.figures.visits'), stats.visits, number],
    ['sales', t('reports.averageTicket'), stats.averageTicket, money],
    ['noShows', t('reports.noShowRate'), stats.noShowPercent, percent],
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(([figure, label, value, format]) => (
        <Touchable
          key={figure}
          className="max-w-full grow items-center gap-0.5 rounded-row border border-line bg-card px-2 py-2.5"
          onPress={() => openFigure(period, { figure })}
        >
          <Text size="caption" color="muted" className="text-center">
            {label}
          </Text>
          <Text bold size="heading">
            {value === undefined ? NO_FIGURE : format(value)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
