import { createEmptyDocument, mergeChunks, splitRows } from '@/rules/backup/chunks';
import { BackupError, failAs } from '@/rules/backup/problem';
import { reconcileBalances } from '@/rules/backup/reconcileBalances';
import { SCHEMA_VERSION } from '@/rules/salon/document';
import { idOf, TABLE_NAMES } from '@/rules/salon/layout';
import { defaultSettings } from '@/rules/settings/defaults';
import type { Services } from '@/services';
import type { Work } from '@/services/backup';
import type { Row, Salon, TableName } from '@/types/salon';
import type { Settings } from '@/types/settings';
import { dayOf } from '@/utils/days';

import type { AppThunk } from '../createStore';
import type { Candidate } from './candidate';
import { assembleSalon } from './dataFile';
import { type DeviceCopy, listCopies, readCopy, readSalonCopy } from './deviceCopies';
import { type Job, scaleProgress, startStep } from './job';
import {
  parseStoredValues,
  readStoredValues,
  type StoredPart,
  type StoredValues,
} from './storedPages';

/** The latest readable daily copy of the salon whose settings, if readable, are `settings`. */
async function findFallback(
  copies: readonly DeviceCopy[],
  settings: Settings | undefined,
  work: Work,
  services: Services,
) {
  for (const copy of copies.filter(({ kind }) => kind === 'daily')) {
    const salon = (await readSalonCopy(copy, work, services).catch(() => undefined))?.salon;
    // A copy taken before a restore may hold an unrelated salon.
    const isSameSalon = !settings || salon?.settings.onboardedAt === settings.onboardedAt;
    if (salon && isSameSalon) return { salon, takenAt: copy.takenAt };
  }
  return undefined;
}

const getStoredRows = (table: TableName, parts: readonly StoredPart[]) =>
  parts.flatMap((part) => (part.table === table ? (part.rows as Row<TableName>[]) : []));

/** The stored rows, plus the fallback's rows for each damaged page. A stored row wins by id. */
function mergeRows(table: TableName, parts: readonly StoredPart[], fallback: Salon | undefined) {
  const fallbackRows = parts
    .filter((part) => part.table === table && part.isDamaged)
    .flatMap<Row<TableName>>(({ pageKey }) => fallback?.[table][pageKey] ?? []);
  const rows = [...fallbackRows, ...getStoredRows(table, parts)];
  return [...new Map(rows.map((row) => [idOf(row), row])).values()];
}

async function salvageValues(
  values: StoredValues,
  copies: readonly DeviceCopy[],
  work: Work,
  services: Services,
): Promise<Candidate> {
  const { clock, device, newId } = services;
  const stored = await parseStoredValues(values, scaleProgress(work, 0, 0.35));
  const { schemaVersion, parts } = stored;
  if (parts.every(({ rows }) => rows.length === 0)) {
    throw new BackupError({ code: 'nothingReadable' });
  }

  // A copy is migrated when it is read, so it cannot be merged with rows of an older schema.
  const usableCopies = schemaVersion === SCHEMA_VERSION ? copies : [];
  const storedSettings = stored.settings as Settings | undefined;
  const reading = scaleProgress(work, 0.35, 0.75);
  const fallback = await findFallback(usableCopies, storedSettings, reading, services);

  const defaults = { ...defaultSettings(device), onboardedAt: clock.now() };
  const settings = storedSettings ?? fallback?.salon.settings ?? defaults;
  const chunks = [
    createEmptyDocument(schemaVersion, settings),
    ...TABLE_NAMES.flatMap((table) => splitRows(table, mergeRows(table, parts, fallback?.salon))),
  ];
  const salon = await assembleSalon(chunks, scaleProgress(work, 0.75, 1));

  const storedClientIds = new Set(getStoredRows('clients', parts).map(idOf));
  const hasDamagedPart = parts.some(({ isDamaged }) => isDamaged);
  const context = { today: dayOf(clock.now()), newId };
  return {
    salon: reconcileBalances(salon, ({ id }) => !storedClientIds.has(id), context),
    lost: {
      records: !stored.hasIndex || hasDamagedPart,
      settings: !storedSettings,
      fallbackTakenAt: hasDamagedPart ? fallback?.takenAt : undefined,
    },
  };
}

/** Recovers what is readable from storage that failed to load. */
export const salvageStorage =
  (job: Job): AppThunk<Promise<Candidate>> =>
  async (_dispatch, _getState, services) => {
    const work = startStep(job, 'checking');
    const values = await readStoredValues(services.storage).catch(
      failAs({ code: 'nothingReadable' }),
    );
    return salvageValues(values, await listCopies(services.files), work, services);
  };

export const readDeviceCopy =
  (copy: DeviceCopy, job: Job): AppThunk<Promise<Candidate>> =>
  async (_dispatch, _getState, services) => {
    const work = startStep(job, 'checking');
    if (copy.kind !== 'unopened') {
      return { ...(await readSalonCopy(copy, work, services)), takenAt: copy.takenAt };
    }
    const values = mergeChunks(await readCopy(copy, scaleProgress(work, 0, 0.2), services));
    const copies = await listCopies(services.files);
    const olderCopies = copies.filter(({ sequence }) => sequence < copy.sequence);
    return salvageValues(
      values as StoredValues,
      olderCopies,
      scaleProgress(work, 0.2, 1),
      services,
    );
  };
