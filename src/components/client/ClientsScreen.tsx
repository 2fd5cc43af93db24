import { useTranslation } from 'react-i18next';

import { TabScreen } from '../layout/Screen';

// UNBUILT(clients)
export function ClientsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.clients')}>{null}</TabScreen>;
}
