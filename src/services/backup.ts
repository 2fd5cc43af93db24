import type { ZipEntry } from '@/rules/backup/zipEntries';

import type { FilePath } from './files';

/** Lets the caller follow, and stop, something that may take minutes. */
export interface Work {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

export interface Zip {
  /** Zips what a folder holds, without the folder's own name. */
  pack(folder: FilePath, zip: FilePath, work: Work): Promise<void>;
  /** Rejects when the file is not a whole zip. */
  list(zip: FilePath): Promise<ZipEntry[]>;
  unpack(zip: FilePath, folder: FilePath, work: Work): Promise<void>;
}

/** Somewhere outside the app that a finished backup goes. */
export interface BackupTarget {
  /** `unknown` when only she can tell whether it arrived. */
  save(zip: FilePath): Promise<'saved' | 'unknown'>;
}

export interface BackupServices {
  zip: Zip;
  /** In lower-case hexadecimal. */
  sha256(bytes: Uint8Array): Promise<string>;
  targets: Record<'drive' | 'file', BackupTarget>;
}
