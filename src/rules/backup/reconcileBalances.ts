import type { Client } from '@/types/client';
import type { Salon } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { addRow, applyChanges, updateRow } from '../salon/changes';
import { rowsOfClient } from '../salon/clientRows';
import { allRows } from '../salon/queries';
import type { RuleContext } from '../salon/rule';

/**
 * Makes each balance equal the sum of its transactions after a partial data loss. A client for which
 * `hasUnreliableBalance` is true takes its balance from the transactions; any other keeps its
 * balance, and one opening transaction replaces those that were lost.
 */
export function reconcileBalances(
  salon: Salon,
  hasUnreliableBalance: (client: Client) => boolean,
  { today, newId }: Pick<RuleContext, 'today' | 'newId'>,
): Salon {
  const changes = allRows(salon.clients).flatMap((client) => {
    const total = sumBy(rowsOfClient(salon, 'balanceTxs', client.id), ({ amount }) => amount);
    if (total === client.balance) return [];
    if (hasUnreliableBalance(client) && total >= 0) {
      return updateRow('clients', client, { balance: total });
    }
    const amount = client.balance - total;
    return addRow('balanceTxs', {
      id: newId(),
      kind: 'opening',
      clientId: client.id,
      amount,
      unfunded: amount,
      date: today,
    });
  });
  return applyChanges(salon, changes);
}
