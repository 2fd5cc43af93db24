import { useTranslation } from 'react-i18next';

import { TabScreen } from '../layout/Screen';

// UNBUILT(booking)
export function CalendarScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.calendar')}>{null}</TabScreen>;
}
