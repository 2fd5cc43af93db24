import { useTranslation } from 'react-i18next';

import type { Client } from '@/types/client';

import { Badge } from '../common/Badge';

export function ClientBadges({ client, isOverdue }: { client: Client; isOverdue: boolean }) {
  const { t } = useTranslation();
  const { isVip, noShowCount: count } = client;
  return (
    <>
      {isVip && <Badge tone="gold" icon="crown" label={t('clients.vip')} />}
      {isOverdue && (
        <Badge tone="warning" icon="clock-alert-outline" label={t('clients.overdue')} />
      )}
      {count > 0 && (
        <Badge tone="danger" icon="account-off-outline" label={t('clients.noShows', { count })} />
      )}
    </>
  );
}
