// A data file is one JSON document with one chunk per line, so that it can be written, read and
// hashed incrementally. docs/backup-format.md specifies it.
import { z } from 'zod';

import { type Chunk, mergeChunks, validateDocument } from '@/rules/backup/chunks';
import { BackupError } from '@/rules/backup/problem';
import { salonOf, SCHEMA_VERSION } from '@/rules/salon/document';
import type { Services } from '@/services';
import type { Work } from '@/services/backup';
import type { FilePath } from '@/services/files';
import type { Salon, SalonDocument } from '@/types/salon';
import { parseJson } from '@/utils/parseJson';

import { forEachLine } from './forEachLine';
import { forEachWithProgress } from './job';

export type FileServices = Pick<Services, 'backup' | 'files'>;

/** Every release starts the file this way, so that a newer backup is not reported as damaged. */
const VERSION_PATTERN =
  /^\s*\{\s*"format"\s*:\s*"topcoat-backup"\s*,\s*"schemaVersion"\s*:\s*(\d+)/;
const VERSION_SEARCH_BYTES = 200;

/** A reformatted file cannot be parsed line by line, so all of it must fit in memory. */
const MAX_REFORMATTED_BYTES = 64 * 1024 ** 2;

const chunksSchema = z.array(z.record(z.string(), z.unknown()));
const dataFileSchema = z.object({ schemaVersion: z.int(), chunks: chunksSchema });

const encodeUtf8 = (text: string) => new TextEncoder().encode(text);
const decodeUtf8 = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

const formatHeader = (schemaVersion: number) =>
  `{"format":"topcoat-backup","schemaVersion":${schemaVersion},"chunks":[\n`;
const formatChunk = (chunk: Chunk) => `${JSON.stringify(chunk)},\n`;
const formatTrailer = (checksum: string) => `{"sha256":"${checksum}"}]}\n`;

const computeChecksum = (lineHashes: readonly string[], { backup }: FileServices) =>
  backup.sha256(encodeUtf8(lineHashes.join('')));

export function writeDataFile(
  path: FilePath,
  chunks: readonly Chunk[],
  work: Work,
  services: FileServices,
): Promise<void> {
  return services.files.writeIncrementally(path, async (append) => {
    const lineHashes: string[] = [];
    async function appendLine(line: string) {
      const bytes = encodeUtf8(line);
      lineHashes.push(await services.backup.sha256(bytes));
      append(bytes);
    }
    await appendLine(formatHeader(SCHEMA_VERSION));
    await forEachWithProgress(chunks, work, (chunk) => appendLine(formatChunk(chunk)));
    append(encodeUtf8(formatTrailer(await computeChecksum(lineHashes, services))));
  });
}

/** Throws unless `fileStart` names a schema version that this app can read. */
function parseVersion(fileStart: string): number {
  const version = Number(VERSION_PATTERN.exec(fileStart)?.[1]);
  if (!version) throw new BackupError({ code: 'altered' });
  if (version > SCHEMA_VERSION) throw new BackupError({ code: 'newer' });
  return version;
}

/** Returns undefined unless the file is byte for byte what `writeDataFile` wrote. */
async function readOriginalFile(path: FilePath, work: Work, services: FileServices) {
  const chunks: unknown[] = [];
  const lineHashes: string[] = [];
  let lastLine = '';
  await forEachLine(path, work, services.files, async (bytes) => {
    lineHashes.push(await services.backup.sha256(bytes));
    lastLine = decodeUtf8(bytes);
    // The header and the trailer are the only lines without a trailing comma.
    if (lastLine.endsWith(',\n')) chunks.push(parseJson(lastLine.slice(0, -2)));
  });
  const checksum = await computeChecksum(lineHashes.slice(0, -1), services);
  return lastLine === formatTrailer(checksum) ? chunksSchema.safeParse(chunks).data : undefined;
}

/** Returns undefined unless the file differs from the original only in its JSON formatting. */
async function readReformattedFile(path: FilePath, work: Work, services: FileServices) {
  const { backup, files } = services;
  if (((await files.sizeOf(path)) ?? 0) > MAX_REFORMATTED_BYTES) return undefined;
  const { data } = dataFileSchema.safeParse(parseJson(decodeUtf8(await files.readBytes(path))));
  if (!data) return undefined;

  const chunks = data.chunks.slice(0, -1);
  const lineHashes = [await backup.sha256(encodeUtf8(formatHeader(data.schemaVersion)))];
  await forEachWithProgress(chunks, work, async (chunk) => {
    lineHashes.push(await backup.sha256(encodeUtf8(formatChunk(chunk))));
  });
  const checksum = await computeChecksum(lineHashes, services);
  return data.chunks.at(-1)?.sha256 === checksum ? chunks : undefined;
}

/** Returns the chunks once the checksum is verified. Their content is not validated. */
export async function readDataFile(
  path: FilePath,
  work: Work,
  services: FileServices,
): Promise<Chunk[]> {
  const { files } = services;
  if ((await files.sizeOf(path)) === undefined) throw new BackupError({ code: 'altered' });
  const start = decodeUtf8(await files.readRange(path, 0, VERSION_SEARCH_BYTES));
  const hasOriginalHeader = start.startsWith(formatHeader(parseVersion(start)));
  const originalChunks = hasOriginalHeader
    ? await readOriginalFile(path, work, services)
    : undefined;
  const chunks = originalChunks ?? (await readReformattedFile(path, work, services));
  if (!chunks) throw new BackupError({ code: 'altered' });
  return chunks;
}

/** The inverse of `splitSalon`, with migration and validation. */
export async function assembleSalon(chunks: readonly Chunk[], work: Work): Promise<Salon> {
  const [emptyDocument] = chunks;
  // A migration may relate rows of different tables, so it needs the whole document.
  if (emptyDocument?.schemaVersion !== SCHEMA_VERSION) {
    return salonOf(validateDocument(mergeChunks(chunks)));
  }
  const validated: SalonDocument[] = [];
  await forEachWithProgress(chunks, work, (chunk) =>
    validated.push(validateDocument({ ...emptyDocument, ...chunk })),
  );
  return salonOf(mergeChunks(validated) as SalonDocument);
}
