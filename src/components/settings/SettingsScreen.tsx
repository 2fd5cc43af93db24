import { useTranslation } from 'react-i18next';

import { TabScreen } from '../layout/Screen';

// UNBUILT(lead)
export function SettingsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.settings')}>{null}</TabScreen>;
}
