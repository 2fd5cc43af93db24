import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { useAppearance } from '@/hooks/useAppearance';
import { useColumnWidth } from '@/hooks/useLayout';
import { shadows, TAB_BAR_HEIGHT } from '@/theme/tokens';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { TABS } from './tabs';

const DISC = { position: 'absolute', top: -7, left: -20, pointerEvents: 'none' } as const;
const SPRING = { damping: 18, stiffness: 260, mass: 0.65 };

/** The bar's outline, with a dip 101 wide and 38 deep. Its other edges lie just off the screen. */
const outline = (width: number, height: number, centre: number) =>
  `M-60 .5H${centre - 50.5}c25 0 22 38 50.5 38s25.5-38 50.5-38H${width + 60}V${height + 1}H-60z`;

interface NotchedTabBarProps {
  activeRoute: string | undefined;
  onSelect: (route: string) => void;
}

export function NotchedTabBar({ activeRoute, onSelect }: NotchedTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const width = useColumnWidth();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const active = TABS.find(({ route }) => route === activeRoute) ?? TABS[0];
  const centre = ((TABS.indexOf(active) + 0.5) * width) / TABS.length;

  const discCentre = useSharedValue(centre);
  useEffect(() => discCentre.set(withSpring(centre, SPRING)), [centre, discCentre]);
  const discPosition = useAnimatedStyle(() => ({ transform: [{ translateX: discCentre.get() }] }));

  return (
    <View className="absolute inset-x-0 bottom-0 bg-screen" style={{ height }}>
      <View aria-hidden className="absolute">
        <Svg width={width} height={height}>
          <Path d={outline(width, height, centre)} fill={colors.card} stroke={colors.line} />
        </Svg>
      </View>
      <View role="tablist" className="flex-row" style={{ height: TAB_BAR_HEIGHT }}>
        {TABS.map((tab) => (
          <Touchable
            key={tab.route}
            role="tab"
            aria-label={t(`common.tabs.${tab.label}`)}
            aria-selected={tab === active}
            className="flex-1 items-center justify-center gap-0.5"
            onPress={() => onSelect(tab.route)}
          >
            {tab !== active && (
              <>
                <Icon name={tab.icon} size={24} />
                <Text size="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1}>
                  {t(`common.tabs.${tab.label}`)}
                </Text>
              </>
            )}
          </Touchable>
        ))}
      </View>
      <Animated.View style={[DISC, discPosition]}>
        <View
          className="h-10 w-10 items-center justify-center rounded-full bg-gold-fill"
          style={shadows.floating}
        >
          <Icon name={active.activeIcon} color="onGold" />
        </View>
      </Animated.View>
    </View>
  );
}
