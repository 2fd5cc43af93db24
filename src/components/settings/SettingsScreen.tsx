import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SLOT_STEPS } from '@/constants/limits';
import { useFormats } from '@/hooks/useFormats';
import { usePerform } from '@/hooks/usePerform';
import { useSalon } from '@/hooks/useSalon';
import { changePreferences } from '@/rules/settings/preferences';
import { dayOf } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import { ListRow, RowGroup, SwitchRow } from '../common/Rows';
import { Section } from '../common/Section';
import { ExportClientsRow } from '../importer/ExportClientsRow';
import { TabScreen } from '../layout/Screen';
import { CurrencyRow } from './CurrencyRow';
import { LanguageRow } from './LanguageRow';
import { PreferenceSegments } from './PreferenceSegments';
import { SalonNameCard } from './SalonNameCard';

const THEMES = ['system', 'light', 'dark'] as const;

const LINKS = {
  hours: { href: '/hours', icon: 'clock-outline', tone: 'warning' },
  timeOff: { href: '/time-off', icon: 'coffee-outline', tone: 'success' },
  presets: { href: '/presets', icon: 'bottle-tonic-outline', tone: 'gold' },
  supplies: { href: '/supplies', icon: 'toolbox-outline', tone: 'info' },
  coupons: { href: '/coupons', icon: 'ticket-percent-outline', tone: 'danger' },
  stampRule: { href: '/stamp-rule', icon: 'stamper', tone: 'gold' },
  templates: { href: '/templates', icon: 'text-box-edit-outline', tone: 'info' },
  reminder: { href: '/reminder', icon: 'bell-outline', tone: 'warning' },
  backup: { href: '/backup', icon: 'shield-check-outline', tone: 'success' },
  restore: { href: '/restore', icon: 'backup-restore', tone: 'warning' },
  import: { href: '/import', icon: 'account-multiple-plus-outline', tone: 'info' },
  about: { href: '/about', icon: 'information-outline', tone: 'neutral' },
} as const;

function LinkRow({ to, value }: { to: keyof typeof LINKS; value?: string }) {
  const { t } = useTranslation();
  const { href, ...look } = LINKS[to];
  return (
    <ListRow
      {...look}
      title={t(`settings.links.${to}`)}
      value={value}
      onPress={() => router.push(href)}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { duration, time, shortDate } = useFormats();
  const perform = usePerform();
  const { reminderTime, lastBackupAt, analyticsOptIn } = useSalon((salon) => salon.settings);
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <SalonNameCard />
      <Section title={t('settings.salon')}>
        <RowGroup>
          <LinkRow to="presets" />
          <LinkRow to="hours" />
          <LinkRow to="timeOff" />
          <LinkRow to="supplies" />
          <PreferenceSegments
            name="slotStepMin"
            label={t('settings.slotStep')}
            options={SLOT_STEPS.map((value) => ({ value, label: duration(value) }))}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.loyalty')}>
        <RowGroup>
          <LinkRow to="coupons" />
          <LinkRow to="stampRule" />
          <LinkRow to="templates" />
          <LinkRow to="reminder" value={time(minuteOf(reminderTime))} />
        </RowGroup>
      </Section>
      <Section title={t('settings.data')}>
        <RowGroup>
          <LinkRow
            to="backup"
            value={lastBackupAt ? shortDate(dayOf(lastBackupAt)) : t('settings.noBackup')}
          />
          <LinkRow to="restore" />
          <LinkRow to="import" />
          <ExportClientsRow />
        </RowGroup>
      </Section>
      <Section title={t('settings.app')}>
        <RowGroup>
          <LanguageRow />
          <CurrencyRow />
          <PreferenceSegments
            name="theme"
            label={t('settings.theme.title')}
            options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          />
          <SwitchRow
            title={t('settings.analytics.title')}
            detail={t('settings.analytics.detail')}
            value={analyticsOptIn}
            onChange={(isOn) => perform(changePreferences, { analyticsOptIn: isOn })}
          />
          <LinkRow to="about" />
        </RowGroup>
      </Section>
    </TabScreen>
  );
}
