import { useTranslation } from 'react-i18next';

import { TabScreen } from '../layout/Screen';

// UNBUILT(reports)
export function ReportsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.reports')}>{null}</TabScreen>;
}
