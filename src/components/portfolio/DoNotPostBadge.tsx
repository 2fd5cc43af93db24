import { useTranslation } from 'react-i18next';

import { Badge } from '../common/Badge';

export function DoNotPostBadge() {
  const { t } = useTranslation();
  return <Badge tone="danger" icon="eye-off" label={t('portfolio.doNotPost.label')} />;
}
