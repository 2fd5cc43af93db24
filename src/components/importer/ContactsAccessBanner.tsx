import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

export function ContactsAccessBanner({ access }: { access: 'denied' | 'limited' }) {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Banner
      isAlert
      tone="warning"
      icon="account-lock-outline"
      message={t(`importer.contacts.${access}`)}
    >
      <Button
        compact
        variant="tinted"
        tone="warning"
        icon="cog-outline"
        label={t('photos.openSettings')}
        onPress={() => device.openSettings()}
      />
    </Banner>
  );
}
