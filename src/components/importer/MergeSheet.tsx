import type { Client } from '@/types/client';

// UNBUILT(importer)
export function MergeSheet(_props: { client: Client; onClose: () => void }) {
  return null;
}
