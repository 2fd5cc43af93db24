/** `document/` is kept for good; the system may empty `cache/` whenever the app is closed. */
export type FilePath = `${'document' | 'cache'}/${string}`;

export interface PickedFile {
  name: string;
  size: number;
  /** A copy in the cache, which the caller removes. */
  path: FilePath;
}

export interface Files {
  /** Creates the folders on the way. The file appears whole or not at all. */
  write(path: FilePath, content: string | Uint8Array): Promise<void>;
  /** Like `write`, for content too large to hold in memory. Writes nothing if `produce` rejects. */
  writeIncrementally(
    path: FilePath,
    produce: (append: (bytes: Uint8Array) => void) => Promise<void>,
  ): Promise<void>;
  readText(path: FilePath): Promise<string>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(path: FilePath, offset: number, length: number): Promise<Uint8Array>;
  /** In bytes; undefined when there is no such file. */
  sizeOf(path: FilePath): Promise<number | undefined>;
  /** The names of the files and folders directly inside; none when the folder is missing. */
  list(folder: FilePath): Promise<string[]>;
  /** Both create the folders on the way and replace a file that is already there. */
  copy(from: FilePath, to: FilePath): Promise<void>;
  move(from: FilePath, to: FilePath): Promise<void>;
  /** Removes a file, or a folder with all that it holds. A missing one is fine. */
  remove(path: FilePath): Promise<void>;
  /** In bytes. */
  freeSpace(): Promise<number>;
  /** An address that an image view can load. It is not stable, so never store it. */
  uriOf(path: FilePath): Promise<string>;
  /** Lets her choose any file. Undefined when she backs out. */
  pick(): Promise<PickedFile | undefined>;
}
