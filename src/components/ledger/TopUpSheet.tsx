import type { Client } from '@/types/client';

// UNBUILT(money)
export function TopUpSheet(_props: { client: Client; onClose: () => void }) {
  return null;
}
