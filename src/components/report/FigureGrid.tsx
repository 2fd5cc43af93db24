import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useRangeName } from '@/hooks/report/useRangeName';
import { useFormats } from '@/hooks/useFormats';
import { useColumnWidth } from '@/hooks/useLayout';
import { useSalonParts } from '@/hooks/useSalon';
import { HEADLINES, headlinesFor } from '@/rules/report/comparison';
import { type Period, shiftPeriod } from '@/rules/report/periods';
import { fontSizes, GUTTER } from '@/theme/tokens';

import { Text } from '../common/Text';
import { FigureCard } from './FigureCard';
import { openFigure } from './openFigure';
import { roughWidthOf } from './textWidth';

const GAP = 10;
const CARD_PADDING = 26;
const SIZES = ['money', 'title', 'subtitle', 'heading', 'label'] as const;

/** Two columns at the largest font size that fits every amount, or one column if none fits. */
function useCardLayout(amounts: string[]) {
  const { fontScale } = useWindowDimensions();
  const full = useColumnWidth() - 2 * GUTTER;
  const layouts = [Math.floor((full - GAP) / 2), full].flatMap((width) =>
    SIZES.map((size) => ({ width, size })),
  );
  const fitting = layouts.find(({ width, size }) =>
    amounts.every(
      (text) => roughWidthOf(text, fontSizes[size] * fontScale) <= width - CARD_PADDING,
    ),
  );
  return fitting ?? ({ width: full, size: 'label' } as const);
}

export function FigureGrid({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const formatRange = useRangeName();
  const salon = useSalonParts('payments', 'expenses', 'receipts');
  const { before, current, previous } = useMemo(() => {
    const before = shiftPeriod(period, -1);
    return { before, current: headlinesFor(salon, period), previous: headlinesFor(salon, before) };
  }, [salon, period]);
  const layout = useCardLayout(HEADLINES.map((figure) => money(current[figure])));

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between" style={{ rowGap: GAP }}>
        {HEADLINES.map((figure) => (
          <FigureCard
            key={figure}
            figure={figure}
            amount={current[figure]}
            previous={previous[figure]}
            onPress={() => openFigure(period, { figure })}
            {...layout}
          />
        ))}
      </View>
      <Text size="caption" color="muted" className="text-center">
        {t('reports.change.against', { period: formatRange(before) })}
      </Text>
    </View>
  );
}
