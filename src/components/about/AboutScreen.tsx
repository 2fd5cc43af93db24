import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { Wordmark } from '../common/Wordmark';
import { Screen } from '../layout/Screen';

const PRIVACY = [
  { topic: 'device', icon: 'cellphone-lock' },
  { topic: 'backups', icon: 'cloud-outline' },
  { topic: 'analytics', icon: 'chart-line' },
  { topic: 'photos', icon: 'map-marker-off-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen title={t('settings.links.about')} icon="information-outline" tone="neutral">
      <Wordmark caption={t('about.version', { version: device.appVersion })} />
      <Section title={t('about.privacy')}>
        <RowGroup>
          {PRIVACY.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`about.${topic}.title`)}
              detail={t(`about.${topic}.detail`)}
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          icon="scale-balance"
          tone="neutral"
          title={t('about.licences')}
          onPress={() => router.push('/licences')}
        />
      </RowGroup>
    </Screen>
  );
}
