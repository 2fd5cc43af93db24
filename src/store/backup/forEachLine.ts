import type { Work } from '@/services/backup';
import type { FilePath, Files } from '@/services/files';
import { sumBy } from '@/utils/sum';

import { forEachWithProgress } from './job';

const BLOCK_BYTES = 128 * 1024;
const LINE_FEED = 0x0a;

function concatBytes(segments: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(segments, ({ length }) => length));
  let offset = 0;
  for (const segment of segments) {
    bytes.set(segment, offset);
    offset += segment.length;
  }
  return bytes;
}

/** Reads the file block by block. Each line is passed with its line feed, if it has one. */
export async function forEachLine(
  path: FilePath,
  work: Work,
  files: Files,
  processLine: (line: Uint8Array) => Promise<void>,
): Promise<void> {
  const blockCount = Math.ceil(((await files.sizeOf(path)) ?? 0) / BLOCK_BYTES);
  const offsets = Array.from({ length: blockCount }, (_, index) => index * BLOCK_BYTES);
  let partialLine: Uint8Array[] = [];

  await forEachWithProgress(offsets, work, async (offset) => {
    let block = await files.readRange(path, offset, BLOCK_BYTES);
    for (let end = block.indexOf(LINE_FEED); end !== -1; end = block.indexOf(LINE_FEED)) {
      await processLine(concatBytes([...partialLine, block.subarray(0, end + 1)]));
      partialLine = [];
      block = block.subarray(end + 1);
    }
    if (block.length > 0) partialLine.push(block);
  });
  if (partialLine.length > 0) await processLine(concatBytes(partialLine));
}
