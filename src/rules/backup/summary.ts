import type { Day, LocalTime } from '@/types/primitives';
import type { Salon, SalonParts } from '@/types/salon';
import { dayOf, daysBetween } from '@/utils/days';

import { photoNamesIn } from '../photoFiles';
import { updateSettings } from '../salon/changes';
import { countRows, findRow, pageKeysOf } from '../salon/queries';
import { accept, type Rule } from '../salon/rule';
import type { InvalidRow } from './repairChunk';

const DAYS_BEFORE_NUDGE = 14;

/** What she would recognise a salon by. */
export const summarize = (
  salon: SalonParts<'clients' | 'bookings' | 'payments' | 'portfolio'>,
) => ({
  clients: countRows(salon.clients),
  bookings: countRows(salon.bookings),
  payments: countRows(salon.payments),
  photos: photoNamesIn(salon).size,
});
export type SalonSummary = ReturnType<typeof summarize>;

/** The names of the clients that `invalidRows` belong to. */
export function getAffectedClientNames(
  salon: SalonParts<'clients'>,
  invalidRows: readonly InvalidRow[],
): string[] {
  const ids = invalidRows.map(({ table, row }) => (table === 'clients' ? row.id : row.clientId));
  return [...new Set(ids)]
    .filter((id) => typeof id === 'string')
    .flatMap((id) => findRow(salon, 'clients', id)?.name ?? []);
}

/** False for a salon that holds little more than onboarding gave it. */
export const holdsWork = ({ clients, bookings, payments, expenses, portfolio }: Salon): boolean =>
  [clients, bookings, payments, expenses, portfolio].some((table) => pageKeysOf(table).length > 0);

/** A salon that was never backed up counts from the day that it opened. */
export function isBackupStale({ settings }: SalonParts<'settings'>, today: Day): boolean {
  const since = settings.lastBackupAt ?? settings.onboardedAt ?? today;
  return daysBetween(dayOf(since), today) >= DAYS_BEFORE_NUDGE;
}

export const markBackedUp: Rule<LocalTime> = (_salon, lastBackupAt) =>
  accept('backedUp', [updateSettings({ lastBackupAt })]);
