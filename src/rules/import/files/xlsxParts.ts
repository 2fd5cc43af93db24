import { Unzip, UnzipInflate } from 'fflate';
import { Parser } from 'saxen';

import { MAX_IMPORT_BYTES } from '@/constants/import';
import { stage, visitPieces, type Work } from '@/utils/work';

/** One XML file of a workbook, in the chunks that it was unpacked in. */
export type Part = Uint8Array[];

const WANTED = /^xl\/(?:workbook|styles|sharedstrings|_rels\/workbook|worksheets\/[^/]+)\.xml/;
const MAX_UNPACKED_BYTES = 3 * MAX_IMPORT_BYTES;
const ZIP_PIECE = 4096;
const XML_PIECE = 16_384;

/** The parts by their lower-case file name. Undefined when they unpack to more than a phone can hold. */
export function* unpack(bytes: Uint8Array): Work<Map<string, Part> | undefined> {
  const parts = new Map<string, Part>();
  let size = 0;
  const zip = new Unzip((file) => {
    if (!WANTED.test(file.name.toLowerCase().replace(/\\/g, '/'))) return;
    const part: Part = [];
    parts.set(partNameOf(file.name), part);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      part.push(chunk);
    };
    file.start();
  });
  zip.register(UnzipInflate);
  yield* visitPieces(bytes, ZIP_PIECE, (piece, isLast) => {
    zip.push(piece, isLast);
    return size <= MAX_UNPACKED_BYTES;
  });
  return size <= MAX_UNPACKED_BYTES ? parts : undefined;
}

export const partNameOf = (path: string): string => path.replace(/.*[/\\]/, '').toLowerCase();

export interface XmlVisitor {
  open(tag: string, attribute: (name: string) => string): void;
  close?(tag: string): void;
  text?(text: string): void;
  hasEnough?(): boolean;
}

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

/** Throws when the XML is malformed or cut short. A part that is missing has nothing to visit. */
export function* walkXml(part: Part | undefined, visitor: XmlVisitor): Work<void> {
  if (!part) return;
  const decoder = new TextDecoder();
  const parser = new Parser()
    .on('openTag', (tag, attributes, decode) =>
      visitor.open(withoutPrefix(tag), (name) => decode(attributes()[name] ?? '')),
    )
    .on('closeTag', (tag) => visitor.close?.(withoutPrefix(tag)))
    .on('text', (text, decode) => visitor.text?.(decode(text)))
    .on('cdata', (text) => visitor.text?.(text));
  const feed = (piece: Uint8Array) => parser.write(decoder.decode(piece, { stream: true }));

  for (const [at, chunk] of part.entries()) {
    yield* stage(visitPieces(chunk, XML_PIECE, feed), at / part.length, (at + 1) / part.length);
    if (visitor.hasEnough?.()) return;
  }
  parser.end();
}
