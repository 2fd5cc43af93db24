import type { Salon } from '@/types/salon';
import { sumBy } from '@/utils/sum';

import { addRow, applyChanges } from '../salon/changes';
import { rowsOfClient } from '../salon/clientRows';
import { allRows } from '../salon/queries';
import type { RuleContext } from '../salon/rule';

/** A client keeps her balance when part of its history is lost: one opening entry stands for that part. */
export const mendBalances = (salon: Salon, { today, newId }: RuleContext): Salon =>
  applyChanges(
    salon,
    allRows(salon.clients).flatMap(({ id: clientId, balance }) => {
      const amount =
        balance - sumBy(rowsOfClient(salon, 'balanceTxs', clientId), (entry) => entry.amount);
      if (amount === 0) return [];
      return addRow('balanceTxs', {
        id: newId(),
        kind: 'opening',
        clientId,
        amount,
        unfunded: amount,
        date: today,
      });
    }),
  );
