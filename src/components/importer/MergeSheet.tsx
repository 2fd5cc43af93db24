import { useState } from 'react';

import type { Client } from '@/types/client';

import { ClientPickerSheet } from '../client/ClientPickerSheet';
import { MergeConfirmSheet } from './MergeConfirmSheet';

/** Asks for the other client, then shows the result of merging that client into `client`. */
export function MergeSheet({ client, onClose }: { client: Client; onClose: () => void }) {
  const [other, setOther] = useState<Client>();
  if (!other) return <ClientPickerSheet mergeTarget={client} onPick={setOther} onClose={onClose} />;
  return <MergeConfirmSheet kept={client} other={other} onClose={onClose} />;
}
