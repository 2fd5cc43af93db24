import { z } from 'zod';

import { checkDocument } from '@/rules/backup/dataFile';
import { mendBalances } from '@/rules/backup/mendBalances';
import { BackupError, failAs } from '@/rules/backup/problem';
import { salonOf, SCHEMA_VERSION } from '@/rules/salon/document';
import { idOf, TABLE_NAMES } from '@/rules/salon/layout';
import { defaultSettings } from '@/rules/settings/defaults';
import type { Services } from '@/services';
import type { KeyValueStorage } from '@/services/storage';
import { type Row, salonDocumentSchema, type TableName } from '@/types/salon';
import { settingsSchema } from '@/types/settings';
import { dayOf } from '@/utils/days';
import { parseJson } from '@/utils/parseJson';

import type { AppThunk } from '../createStore';
import { allPartKeys, INDEX_KEY, splitPageName } from '../persistence/pages';
import type { Candidate } from './candidate';
import { type DeviceCopy, listCopies, readCopy } from './deviceCopies';
import { type Job, startStep } from './job';

/** Null where the store would not give the value up. */
type StoredValues = Record<string, string | null>;

const versionSchema = z.object({ schemaVersion: z.int() });
const indexSchema = versionSchema.extend({ pages: z.record(z.string(), z.array(z.int())) });

/** Key by key, so that one value which cannot be read does not hide the others. */
export async function readStoredValues(storage: KeyValueStorage): Promise<StoredValues> {
  const values: StoredValues = {};
  for (const key of await storage.getAllKeys()) {
    values[key] = (await storage.getMany([key]).catch(() => undefined))?.[key] ?? null;
  }
  return values;
}

function readableTables(values: StoredValues, isCurrentSchema: boolean) {
  const { data: index } = indexSchema.safeParse(parseJson(values[INDEX_KEY]));
  const found: Partial<Record<string, unknown[]>> = {};
  let isWhole = index !== undefined;
  for (const key of index ? allPartKeys(index) : Object.keys(values)) {
    const rows = parseJson(values[key]);
    if (Array.isArray(rows)) (found[splitPageName(key)[0]] ??= []).push(...rows);
    else isWhole = false;
  }

  const soundRowsOf = (name: TableName) => {
    const schema = salonDocumentSchema.shape[name].element;
    const rows = (found[name] ?? []) as Row<TableName>[];
    // Rows of an earlier schema can be judged only once they have been migrated.
    const sound = isCurrentSchema ? rows.filter((row) => schema.safeParse(row).success) : rows;
    if (sound.length < rows.length) isWhole = false;
    // With no index, a page that was waiting to be removed may repeat a row.
    return [...new Map(sound.map((row) => [idOf(row), row])).values()];
  };
  const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, soundRowsOf(name)]));
  const settings = found.settings?.[0];
  return {
    tables,
    settings: isCurrentSchema ? settingsSchema.safeParse(settings).data : settings,
    isWhole,
  };
}

/** Amounts mean nothing without their currency, so her own last settings come before the defaults. */
async function lastKnownSettings({ clock, device, files }: Services): Promise<unknown> {
  const latest = (await listCopies(files)).find(({ kind }) => kind === 'daily');
  const copy = latest && (await readCopy(latest, files).catch(() => undefined));
  return copy?.settings ?? { ...defaultSettings(device), onboardedAt: clock.now() };
}

async function salvage(values: StoredValues, services: Services): Promise<Candidate> {
  const { schemaVersion = SCHEMA_VERSION } =
    versionSchema.safeParse(parseJson(values[INDEX_KEY])).data ?? {};
  if (schemaVersion > SCHEMA_VERSION) throw new BackupError({ code: 'newer' });

  const { tables, settings, isWhole } = readableTables(values, schemaVersion === SCHEMA_VERSION);
  if (Object.values(tables).every((rows) => rows.length === 0)) {
    throw new BackupError({ code: 'nothingReadable' });
  }
  const document = checkDocument({
    ...tables,
    schemaVersion,
    settings: settings ?? (await lastKnownSettings(services)),
  });
  const now = services.clock.now();
  return {
    salon: mendBalances(salonOf(document), { now, today: dayOf(now), newId: services.newId }),
    lost: { records: !isWhole, settings: !settings },
  };
}

/** Whatever can still be read of a salon that would not open. */
export const salvageStorage =
  (job: Job): AppThunk<Promise<Candidate>> =>
  async (_dispatch, _getState, services) => {
    startStep(job, 'checking');
    const unreadable = failAs({ code: 'nothingReadable' });
    return salvage(await readStoredValues(services.storage).catch(unreadable), services);
  };

export const readDeviceCopy =
  (copy: DeviceCopy, job: Job): AppThunk<Promise<Candidate>> =>
  async (_dispatch, _getState, services) => {
    startStep(job, 'checking');
    const whole = await readCopy(copy, services.files).catch(failAs({ code: 'altered' }));
    if (copy.kind === 'unopened') return salvage(whole as StoredValues, services);
    const document = checkDocument({ ...whole, schemaVersion: Number(whole.schemaVersion) });
    return { salon: salonOf(document), takenAt: copy.takenAt };
  };
