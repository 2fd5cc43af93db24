import { updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, type Rule } from '../salon/rule';

interface SentMessage {
  clientId: string;
  /** The booking of which the message reminded her. */
  remindedOf?: string;
}

export const recordMessage: Rule<SentMessage> = (salon, { clientId, remindedOf }, { now }) => {
  const client = findRow(salon, 'clients', clientId);
  const booking = findRow(salon, 'bookings', remindedOf);
  return accept('clientMessaged', [
    ...(client ? [updateRow('clients', client, { lastMessagedAt: now })] : []),
    ...(booking ? [updateRow('bookings', booking, { remindedAt: now })] : []),
  ]);
};
