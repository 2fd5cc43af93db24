import type { Readable } from 'node:stream';

/** Where the zips are. They pass through as streams and never sit in memory. */
export interface MediaStore {
  /** Resolves once all of it is stored durably, and rejects if the content does. */
  put(key: string, content: AsyncIterable<Buffer>): Promise<void>;
  /** Rejects when there is no such object. */
  get(key: string): Promise<Readable>;
  /** Removes the object, or whatever an unfinished `put` left of it. A missing one is fine. */
  remove(key: string): Promise<void>;
  /** Rejects when the store cannot be used. */
  check(): Promise<void>;
}
