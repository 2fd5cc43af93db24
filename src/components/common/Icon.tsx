import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { Icon as PaperIcon } from 'react-native-paper';

import { useAppearance } from '@/hooks/useAppearance';
import type { ColorName } from '@/theme/palette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  return <PaperIcon source={name} size={size} color={useAppearance().colors[color]} />;
});
