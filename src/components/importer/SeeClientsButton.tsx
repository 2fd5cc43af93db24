import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';

export function SeeClientsButton() {
  const { t } = useTranslation();
  return (
    <Button
      icon="account-group-outline"
      label={t('importer.seeClients')}
      onPress={() => router.dismissTo('/clients')}
    />
  );
}
