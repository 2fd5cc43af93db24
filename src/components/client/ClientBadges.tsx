import { useTranslation } from 'react-i18next';

import type { Client } from '@/types/client';

import { Badge } from '../common/Badge';

export const FLAG_ICONS = {
  vip: 'crown',
  noShow: 'account-off-outline',
  overdue: 'clock-alert-outline',
} as const;

export function ClientBadges({ client, isOverdue }: { client: Client; isOverdue: boolean }) {
  const { t } = useTranslation();
  const { isVip, noShowCount: count } = client;
  return (
    <>
      {isVip && <Badge tone="gold" icon={FLAG_ICONS.vip} label={t('clients.vip')} />}
      {isOverdue && <Badge tone="warning" icon={FLAG_ICONS.overdue} label={t('clients.overdue')} />}
      {count > 0 && (
        <Badge tone="danger" icon={FLAG_ICONS.noShow} label={t('clients.noShows', { count })} />
      )}
    </>
  );
}
