import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAppearance } from '@/hooks/useAppearance';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Reveal } from './Reveal';
import { Text } from './Text';

const SWATCH = 'M70 6c8 6 11 17 11 30v16a11 9 0 0 1-22 0V36c0-13 3-24 11-30z';
const SPARKLES = 'M14 14q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7zM124 8q1 4 5 5-4 1-5 5-1-4-5-5 4-1 5-5z';

/** A fan of nail swatches behind the subject's icon. */
function SwatchFan({ icon }: { icon: IconName }) {
  const { colors } = useAppearance();
  const fills = [
    colors.infoLine,
    colors.dangerLine,
    colors.goldFill,
    colors.earningsLine,
    colors.warningLine,
  ];
  return (
    <View aria-hidden className="h-28 w-35 items-center justify-end">
      <View className="absolute">
        <Svg width={140} height={112}>
          {fills.map((fill, at) => (
            <Path key={fill} d={SWATCH} fill={fill} transform={`rotate(${(at - 2) * 29} 70 84)`} />
          ))}
          <Path d={SPARKLES} fill={colors.goldFill} />
          <Circle cx={70} cy={82} r={28} fill={colors.navy} stroke={colors.card} strokeWidth={4} />
        </Svg>
      </View>
      <View className="h-15 justify-center">
        <Icon name={icon} size={26} color="goldFill" />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
  /** Further, quieter actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <Reveal pace="entrance">
      <Card>
        <View className="items-center gap-3 px-2 py-3">
          <SwatchFan icon={icon} />
          <View className="gap-1">
            <Text bold size="heading" className="text-center">
              {title}
            </Text>
            {!!message && (
              <Text size="label" color="muted" className="text-center">
                {message}
              </Text>
            )}
          </View>
          {action && <Button icon="plus" className="max-w-full" {...action} />}
          {children}
        </View>
      </Card>
    </Reveal>
  );
}
