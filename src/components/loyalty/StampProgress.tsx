import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { useSalon, useSetting } from '@/hooks/useSalon';
import { nextStampFills, stampCardOf } from '@/rules/loyalty/stamps';

import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { StampCircles } from './StampCircles';

interface StampProgressProps {
  clientId: string;
  /** At checkout: tells what the payment in hand will do to her card. */
  showsNext?: boolean;
}

export function StampProgress({ clientId, showsNext }: StampProgressProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const rule = useSetting('stampRule');
  const { stamps, rewardsEarned } = useSalon((salon) => stampCardOf(salon, clientId));
  const { target } = rule;
  const amount = money(rule.couponValue);
  const notes = showsNext
    ? [
        t(nextStampFills(stamps, rule) ? 'loyalty.stamps.fills' : 'loyalty.stamps.earns', {
          amount,
        }),
      ]
    : [
        t('loyalty.stamps.toGo', { total: Math.max(1, target - stamps), amount }),
        rewardsEarned > 0 && t('loyalty.stamps.rewards', { count: rewardsEarned }),
      ];
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text bold size="label" className="shrink">
          {t('loyalty.stamps.title')}
        </Text>
        <Text bold size="label" color="gold">
          {`${stamps}/${target}`}
        </Text>
      </View>
      <StampCircles stamps={stamps} target={target} showsNext={showsNext} />
      <Text size="caption" color="muted">
        {notes.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
