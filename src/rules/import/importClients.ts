import { DEFAULT_REVISIT_DAYS } from '@/constants/limits';
import type { ImportedClient } from '@/types/import';
import type { Day } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { localTimeOf } from '@/utils/minutes';
import { finish } from '@/utils/work';

import { openingBalanceTx } from '../ledger/creditEntries';
import { addStamps } from '../loyalty/stamps';
import { combineDetails, fitsOneClient } from '../merge/combineDetails';
import { newClient } from '../newClient';
import { addRow, type Change } from '../salon/changes';
import { accept, type Rule, type RuleContext } from '../salon/rule';
import { findDuplicates } from './duplicates';
import { latestImportNumber } from './latestImport';

interface Import {
  clients: readonly ImportedClient[];
  /** Those who look like duplicates, and who she says are not. */
  separate?: ReadonlySet<ImportedClient>;
  region?: string;
}

/** A completed booking with no payment, which holds no calendar time. */
const pastVisit = (clientId: string, day: Day, { newId }: RuleContext): Change =>
  addRow('bookings', {
    id: newId(),
    clientId,
    start: localTimeOf(day, 0),
    durationMin: 0,
    presetIds: [],
    services: [],
    price: 0,
    status: 'completed',
    note: '',
  });

/** Leaves out those who are clients already. A repeated row adds what it knows to the first. */
function newcomersAmong(salon: Salon, { clients, separate, region }: Import): ImportedClient[] {
  const duplicates = finish(findDuplicates(salon.clients, clients, region));
  const newcomers = new Map<ImportedClient, ImportedClient>();
  for (const row of clients) {
    const duplicate = separate?.has(row) ? undefined : duplicates.get(row);
    if (duplicate && 'client' in duplicate) continue;
    const first = duplicate && newcomers.get(duplicate.earlier);
    const details = first && { ...first.details, ...combineDetails(first.details, row.details) };
    if (!details || !fitsOneClient(details)) newcomers.set(row, row);
    else {
      newcomers.set(duplicate.earlier, {
        details,
        balance: first.balance || row.balance,
        stamps: first.stamps || row.stamps,
        lastVisit:
          (first.lastVisit ?? '') > (row.lastVisit ?? '') ? first.lastVisit : row.lastVisit,
      });
    }
  }
  return [...newcomers.values()];
}

/** Its value is the number of clients added. */
export const importClients: Rule<Import, number> = (salon, input, context) => {
  const newcomers = newcomersAmong(salon, input);
  const importNumber = latestImportNumber(salon) + 1;
  const changes: Change[] = [];
  for (const { details, balance = 0, stamps, lastVisit } of newcomers) {
    const { revisitDays = DEFAULT_REVISIT_DAYS, noShowCount = 0 } = details;
    const client = newClient(
      { ...details, revisitDays, noShowCount, balance, importNumber },
      context,
    );
    changes.push(addRow('clients', client));
    if (balance > 0)
      changes.push(addRow('balanceTxs', openingBalanceTx(client.id, balance, context)));
    if (stamps) changes.push(...addStamps(salon, client.id, stamps, context).changes);
    if (lastVisit) changes.push(pastVisit(client.id, lastVisit, context));
  }
  return accept('clientsImported', changes, newcomers.length);
};
