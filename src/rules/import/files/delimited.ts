import Papa from 'papaparse';

import type { Line } from '@/types/import';
import { finish, type Work } from '@/utils/work';

import { findHeadings } from '../columns/table';
import { collectLines } from './lines';
import { isTypedList, readTypedList } from './typedList';

/** A comma is the likeliest to be part of a value, so it loses a tie to the three before it. */
const SEPARATORS = ['\t', ';', '|', ',', '，', '、'];
const SAMPLE_LENGTH = 20_000;
const PIECE_LENGTH = 20_000;
/** Excel's hint at the separator, and the fence around text copied from a chat. */
const NOT_A_ROW = /^(?:"?sep=.*|```\w*)$/gim;

/**
 * Splits text into runs of whole rows, with its quotes as a strict parser wants them. Left as it is,
 * a quote that never closes, as in `"Bee" Smith`, would swallow all the clients below it.
 */
function* piecesOf(text: string, separator: string): Generator<{ piece: string; end: number }> {
  const edge = `[${separator}\\n]`;
  const quotedOrBreak = new RegExp(
    `(?<=^|${edge}) *(?:("[^"]*(?:""[^"]*)*") *(?=${edge}|$)|("[^${separator}\\n]*))|\\n`,
    'g',
  );
  let [piece, copied] = ['', 0];
  for (let match = quotedOrBreak.exec(text); match; match = quotedOrBreak.exec(text)) {
    const [, quoted, stray] = match;
    piece += text.slice(copied, match.index);
    copied = quotedOrBreak.lastIndex;
    if (quoted) piece += quoted;
    else if (stray) piece += `"${stray.replace(/"/g, '""')}"`;
    else if (piece.length < PIECE_LENGTH) piece += '\n';
    else {
      yield { piece, end: copied };
      piece = '';
    }
  }
  yield { piece: piece + text.slice(copied), end: text.length };
}

function* split(text: string, delimiter: string): Work<Line[]> {
  const { lines, add, isFull } = collectLines();
  let number = 0;
  for (const { piece, end } of piecesOf(text, delimiter)) {
    const rows = Papa.parse<string[]>(piece, { delimiter, newline: '\n' }).data;
    for (const cells of rows) add(++number, cells);
    if (isFull()) break;
    yield end / (text.length || 1);
  }
  return lines;
}

/** The separator that gives the most known headings, and then the most rows of one width. */
function fitOf(lines: readonly Line[]): number {
  const rowsByWidth = new Map<number, number>();
  for (const { cells } of lines) {
    if (cells.length > 1) rowsByWidth.set(cells.length, (rowsByWidth.get(cells.length) ?? 0) + 1);
  }
  const evenShare = Math.max(0, ...rowsByWidth.values()) / (lines.length + 1);
  const { at, score } = findHeadings(lines);
  const splitsHeadings = (lines[at]?.cells.length ?? 0) > 1;
  return (splitsHeadings ? score : 0) + evenShare;
}

export function* readDelimited(saved: string): Work<Line[]> {
  const text = saved.replace(NOT_A_ROW, '');
  const sample = text.slice(0, SAMPLE_LENGTH);
  let best = { separator: '\t', fit: 0, lines: finish(split(sample, '\t')) };
  for (const separator of SEPARATORS.filter((each) => sample.includes(each))) {
    const lines = finish(split(sample, separator));
    const fit = fitOf(lines);
    if (fit > best.fit) best = { separator, fit, lines };
    yield 0;
  }
  const hasNoColumns = best.fit < 1 && isTypedList(best.lines);
  return yield* hasNoColumns ? readTypedList(text) : split(text, best.separator);
}
