import type { BalanceTx } from '@/types/ledger';
import type { Salon } from '@/types/salon';

import type { Change } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse } from '../salon/rule';
import { creditLeftOf, receiptOfEntry } from './balance';
import { bookingOf, hold } from './deposit';
import { unpost } from './entries';
import type { LedgerRefusal, LedgerRule } from './refusal';
import { hasReturns } from './topUp';
import { undoCheckout } from './undoCheckout';

/** What undoing an entry does to its booking's hold, or why it cannot be undone. */
function effectOnHold(salon: Salon, entry: BalanceTx): Change[] | LedgerRefusal {
  const { kind, amount, returnOf } = entry;
  const booking = bookingOf(salon, entry);
  if (kind === 'return') return returnOf ? [] : hold(booking, -amount);
  if (kind === 'deposit')
    return (booking?.deposit ?? 0) < amount ? { code: 'depositReleased' } : hold(booking, -amount);

  const { credit } = creditLeftOf(salon, entry);
  if (kind === 'release') {
    if (!booking || booking.status === 'completed') return { code: 'cannotUndo' };
    return credit > 0 ? hold(booking, credit) : { code: 'creditSpent' };
  }
  return credit < amount ? { code: 'creditSpent' } : [];
}

/** Takes an entry out of the balance's history, as if it had never been made. */
export const undoBalanceEntry: LedgerRule<{ entryId: string }> = (salon, { entryId }, context) => {
  const entry = findRow(salon, 'balanceTxs', entryId);
  if (!entry) return refuse({ code: 'alreadyDone' });
  if (entry.paymentId) return undoCheckout(salon, { paymentId: entry.paymentId }, context);
  if (!findRow(salon, 'clients', entry.clientId)) return refuse({ code: 'clientDeleted' });
  if (hasReturns(salon, entry)) return refuse({ code: 'creditReturned' });
  const effect = effectOnHold(salon, entry);
  if (!Array.isArray(effect)) return refuse(effect);

  const receipt = receiptOfEntry(salon, entry);
  const entries = { balanceTxs: [entry], receipts: receipt ? [receipt] : [] };
  return accept('balanceEntryUndone', [...unpost(salon, entries), ...effect]);
};
