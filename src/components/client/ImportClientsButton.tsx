import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';

export function ImportClientsButton() {
  const { t } = useTranslation();
  return (
    <Button
      compact
      variant="quiet"
      icon="tray-arrow-down"
      label={t('clients.empty.import')}
      onPress={() => router.push('/import')}
    />
  );
}
