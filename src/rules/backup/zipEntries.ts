import { sumBy } from '@/utils/sum';

import { BackupError } from './problem';

export const DATA_FILE = 'topcoat-backup.json';

const MB = 1024 ** 2;

/** The records and each photo are loaded into memory, so they have separate limits. */
export const BACKUP_LIMITS = {
  totalBytes: 16 * 1024 * MB,
  dataBytes: 200 * MB,
  photoBytes: 50 * MB,
  files: 200_000,
};

export interface ZipEntry {
  path: string;
  /** Unpacked, as the zip claims it to be. */
  size: number;
  isEncrypted?: boolean;
}

export function checkSize(bytes: number, limit: number): void {
  if (bytes > limit) throw new BackupError({ code: 'tooLarge', bytes: limit });
}

const namesIn = (path: string) => path.split(/[/\\]/);

const leavesFolder = (path: string) =>
  /^([/\\]|[a-z]:)/i.test(path) || namesIn(path).includes('..');

/**
 * Judges a zip by its list of files, before any is unpacked. `root` is the folder that holds the
 * data file: a backup that was unpacked and zipped again on a computer is a level or two down.
 */
export function checkEntries(entries: readonly ZipEntry[]): { root: string; bytes: number } {
  if (entries.some(({ path }) => leavesFolder(path))) throw new BackupError({ code: 'unsafePath' });

  const [data, another] = entries.filter(({ path }) => namesIn(path).at(-1) === DATA_FILE);
  if (!data) throw new BackupError({ code: 'foreign' });
  if (another) throw new BackupError({ code: 'several' });
  if (data.isEncrypted) throw new BackupError({ code: 'locked' });

  if (entries.length > BACKUP_LIMITS.files) {
    throw new BackupError({ code: 'tooManyFiles', limit: BACKUP_LIMITS.files });
  }
  const bytes = sumBy(entries, ({ size }) => size);
  checkSize(bytes, BACKUP_LIMITS.totalBytes);
  checkSize(data.size, BACKUP_LIMITS.dataBytes);
  return { root: data.path.slice(0, -DATA_FILE.length), bytes };
}
