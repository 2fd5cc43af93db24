import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import type { MessageKind } from '@/types/message';
import type { LocalTime } from '@/types/primitives';

// UNBUILT(followups)
export function MessageSheet(_props: {
  client: Client;
  kind?: MessageKind;
  booking?: Booking;
  start?: LocalTime;
  onClose: () => void;
}) {
  return null;
}
