import { UNDO_IMPORT_DAYS } from '@/constants/import';
import type { Client } from '@/types/client';
import type { Day } from '@/types/primitives';
import type { Salon, Tables } from '@/types/salon';
import { dayOf, daysBetween } from '@/utils/days';

import { isTimed } from '../booking/diary';
import { type Change, removeRow } from '../salon/changes';
import { rowsOfClient } from '../salon/clientRows';
import { allRows, findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';

/** 0 when no client came by import. */
export const latestImportNumber = (salon: Tables<'clients'>): number =>
  allRows(salon.clients).reduce(
    (latest, { importNumber = 0 }) => Math.max(latest, importNumber),
    0,
  );

const clientsOfImport = (salon: Tables<'clients'>, number: number): Client[] =>
  allRows(salon.clients).filter(({ importNumber }) => importNumber === number);

/** Returns the latest import, or undefined when there is none within `UNDO_IMPORT_DAYS` of `today`. */
export function findUndoableImport(salon: Tables<'clients'>, today: Day) {
  const importNumber = latestImportNumber(salon);
  const clients = clientsOfImport(salon, importNumber);
  if (!clients[0]) return undefined;
  const day = dayOf(clients[0].createdAt);
  if (daysBetween(day, today) > UNDO_IMPORT_DAYS) return undefined;
  return { importNumber, day, clientCount: clients.length };
}

type Dependant = 'payment' | 'balance' | 'booking' | 'coupon' | 'photo';

export interface UndoImportRefusal {
  code: Dependant;
  client: Client;
}

/** What has happened to a client since her import, and would be left without her. */
function dependantOf(salon: Salon, { id }: Client): Dependant | undefined {
  if (rowsOfClient(salon, 'payments', id).some(({ voidedAt }) => !voidedAt)) return 'payment';
  const entries = rowsOfClient(salon, 'balanceTxs', id);
  if (entries.some(({ kind }) => kind !== 'opening')) return 'balance';
  const bookings = rowsOfClient(salon, 'bookings', id).filter(isTimed);
  if (bookings.some(({ status }) => status !== 'cancelled')) return 'booking';
  if (rowsOfClient(salon, 'coupons', id).some(({ isReward }) => !isReward)) return 'coupon';
  return rowsOfClient(salon, 'portfolio', id).length > 0 ? 'photo' : undefined;
}

/** Returns the first client whose records prevent undoing the import, with the reason. */
export function findUndoRefusal(salon: Salon, importNumber: number): UndoImportRefusal | undefined {
  for (const client of clientsOfImport(salon, importNumber)) {
    const code = dependantOf(salon, client);
    if (code) return { code, client };
  }
  return undefined;
}

/** A voided payment stays. A cancelled booking is removed, since its note may name the client. */
function getRemovals(salon: Salon, client: Client): Change[] {
  const card = findRow(salon, 'stampCards', client.id);
  return [
    removeRow('clients', client),
    ...(card ? [removeRow('stampCards', card)] : []),
    ...(['bookings', 'balanceTxs', 'coupons', 'nailCharts'] as const).flatMap((table) =>
      rowsOfClient(salon, table, client.id).map((row) => removeRow(table, row)),
    ),
  ];
}

/** Removes the clients of an import with all that came with them. Its value is how many. */
export const undoImport: Rule<{ importNumber: number }, number, UndoImportRefusal> = (
  salon,
  { importNumber },
) => {
  const refusal = findUndoRefusal(salon, importNumber);
  if (refusal) return refuse(refusal);
  const clients = clientsOfImport(salon, importNumber);
  return accept(
    'importUndone',
    clients.flatMap((client) => getRemovals(salon, client)),
    clients.length,
  );
};
