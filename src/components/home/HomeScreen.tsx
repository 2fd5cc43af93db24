import { useTranslation } from 'react-i18next';

import { TabScreen } from '../layout/Screen';

// UNBUILT(followups)
export function HomeScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.home')}>{null}</TabScreen>;
}
