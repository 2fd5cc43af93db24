import { z } from 'zod';

import { type Chunk, splitSalon } from '@/rules/backup/chunks';
import { photoNamesIn } from '@/rules/photoFiles';
import { SCHEMA_VERSION } from '@/rules/salon/document';
import { countRows } from '@/rules/salon/queries';
import type { Services } from '@/services';
import type { Work } from '@/services/backup';
import type { FilePath, Files } from '@/services/files';
import { countSchema, localTimeSchema } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { dayOf, daysBetween } from '@/utils/days';
import { parseJson } from '@/utils/parseJson';

import { assembleSalon, readDataFile, writeDataFile } from './dataFile';
import { checkSpace, scaleProgress } from './job';
import { type RepairedSalon, repairSalon } from './repairSalon';

const COPIES_DIRECTORY = 'document/copies';

/** `replaced` is the salon before a restore; `unopened` is raw storage that failed to load. */
const RETENTION = {
  daily: { maxCount: 7, maxDays: Infinity },
  replaced: { maxCount: Infinity, maxDays: 30 },
  unopened: { maxCount: Infinity, maxDays: Infinity },
};

const metadataSchema = z.object({
  kind: z.enum(['daily', 'replaced', 'unopened']),
  takenAt: localTimeSchema,
  clientCount: countSchema.optional(),
  /** A copy holds no photo files; the sweep keeps the ones named here. */
  photoNames: z.array(z.string()),
});
type Metadata = z.infer<typeof metadataSchema>;

/** Ordered by `sequence`, not `takenAt`, because the device clock may have been wrong. */
export type DeviceCopy = Metadata & { sequence: number };

type CopyServices = Pick<Services, 'backup' | 'clock' | 'files'>;

const getDirectory = (sequence: number): FilePath => `${COPIES_DIRECTORY}/${sequence}`;
const getDataPath = (sequence: number): FilePath => `${getDirectory(sequence)}/data.json`;
const getMetadataPath = (sequence: number): FilePath => `${getDirectory(sequence)}/metadata.json`;

const listSequences = async (files: Files) =>
  (await files.list(COPIES_DIRECTORY))
    .map(Number)
    .filter(Number.isInteger)
    .sort((a, b) => b - a);

/** Latest first. The metadata is written last, so a directory without it is incomplete. */
export async function listCopies(files: Files): Promise<DeviceCopy[]> {
  const copies: DeviceCopy[] = [];
  for (const sequence of await listSequences(files)) {
    const path = getMetadataPath(sequence);
    if ((await files.sizeOf(path)) === undefined) continue;
    const { data: metadata } = metadataSchema.safeParse(parseJson(await files.readText(path)));
    if (metadata) copies.push({ ...metadata, sequence });
  }
  return copies;
}

export async function writeCopy(
  metadata: Omit<Metadata, 'takenAt'>,
  chunks: readonly Chunk[],
  work: Work,
  services: CopyServices,
): Promise<void> {
  const { clock, files } = services;
  const takenAt = clock.now();
  const [latestSequence = 0] = await listSequences(files);
  const sequence = latestSequence + 1;
  try {
    await writeDataFile(getDataPath(sequence), chunks, work, services);
    await checkSpace(files, 0);
    await files.write(getMetadataPath(sequence), JSON.stringify({ ...metadata, takenAt }));
  } catch (error) {
    // A copy must not use the space that the salon needs in order to save.
    await files.remove(getDirectory(sequence));
    throw error;
  }
}

export function writeSalonCopy(
  kind: 'daily' | 'replaced',
  salon: Salon,
  work: Work,
  services: CopyServices,
): Promise<void> {
  const clientCount = countRows(salon.clients);
  const photoNames = [...photoNamesIn(salon)];
  return writeCopy({ kind, clientCount, photoNames }, splitSalon(salon), work, services);
}

export const readCopy = (copy: DeviceCopy, work: Work, services: CopyServices) =>
  readDataFile(getDataPath(copy.sequence), work, services);

/** A copy is written without validation, to keep the launch fast, so it is repaired on reading. */
export async function readSalonCopy(
  copy: DeviceCopy,
  work: Work,
  services: Services,
): Promise<RepairedSalon> {
  const chunks = await readCopy(copy, scaleProgress(work, 0, 0.5), services);
  const validating = scaleProgress(work, 0.5, 1);
  if (chunks[0]?.schemaVersion === SCHEMA_VERSION) return repairSalon(chunks, validating, services);
  return { salon: await assembleSalon(chunks, validating), invalidRows: [] };
}

/** Removes expired and incomplete copies, and returns the rest. */
export async function pruneCopies({ clock, files }: CopyServices): Promise<DeviceCopy[]> {
  const today = dayOf(clock.now());
  const retained: DeviceCopy[] = [];
  for (const copy of await listCopies(files)) {
    const { maxCount, maxDays } = RETENTION[copy.kind];
    const newerCount = retained.filter(({ kind }) => kind === copy.kind).length;
    const ageInDays = daysBetween(dayOf(copy.takenAt), today);
    if (newerCount < maxCount && ageInDays <= maxDays) retained.push(copy);
  }
  for (const sequence of await listSequences(files)) {
    const isRetained = retained.some((copy) => copy.sequence === sequence);
    if (!isRetained) await files.remove(getDirectory(sequence));
  }
  return retained;
}
