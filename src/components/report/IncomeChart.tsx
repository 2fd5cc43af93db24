import { View } from 'react-native';
import { BarChart, type BarChartProps } from 'react-native-chart-kit/v2';
import { Rect, Text as SvgText } from 'react-native-svg';

import { useShortMoney } from '@/hooks/report/useShortMoney';
import { useAppearance } from '@/hooks/useAppearance';
import { useFormats } from '@/hooks/useFormats';
import { useColumnWidth } from '@/hooks/useLayout';
import type { ColorName } from '@/theme/palette';
import { fontSizes, GUTTER } from '@/theme/tokens';

import { paddedToWidth, roughWidthOf } from './textWidth';

export type Bar = {
  id: string;
  label: string;
  axisLabel: string;
  amount: number;
  onPress: () => unknown;
};

export interface IncomeChartProps {
  title: string;
  bars: Bar[];
  /** Horizontal bars have room for long labels and nine-digit amounts. */
  orientation: 'horizontal' | 'vertical';
  selectedBar: Bar | undefined;
  /** Receives undefined for a press outside every bar. */
  onBarPress: (bar: Bar | undefined) => void;
}

/** The card's border and the padding between it and the chart, on each side. */
const CARD_INSET = 7;
/** Horizontal padding that chart-kit adds around the labels and the plot. */
const CHART_PADDING = 32;
/** Height that chart-kit reserves for the bottom axis, even when it is hidden. */
const BOTTOM_AXIS_HEIGHT = 22;
const HORIZONTAL_BAR_PITCH = 44;
const VERTICAL_CHART_HEIGHT = 220;
const MIN_BAR_SIZE = 2;
const VALUE_GAP = 6;

const getMaxLabelWidth = (labels: string[]) =>
  Math.max(...labels.map((label) => roughWidthOf(label, fontSizes.caption)));

/** Extends the domain past the longest bar by the width of the widest value label. */
function getHorizontalDomain(bars: Bar[], width: number, valueLabels: string[]): [number, number] {
  const amounts = bars.map(({ amount }) => amount);
  const min = Math.min(0, ...amounts);
  const max = Math.max(0, ...amounts);
  const plotWidth = width - CHART_PADDING - getMaxLabelWidth(bars.map((bar) => bar.axisLabel));
  const barsWidth = Math.max(plotWidth - getMaxLabelWidth(valueLabels) - VALUE_GAP, plotWidth / 4);
  return [min, min + ((max - min) * plotWidth) / barsWidth];
}

function getBarColor(amount: number): ColorName {
  if (amount === 0) return 'line';
  return amount < 0 ? 'dangerFill' : 'earningsFill';
}

export function IncomeChart(props: IncomeChartProps) {
  const { title, bars, orientation, selectedBar, onBarPress } = props;
  const { colors, typeface } = useAppearance();
  const { money } = useFormats();
  const shortMoney = useShortMoney();
  const width = useColumnWidth() - 2 * (GUTTER + CARD_INSET);
  const fontFamily = typeface.regular.fontFamily ?? 'system-ui';
  const isHorizontal = orientation === 'horizontal';
  const valueLabels = bars.map(({ amount }) => money(amount));
  const spokenValues = bars.flatMap(({ label, amount }, index) =>
    amount === 0 ? [] : `${label} ${valueLabels[index]}`,
  );

  const renderBar: BarChartProps<Bar>['renderBar'] = ({ bar, radius }) => (
    <>
      <Rect
        x={bar.x}
        y={bar.y}
        width={Math.max(bar.width, MIN_BAR_SIZE)}
        height={Math.max(bar.height, MIN_BAR_SIZE)}
        rx={radius}
        fill={colors[getBarColor(bar.value)]}
        opacity={selectedBar && selectedBar.id !== bar.xValue ? 0.35 : 1}
      />
      {isHorizontal && (
        <SvgText
          x={bar.x + bar.width + VALUE_GAP}
          y={bar.y + bar.height / 2 + fontSizes.caption / 3}
          fill={colors.main}
          fontSize={fontSizes.caption}
          fontFamily={fontFamily}
        >
          {valueLabels[bar.dataIndex]}
        </SvgText>
      )}
    </>
  );

  return (
    <View className="items-center" style={isHorizontal && { marginBottom: -BOTTOM_AXIS_HEIGHT }}>
      <BarChart
        data={bars}
        xKey="id"
        yKey="amount"
        accessibilityLabel={`${title}: ${spokenValues.join(', ')}`}
        orientation={orientation}
        width={width}
        height={isHorizontal ? (bars.length + 1) * HORIZONTAL_BAR_PITCH : VERTICAL_CHART_HEIGHT}
        yDomain={isHorizontal ? getHorizontalDomain(bars, width, valueLabels) : undefined}
        yTickCount={4}
        barRadius={6}
        showHorizontalGridLines={false}
        showXAxisLabels={!isHorizontal}
        // chart-kit estimates a label's width from its character count.
        formatXLabel={(_, index) => paddedToWidth(bars[index]?.axisLabel ?? '')}
        formatYLabel={(amount) => paddedToWidth(shortMoney(amount))}
        renderBar={renderBar}
        selectionAnimation={false}
        interaction={{
          mode: 'tap',
          onSelect: ({ raw }) => onBarPress(raw),
          onDeselect: () => onBarPress(undefined),
        }}
        theme={{
          background: 'transparent',
          plotBackground: colors.card,
          mutedText: isHorizontal ? colors.main : colors.muted,
          typography: { fontFamily, axisLabelSize: fontSizes.caption },
        }}
      />
    </View>
  );
}
