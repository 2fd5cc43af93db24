import { BarChart, type BarChartProps } from 'react-native-chart-kit/v2';
import { Rect, Text as SvgText } from 'react-native-svg';

import { useShortMoney } from '@/hooks/report/useShortMoney';
import { useAppearance } from '@/hooks/useAppearance';
import { useFormats } from '@/hooks/useFormats';
import { useColumnWidth } from '@/hooks/useLayout';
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
  /** Named bars lie flat, where long names and nine-digit amounts both have room. */
  orientation: 'horizontal' | 'vertical';
  selected: Bar | undefined;
  onSelect: (id: string | undefined) => void;
}

const CARD_BORDERS = 2;
const CHART_MARGINS = 32;
const FLAT_BAR_PITCH = 44;
const UPRIGHT_HEIGHT = 210;
const VALUE_GAP = 6;

const widestOf = (texts: string[]) =>
  Math.max(...texts.map((text) => roughWidthOf(text, fontSizes.caption)));

/** Stretches the scale past the longest bar, to leave room for its amount. */
function domainWithRoom(bars: Bar[], width: number, values: string[]): [number, number] {
  const amounts = bars.map(({ amount }) => amount);
  const [min, max] = [Math.min(0, ...amounts), Math.max(0, ...amounts)];
  const plot = width - CHART_MARGINS - widestOf(bars.map(({ axisLabel }) => axisLabel));
  const forBars = Math.max(plot - widestOf(values) - VALUE_GAP, plot / 4);
  return [min, min + ((max - min) * plot) / forBars];
}

export function IncomeChart({ title, bars, orientation, selected, onSelect }: IncomeChartProps) {
  const { colors, typeface } = useAppearance();
  const { money } = useFormats();
  const shortMoney = useShortMoney();
  const width = useColumnWidth() - 2 * GUTTER - CARD_BORDERS;
  const fontFamily = typeface.regular.fontFamily ?? 'system-ui';
  const isFlat = orientation === 'horizontal';
  const values = bars.map(({ amount }) => money(amount));

  const renderBar: BarChartProps<Bar>['renderBar'] = ({ bar, radius }) => (
    <>
      <Rect
        x={bar.x}
        y={bar.y}
        width={bar.width}
        height={bar.height}
        rx={radius}
        fill={bar.value < 0 ? colors.dangerFill : colors.earningsFill}
        opacity={selected && selected.id !== bar.xValue ? 0.35 : 1}
      />
      {isFlat && (
        <SvgText
          x={bar.x + bar.width + VALUE_GAP}
          y={bar.y + bar.height / 2 + fontSizes.caption / 3}
          fill={colors.main}
          fontSize={fontSizes.caption}
          fontFamily={fontFamily}
        >
          {values[bar.dataIndex]}
        </SvgText>
      )}
    </>
  );

  return (
    <BarChart
      data={bars}
      xKey="id"
      yKey="amount"
      accessibilityLabel={`${title}: ${bars.map(({ label }, at) => `${label} ${values[at]}`).join(', ')}`}
      orientation={orientation}
      width={width}
      height={isFlat ? (bars.length + 1) * FLAT_BAR_PITCH : UPRIGHT_HEIGHT}
      yDomain={isFlat ? domainWithRoom(bars, width, values) : undefined}
      yTickCount={3}
      barRadius={6}
      showHorizontalGridLines={!isFlat}
      showXAxisLabels={!isFlat}
      // The library leaves room for a label by its length.
      formatXLabel={(_, at) => paddedToWidth(bars[at]?.axisLabel ?? '')}
      formatYLabel={(amount) => paddedToWidth(shortMoney(amount))}
      renderBar={renderBar}
      selectionAnimation={false}
      interaction={{
        mode: 'tap',
        deselectOnOutsidePress: true,
        onSelect: ({ raw }) => onSelect(raw?.id),
        onDeselect: () => onSelect(undefined),
      }}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.line,
        mutedText: isFlat ? colors.main : colors.muted,
        typography: { fontFamily, axisLabelSize: fontSizes.caption },
      }}
    />
  );
}
