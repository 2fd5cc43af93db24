import type { Client } from '@/types/client';

// UNBUILT(portfolio)
export function ClientNails(_props: { client: Client }) {
  return null;
}
