import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import type { Client } from '@/types/client';
import { dayOf, daysBetween } from '@/utils/days';

import { Badge } from '../common/Badge';

export function LastMessaged({ client }: { client: Pick<Client, 'lastMessagedAt'> }) {
  const { t } = useTranslation();
  const today = useToday();
  if (!client.lastMessagedAt) return null;
  const count = daysBetween(dayOf(client.lastMessagedAt), today);
  if (count <= 0) return <Badge tone="success" icon="check" label={t('followUps.messagedToday')} />;
  return <Badge label={t('followUps.messagedAgo', { count })} />;
}
