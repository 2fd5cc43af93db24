import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionWell } from '../common/ActionWell';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

const SHORTCUTS = [
  {
    href: '/calendar',
    label: 'common.tabs.calendar',
    icon: 'calendar-month-outline',
    tone: 'info',
  },
  { href: '/clients', label: 'common.tabs.clients', icon: 'account-group-outline', tone: 'gold' },
  { href: '/reports', label: 'common.tabs.reports', icon: 'chart-box-outline', tone: 'earnings' },
  {
    href: '/portfolio',
    label: 'home.shortcuts.portfolio',
    icon: 'image-multiple-outline',
    tone: 'danger',
  },
  { href: '/follow-ups', label: 'followUps.title', icon: 'account-heart-outline', tone: 'warning' },
  {
    href: '/expenses',
    label: 'home.shortcuts.expenses',
    icon: 'receipt-text-outline',
    tone: 'earnings',
  },
  {
    href: '/supplies',
    label: 'home.shortcuts.supplies',
    icon: 'bottle-tonic-outline',
    tone: 'gold',
  },
  { href: '/settings', label: 'common.tabs.settings', icon: 'cog-outline', tone: 'neutral' },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  return (
    <Section title={t('home.shortcuts.title')}>
      <Card>
        <View className="-mx-2 flex-row flex-wrap gap-y-2">
          {SHORTCUTS.map(({ href, label, ...look }) => (
            <View key={href} className="w-1/4 flex-row">
              <ActionWell {...look} label={t(label)} onPress={() => router.navigate(href)} />
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
