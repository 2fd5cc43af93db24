import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChangeText } from '@/hooks/report/useChangeText';
import { useFormats } from '@/hooks/useFormats';
import type { Headline } from '@/rules/report/comparison';
import { type FontSize, shadows } from '@/theme/tokens';

import type { IconName } from '../common/Icon';
import { IconWell } from '../common/IconWell';
import { Text } from '../common/Text';
import { FILL } from '../common/tones';
import { Touchable } from '../common/Touchable';
import { ChangeBadge } from './ChangeBadge';
import { CountingMoney } from './CountingMoney';
import { getFigureTone } from './figureTone';

const ICONS: Record<Headline, IconName> = {
  income: 'cash-multiple',
  received: 'cash-register',
  expenses: 'receipt-text-outline',
  profit: 'piggy-bank-outline',
};

interface FigureCardProps {
  figure: Headline;
  amount: number;
  previous: number;
  size: FontSize;
  width: number;
  onPress: () => unknown;
}

export function FigureCard({ figure, amount, previous, size, width, onPress }: FigureCardProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const change = useChangeText(previous, amount);
  const label = t(`reports.figures.${figure}`);
  const tone = getFigureTone(figure, amount);
  return (
    <Touchable
      aria-label={`${label} ${money(amount)}, ${change.spoken}`}
      className="overflow-hidden rounded-panel border border-earnings-line bg-earnings-surface"
      style={[shadows.card, { width }]}
      onPress={onPress}
    >
      <View className={clsx('h-[3px]', FILL[tone])} />
      <View className="grow gap-1.5 p-3">
        <View className="grow flex-row items-center gap-1.5">
          <IconWell icon={ICONS[figure]} tone={tone} size={26} />
          <Text bold size="label" className="flex-1">
            {label}
          </Text>
        </View>
        <CountingMoney amount={amount} size={size} color={tone} />
        <View className="flex-row">
          <ChangeBadge figure={figure} change={change} />
        </View>
      </View>
    </Touchable>
  );
}
