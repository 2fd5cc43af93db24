import type { Client } from '@/types/client';

// UNBUILT(portfolio)
export function ClientPhotos(_props: { client: Client }) {
  return null;
}
