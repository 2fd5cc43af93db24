import { type Chunk, mergeChunks } from '@/rules/backup/chunks';
import { reconcileBalances } from '@/rules/backup/reconcileBalances';
import { type FieldDefaults, type InvalidRow, repairChunk } from '@/rules/backup/repairChunk';
import { newClient } from '@/rules/newClient';
import { salonOf } from '@/rules/salon/document';
import { defaultSettings } from '@/rules/settings/defaults';
import type { Services } from '@/services';
import type { Work } from '@/services/backup';
import type { Salon, SalonDocument } from '@/types/salon';
import { dayOf } from '@/utils/days';

import { forEachWithProgress } from './job';

export interface RepairedSalon {
  /** Passes the validation of a restore. */
  salon: Salon;
  invalidRows: InvalidRow[];
}

/**
 * Builds a valid salon from `chunks`, which this app wrote in the current schema. A launch does not
 * validate rows, so without this one invalid row would make every backup and copy unrestorable.
 */
export async function repairSalon(
  chunks: readonly Chunk[],
  work: Work,
  { clock, device, newId }: Pick<Services, 'clock' | 'device' | 'newId'>,
): Promise<RepairedSalon> {
  const now = clock.now();
  const context = { now, today: dayOf(now), newId };
  const defaults: FieldDefaults = {
    settings: { ...defaultSettings(device), onboardedAt: now },
    // Other rows reference a client, so the row is kept unless its id is invalid.
    clients: { ...newClient({ name: '?' }, context), id: undefined },
    stampCards: { stamps: 0, rewardsEarned: 0 },
  };

  const results: ReturnType<typeof repairChunk>[] = [];
  await forEachWithProgress(chunks, work, (chunk) => results.push(repairChunk(chunk, defaults)));
  const salon = salonOf(mergeChunks(results.map(({ chunk }) => chunk)) as SalonDocument);
  const invalidRows = results.flatMap((result) => result.invalidRows);
  if (invalidRows.length === 0) return { salon, invalidRows };

  const repairedIds = new Set(invalidRows.map(({ row }) => row.id));
  return { salon: reconcileBalances(salon, ({ id }) => repairedIds.has(id), context), invalidRows };
}
