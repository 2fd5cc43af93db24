import type { Client } from '@/types/client';

// UNBUILT(followups)
export function RhythmHint(_props: { client: Client }) {
  return null;
}
