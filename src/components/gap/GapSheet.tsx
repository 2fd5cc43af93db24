import type { Span } from '@/rules/slots';
import type { Day } from '@/types/primitives';

// UNBUILT(followups)
export function GapSheet(_props: { day: Day; span: Span; onClose: () => void }) {
  return null;
}
