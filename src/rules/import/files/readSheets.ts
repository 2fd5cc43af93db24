import { Buffer } from 'buffer';

import { detect } from 'chardet';
import iconv from 'iconv-lite';

import { type Encoding, MAX_IMPORT_BYTES } from '@/constants/import';
import type { ContactCard, ListRefusal, Sheet } from '@/types/import';
import { stage, visitPieces, type Work } from '@/utils/work';

import { sheetOfCards } from './cards';
import { readDelimited } from './delimited';
import { isVcard, readVcards } from './vcard';
import { readWorkbook } from './xlsx';

/** `encoding` is her own choice, for when the names came out garbled. */
export type ListSource =
  { bytes: Uint8Array; encoding?: Encoding } | { text: string } | { cards: readonly ContactCard[] };

const CHUNK_SIZE = 16_384;
const ZIP = 'PK\x03\x04';
/** Also the wrapper around a workbook that has a password. */
const OLD_OFFICE = '\xd0\xcf\x11\xe0';
const OTHER_FILE = /^(?:%PDF|\x89PNG|\xff\xd8\xff|GIF8|RIFF|[^]{4}ftyp|Rar!|SQLite |\{\\rtf)/;
const MARKUP = /^\s*(?:<(?:\?xml|!doctype|html|head|meta|style|table)|\[?\s*\{\s*")/i;

const startOf = (bytes: Uint8Array) => String.fromCharCode(...bytes.subarray(0, 8));

export const isSavedAsText = (source: ListSource): boolean =>
  'bytes' in source && !startOf(source.bytes).startsWith(ZIP);

/** chardet takes seconds per megabyte, so it gets one chunk, starting near the first non-ASCII byte. */
function getSample(bytes: Uint8Array): Uint8Array {
  const index = Math.max(
    bytes.findIndex((byte) => byte > 0x7f),
    0,
  );
  const start = index - (index % 1024);
  return bytes.subarray(start, start + CHUNK_SIZE);
}

/** Decodes in chunks, because a vCard file with photos can be tens of megabytes. */
function* decodeBytes(bytes: Uint8Array, encoding?: Encoding): Work<string> {
  const decoder = iconv.getDecoder(encoding ?? String(detect(getSample(bytes))));
  const chunks: string[] = [];
  yield* visitPieces(bytes, CHUNK_SIZE, (chunk) => chunks.push(decoder.write(Buffer.from(chunk))));
  return chunks.join('') + (decoder.end() ?? '');
}

function* readText(saved: string): Work<Sheet[] | ListRefusal> {
  const text = saved.replace(/^\ufeff/, '').replace(/\r\r?\n|[\r\u2028]/g, '\n');
  if (isVcard(text)) return [sheetOfCards(yield* readVcards(text))];
  if (MARKUP.test(text.slice(0, 200))) return { code: 'notAList' };
  return [{ name: '', lines: yield* readDelimited(text) }];
}

/** Throws when a file is damaged. What a file is comes from its content, as names often mislead. */
export function* readSheets(source: ListSource): Work<Sheet[] | ListRefusal> {
  if ('cards' in source) return [sheetOfCards(source.cards)];
  const { length } = 'text' in source ? source.text : source.bytes;
  if (length > MAX_IMPORT_BYTES) return { code: 'tooLarge' };
  if ('text' in source) return yield* readText(source.text);

  const start = startOf(source.bytes);
  if (start.startsWith(ZIP)) return yield* readWorkbook(source.bytes);
  if (start.startsWith(OLD_OFFICE)) return { code: 'oldExcel' };
  if (OTHER_FILE.test(start)) return { code: 'notAList' };
  const text = yield* stage(decodeBytes(source.bytes, source.encoding), 0, 0.5);
  return yield* stage(readText(text), 0.5, 1);
}
