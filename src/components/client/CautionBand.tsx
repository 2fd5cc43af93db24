import type { Client } from '@/types/client';

import { Banner } from '../common/Banner';

export function CautionBand({ client }: { client: Pick<Client, 'cautionTags'> }) {
  if (client.cautionTags.length === 0) return null;
  return <Banner tone="danger" icon="alert" message={client.cautionTags.join(' · ')} />;
}
