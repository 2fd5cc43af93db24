import { z } from 'zod';

import { photoNamesIn } from '@/rules/photoFiles';
import { documentOf } from '@/rules/salon/document';
import { TABLE_NAMES } from '@/rules/salon/layout';
import type { Services } from '@/services';
import type { FilePath, Files } from '@/services/files';
import { countSchema, localTimeSchema } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { dayOf, daysBetween } from '@/utils/days';
import { parseJson } from '@/utils/parseJson';

const COPIES = 'document/copies';
const LABEL_FILE = 'label.json';

/** Small enough that a tap is not kept waiting while one is written. */
const ROWS_PER_PART = 1000;

/** `replaced` is the salon that a restore took the place of; `unopened` is storage that would not load. */
const KEPT = {
  daily: { copies: 7, days: Infinity },
  replaced: { copies: Infinity, days: 30 },
  unopened: { copies: Infinity, days: Infinity },
};

const labelSchema = z.object({
  kind: z.enum(['daily', 'replaced', 'unopened']),
  takenAt: localTimeSchema,
  parts: countSchema,
  clients: countSchema.optional(),
  /** A copy holds no photo files of its own. These are spared by the sweep instead. */
  photos: z.array(z.string()),
});
type Label = z.infer<typeof labelSchema>;

/** Numbered in the order taken, which a clock that was set wrong cannot upset. */
export type DeviceCopy = Label & { number: number };

type CopyServices = Pick<Services, 'clock' | 'files'>;

const folderOf = (number: number): FilePath => `${COPIES}/${number}`;

const copyNumbers = async (files: Files) =>
  (await files.list(COPIES))
    .map(Number)
    .filter(Number.isInteger)
    .sort((a, b) => b - a);

/** The latest first. The label is written last, so a folder without one is no copy. */
export async function listCopies(files: Files): Promise<DeviceCopy[]> {
  const copies: DeviceCopy[] = [];
  for (const number of await copyNumbers(files)) {
    const path: FilePath = `${folderOf(number)}/${LABEL_FILE}`;
    if ((await files.sizeOf(path)) === undefined) continue;
    const { data: label } = labelSchema.safeParse(parseJson(await files.readText(path)));
    if (label) copies.push({ ...label, number });
  }
  return copies;
}

export async function writeCopy(
  label: Omit<Label, 'takenAt' | 'parts'>,
  parts: readonly object[],
  { clock, files }: CopyServices,
): Promise<void> {
  const folder = folderOf(((await copyNumbers(files))[0] ?? 0) + 1);
  const whole: Label = { ...label, takenAt: clock.now(), parts: parts.length };
  try {
    for (const [at, part] of parts.entries()) {
      await files.write(`${folder}/${at}.json`, JSON.stringify(part));
    }
    await files.write(`${folder}/${LABEL_FILE}`, JSON.stringify(whole));
  } catch (error) {
    // On a full phone, half a copy would take the room that the salon needs to save.
    await files.remove(folder);
    throw error;
  }
}

/** The parts as one object, with the lists that were divided among them joined again. */
export async function readCopy(copy: DeviceCopy, files: Files): Promise<Record<string, unknown>> {
  const whole: Record<string, unknown> = {};
  for (let at = 0; at < copy.parts; at++) {
    const part: object = JSON.parse(await files.readText(`${folderOf(copy.number)}/${at}.json`));
    for (const [key, value] of Object.entries(part)) {
      const earlier = whole[key];
      if (Array.isArray(earlier)) earlier.push(...value);
      else whole[key] = value;
    }
  }
  return whole;
}

export function copySalon(kind: 'daily' | 'replaced', salon: Salon, services: CopyServices) {
  const { schemaVersion, settings, ...tables } = documentOf(salon);
  const noRows = Object.fromEntries(TABLE_NAMES.map((name) => [name, []]));
  const parts: object[] = [{ schemaVersion, settings, ...noRows }];
  for (const name of TABLE_NAMES) {
    for (let from = 0; from < tables[name].length; from += ROWS_PER_PART) {
      parts.push({ [name]: tables[name].slice(from, from + ROWS_PER_PART) });
    }
  }
  const photos = [...photoNamesIn(salon)];
  return writeCopy({ kind, clients: tables.clients.length, photos }, parts, services);
}

/** Removes copies that have had their time, and any that was cut off. Returns those left. */
export async function pruneCopies({ clock, files }: CopyServices): Promise<DeviceCopy[]> {
  const today = dayOf(clock.now());
  const seen = { daily: 0, replaced: 0, unopened: 0 };
  const kept = (await listCopies(files)).filter(
    ({ kind, takenAt }) =>
      ++seen[kind] <= KEPT[kind].copies && daysBetween(dayOf(takenAt), today) <= KEPT[kind].days,
  );
  for (const number of await copyNumbers(files)) {
    if (!kept.some((copy) => copy.number === number)) await files.remove(folderOf(number));
  }
  return kept;
}
