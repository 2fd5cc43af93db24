import type { Client } from '@/types/client';

// UNBUILT(clients)
export function ClientPickerSheet(_props: {
  canCreate?: boolean;
  excludeId?: string;
  onPick: (client: Client) => void;
  onClose: () => void;
}) {
  return null;
}
