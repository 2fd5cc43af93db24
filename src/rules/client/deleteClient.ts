import type { PaymentMethod } from '@/types/ledger';
import type { Day } from '@/types/primitives';
import type { Salon } from '@/types/salon';

import { closeAccount } from '../ledger/closeAccount';
import { applyChanges, type Change, removeRow, updateRow } from '../salon/changes';
import { rowsOfClient } from '../salon/clientRows';
import { findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';

export interface Deletion {
  clientId: string;
  /** Whether her balance is handed back or kept. It is handed back unless said otherwise. */
  balance?: 'return' | 'fee';
  method?: PaymentMethod;
  keepsPhotos?: boolean;
}

/** What has happened stays for the reports, without the notes written about her. */
const eraseBookings = (salon: Salon, clientId: string, today: Day): Change[] =>
  rowsOfClient(salon, 'bookings', clientId).flatMap((booking) => {
    const hasHappened = booking.start < today || ['completed', 'noShow'].includes(booking.status);
    if (!hasHappened) return removeRow('bookings', booking);
    return booking.note ? updateRow('bookings', booking, { note: '' }) : [];
  });

/** A coupon for anyone goes too once she has spent it, since its code may have been made for her. */
function eraseLoyalty(salon: Salon, clientId: string): Change[] {
  const spent = rowsOfClient(salon, 'payments', clientId)
    .filter(({ voidedAt }) => !voidedAt)
    .flatMap(({ couponId }) => findRow(salon, 'coupons', couponId) ?? []);
  const coupons = new Set([...rowsOfClient(salon, 'coupons', clientId), ...spent]);
  const card = findRow(salon, 'stampCards', clientId);
  return [...coupons]
    .map((coupon) => removeRow('coupons', coupon))
    .concat(card ? removeRow('stampCards', card) : []);
}

/** Settles her account as of today and erases her. Her payments stay, with only an id on them. */
export const deleteClient: Rule<Deletion, undefined, { code: 'missing' }> = (
  before,
  input,
  context,
) => {
  const { clientId, balance = 'return', method, keepsPhotos } = input;
  const client = findRow(before, 'clients', clientId);
  if (!client) return refuse({ code: 'missing' });

  const closing = closeAccount(before, { clientId, balance, method }, context);
  const salon = applyChanges(before, closing.changes);
  const nobodys = {
    clientId: undefined,
    bookingId: undefined,
    caption: '',
    doNotPost: client.doNotPost,
  };
  return accept('clientDeleted', [
    ...closing.changes,
    ...eraseBookings(salon, clientId, context.today),
    ...eraseLoyalty(salon, clientId),
    ...rowsOfClient(salon, 'portfolio', clientId).map((item) =>
      keepsPhotos ? updateRow('portfolio', item, nobodys) : removeRow('portfolio', item),
    ),
    ...rowsOfClient(salon, 'nailCharts', clientId).map((chart) => removeRow('nailCharts', chart)),
    removeRow('clients', client),
  ]);
};
