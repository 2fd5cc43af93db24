import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

import { Button } from './Button';

/** For a banner about a denied permission: opens the app's page in the system settings. */
export function OpenSettingsButton() {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Button
      compact
      variant="tinted"
      tone="warning"
      icon="cog-outline"
      label={t('photos.openSettings')}
      onPress={() => device.openSettings()}
    />
  );
}
