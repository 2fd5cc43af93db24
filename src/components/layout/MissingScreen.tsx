import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';
import { goBack } from './goBack';
import { Screen } from './Screen';

/** For a link to a record that was deleted, or to no screen at all. */
export function MissingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.missing.heading')}>
      <EmptyState
        icon="magnify"
        title={t('common.missing.title')}
        message={t('common.missing.message')}
        action={{ label: t('common.missing.action'), icon: 'arrow-left', onPress: goBack }}
      />
    </Screen>
  );
}
