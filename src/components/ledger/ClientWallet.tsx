import type { Client } from '@/types/client';

// UNBUILT(money)
export function ClientWallet(_props: { client: Client }) {
  return null;
}
