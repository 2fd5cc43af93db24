import { clsx } from 'clsx';
import { router, usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCalendarDay } from '@/hooks/booking/useCalendarDay';
import { useBackButton } from '@/hooks/useBackButton';
import { shadows } from '@/theme/tokens';

import { Icon } from '../common/Icon';
import { Reveal } from '../common/Reveal';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

// The most used is last, nearest her thumb.
const ACTIONS = [
  { name: 'photo', icon: 'camera-outline', href: '/portfolio/new' },
  { name: 'expense', icon: 'receipt-text-outline', href: '/expense/new' },
  { name: 'sale', icon: 'cash-fast', href: '/sale' },
  { name: 'client', icon: 'account-plus-outline', href: '/client/new' },
  { name: 'booking', icon: 'calendar-plus', href: '/booking/new' },
] as const;

const BUTTON_LIFT = 86;
const MENU_LIFT = BUTTON_LIFT + 60;

function Menu({ bottom, onClose }: { bottom: number; onClose: () => void }) {
  const { t } = useTranslation();
  const { day } = useCalendarDay();
  const isOnCalendar = usePathname() === '/calendar';
  useBackButton(onClose);
  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-light-scrim"
        onPress={onClose}
      />
      <View className="absolute right-4" style={{ bottom }}>
        <Reveal>
          <View role="menu" className="gap-2">
            {ACTIONS.map(({ name, icon, href }) => (
              <Touchable
                key={name}
                role="menuitem"
                className="min-w-38 flex-row items-center justify-between gap-3 rounded-button bg-dial py-1.5 pl-3.5 pr-2"
                onPress={() => {
                  onClose();
                  const params = isOnCalendar && name === 'booking' ? { day } : {};
                  router.push({ pathname: href, params });
                }}
              >
                <Text bold size="label" maxFontSizeMultiplier={1.5}>
                  {t(`common.dial.${name}`)}
                </Text>
                <View className="h-8.5 w-8.5 items-center justify-center rounded-full bg-gold-fill">
                  <Icon name={icon} color="onGold" />
                </View>
              </Touchable>
            ))}
          </View>
        </Reveal>
      </View>
    </>
  );
}

export function SpeedDial() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isOpen && <Menu bottom={bottom + MENU_LIFT} onClose={() => setIsOpen(false)} />}
      <Touchable
        aria-label={t('common.dial.open')}
        aria-expanded={isOpen}
        className={clsx(
          'absolute right-4 h-12 w-12 items-center justify-center rounded-full',
          isOpen ? 'bg-dial' : 'bg-gold-fill',
        )}
        style={[shadows.floating, { bottom: bottom + BUTTON_LIFT }]}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Icon name={isOpen ? 'close' : 'plus'} size={26} color={isOpen ? 'main' : 'onGold'} />
      </Touchable>
    </>
  );
}
