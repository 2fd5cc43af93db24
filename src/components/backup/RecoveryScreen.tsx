import { useTranslation } from 'react-i18next';

import { TabScreen } from '../layout/Screen';

// UNBUILT(backup)
export function RecoveryScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.home')}>{null}</TabScreen>;
}
