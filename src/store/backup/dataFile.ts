// A data file is one JSON document with one chunk per line, so that it can be written, read and
// hashed incrementally. docs/backup-format.md specifies it.
import { z } from 'zod';

import { type Chunk, mergeChunks, validateDocument } from '@/rules/backup/chunks';
import { BackupError } from '@/rules/backup/problem';
import { salonOf, SCHEMA_VERSION } from '@/rules/salon/document';
import type { Services } from '@/services';
import type { Work } from '@/services/backup';
import type { FilePath, Files } from '@/services/files';
import type { Salon, SalonDocument } from '@/types/salon';
import { parseJson } from '@/utils/parseJson';

import { forEachLine } from './forEachLine';
import { forEachWithProgress } from './job';

export type FileServices = Pick<Services, 'backup' | 'files'>;

const HEADER = `{"format":"topcoat-backup","schemaVersion":${SCHEMA_VERSION},"chunks":[\n`;

/** Every release starts the file this way, so that a newer backup is not reported as damaged. */
const VERSION_PATTERN = /^\{\s*"format":\s*"topcoat-backup",\s*"schemaVersion":\s*(\d+)/;
const VERSION_SEARCH_BYTES = 200;

const chunkSchema = z.record(z.string(), z.unknown());

const encodeUtf8 = (text: string) => new TextEncoder().encode(text);
const decodeUtf8 = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

const formatTrailer = async (lineHashes: readonly string[], { backup }: FileServices) =>
  `{"sha256":"${await backup.sha256(encodeUtf8(lineHashes.join('')))}"}]}\n`;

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
    await appendLine(HEADER);
    await forEachWithProgress(chunks, work, (chunk) => appendLine(`${JSON.stringify(chunk)},\n`));
    append(encodeUtf8(await formatTrailer(lineHashes, services)));
  });
}

async function checkVersion(path: FilePath, files: Files) {
  if ((await files.sizeOf(path)) === undefined) throw new BackupError({ code: 'altered' });
  const start = decodeUtf8(await files.readRange(path, 0, VERSION_SEARCH_BYTES));
  const version = VERSION_PATTERN.exec(start)?.[1];
  if (!version) throw new BackupError({ code: 'altered' });
  if (Number(version) > SCHEMA_VERSION) throw new BackupError({ code: 'newer' });
}

/** Returns the chunks once the checksum is verified. Their content is not validated. */
export async function readDataFile(
  path: FilePath,
  work: Work,
  services: FileServices,
): Promise<Chunk[]> {
  await checkVersion(path, services.files);
  const chunks: Chunk[] = [];
  const lineHashes: string[] = [];
  let lastLine = '';
  await forEachLine(path, work, services.files, async (bytes) => {
    lineHashes.push(await services.backup.sha256(bytes));
    lastLine = decodeUtf8(bytes);
    // The header and the trailer are the only lines without a trailing comma.
    if (!lastLine.endsWith(',\n')) return;
    const { data: chunk } = chunkSchema.safeParse(parseJson(lastLine.slice(0, -2)));
    if (!chunk) throw new BackupError({ code: 'altered' });
    chunks.push(chunk);
  });
  const expectedTrailer = await formatTrailer(lineHashes.slice(0, -1), services);
  if (lastLine !== expectedTrailer) throw new BackupError({ code: 'altered' });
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
