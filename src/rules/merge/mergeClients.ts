import { CLIENT_LIMITS } from '@/constants/clients';
import type { Client } from '@/types/client';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { dayOf } from '@/utils/days';
import { sumBy } from '@/utils/sum';

import { owedBy } from '../ledger/debts';
import { addStamps, stampCardOf } from '../loyalty/stamps';
import { addRow, applyChanges, type Change, removeRow, updateRow } from '../salon/changes';
import { CLIENT_TABLE_NAMES, rowsOfClient } from '../salon/clientRows';
import { findRow } from '../salon/queries';
import { accept, refuse, type Rule, type RuleContext } from '../salon/rule';
import { visitsOf } from '../visits';
import { combineDetails, type DetailLabels, fitsOneClient } from './combineDetails';

interface Merge {
  keptId: string;
  otherId: string;
  /** The client whose name, phone and other single-value fields win. Defaults to `keptId`. */
  primaryId?: string;
  labels?: DetailLabels;
}

function mergeStampCards(salon: Salon, { keptId, otherId }: Merge, context: RuleContext): Change[] {
  const [kept, other] = [keptId, otherId].map((id) => findRow(salon, 'stampCards', id));
  if (!other) return [];
  const handedOver = [
    removeRow('stampCards', other),
    kept
      ? updateRow('stampCards', kept, { rewardsEarned: kept.rewardsEarned + other.rewardsEarned })
      : addRow('stampCards', { ...other, clientId: keptId }),
  ];
  if (!kept) return handedOver;
  const { changes } = addStamps(applyChanges(salon, handedOver), keptId, other.stamps, context);
  return [...handedOver, ...changes];
}

/** Returns the figures that the kept client would have after `mergeClients`. */
export function getMergeTotals(salon: Salon, merge: Merge, now: LocalTime) {
  const ids = [merge.keptId, merge.otherId];
  // These changes are discarded, so the ids of their reward coupons need not be unique.
  const changes = mergeStampCards(salon, merge, { now, today: dayOf(now), newId: () => 'unsaved' });
  const card = stampCardOf(applyChanges(salon, changes), merge.keptId);
  return {
    visitCount: sumBy(ids, (id) => visitsOf(salon, id).length),
    balance: sumBy(ids, (id) => findRow(salon, 'clients', id)?.balance ?? 0),
    debt: sumBy(ids, (id) => owedBy(salon, id)),
    stampCount: card.stamps,
    stampTarget: salon.settings.stampRule.target,
    newRewardCount: card.rewardsEarned - sumBy(ids, (id) => stampCardOf(salon, id).rewardsEarned),
  };
}

/** Everything of the other client's becomes the kept one's, and the other is removed. */
export const mergeClients: Rule<Merge, Client, { code: 'missing' | 'tooLong' }> = (
  salon,
  merge,
  context,
) => {
  const kept = findRow(salon, 'clients', merge.keptId);
  const other = findRow(salon, 'clients', merge.otherId);
  if (!kept || !other || kept === other) return refuse({ code: 'missing' });

  const [primary, secondary] = merge.primaryId === other.id ? [other, kept] : [kept, other];
  const patch = {
    ...combineDetails(primary, secondary, merge.labels),
    balance: kept.balance + other.balance,
    noShowCount: Math.min(kept.noShowCount + other.noShowCount, CLIENT_LIMITS.noShows),
    // Undoing an import must never take away someone who was here apart from it.
    importNumber: kept.importNumber === other.importNumber ? kept.importNumber : undefined,
    createdAt: kept.createdAt < other.createdAt ? kept.createdAt : other.createdAt,
    updatedAt: context.now,
  };
  if (!fitsOneClient(patch)) return refuse({ code: 'tooLong' });

  const moves = CLIENT_TABLE_NAMES.flatMap((table) =>
    rowsOfClient(salon, table, other.id).map((row) => updateRow(table, row, { clientId: kept.id })),
  );
  const changes = [
    ...moves,
    ...mergeStampCards(salon, merge, context),
    updateRow('clients', kept, patch),
    removeRow('clients', other),
  ];
  return accept('clientsMerged', changes, { ...kept, ...patch });
};
