import { useTranslation } from 'react-i18next';

import { useRow } from './useSalon';

/** A record with no client is a walk-in's; one whose client is gone is a deleted client's. */
export function useClientName(clientId: string | undefined): string {
  const { t } = useTranslation();
  const client = useRow('clients', clientId);
  return client?.name ?? t(clientId ? 'common.deletedClient' : 'common.walkIn');
}
