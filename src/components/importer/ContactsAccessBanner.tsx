import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';
import { OpenSettingsButton } from '../common/OpenSettingsButton';

export function ContactsAccessBanner({ access }: { access: 'denied' | 'limited' }) {
  const { t } = useTranslation();
  return (
    <Banner
      isAlert
      tone="warning"
      icon="account-lock-outline"
      message={t(`importer.contacts.${access}`)}
    >
      <OpenSettingsButton />
    </Banner>
  );
}
