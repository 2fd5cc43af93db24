import type { ClientTable, Line, Sheet } from '@/types/import';
import type { Day } from '@/types/primitives';

import { cleanCell, meansNothing, oneLine } from '../cells/text';
import { fillInRoles, kindOf, kindOfColumn } from './contents';
import { headingScoreOf, recogniseColumns } from './headings';

/** How far down the headings may be, under a title and the details of an export. */
export const PREAMBLE_LINES = 25;
const SAMPLE_LINES = 40;

const TITLE =
  /\b(?:lists?|lista|clients|clientes|customers|contacts|contatos|export|exported|report)\b|명단|목록|리스트|名簿|一覧|リスト|danh sách|รายชื่อ/i;
const TOTAL =
  /^\s*(?:(?:grand |sub)?totals?(?: geral| (?:of |de )?(?:client|customer|record|row|registro)\w*)?|합 ?계|총계|총 ?인원|총|合計|総計|計|tổng(?: cộng| số)?|รวม(?:ทั้งหมด|ทั้งสิ้น)?)\s*(?:$|[:：(\d])/i;
/** A comment, count, page number or export stamp. It applies only to a row's sole value. */
const FOOTNOTE =
  /^(?:※|# |[\d,.]+ ?(?:(?:client|customer|contact|record|row|registro)e?s?|명|名|件|khách|คน|รายการ)$|(?:page|página|trang|หน้า) \d|(?:exported|generated|printed|gerado|exportado|emitido) |(?:출력일|出力日))/i;

const cellsOf = (line?: Line) => line?.cells.map((cell) => cleanCell(cell)) ?? [];
const filledIn = (line?: Line) => cellsOf(line).filter(Boolean);
const holdsPhone = (line: Line) => filledIn(line).some((cell) => kindOf(cell) === 'phone');

/** The first filled cells of a column. */
export function samplesOf(lines: readonly Line[], at: number, count = SAMPLE_LINES): string[] {
  const samples: string[] = [];
  for (let row = 0; row < lines.length && samples.length < count; row++) {
    const typed = lines[row]?.cells[at];
    const cell = typed && cleanCell(typed);
    if (cell) samples.push(cell);
  }
  return samples;
}

/** The row near the top that names the most columns. With a score of 0 there is none. */
export function findHeadings(lines: readonly Line[]): { at: number; score: number } {
  const top = lines.slice(0, PREAMBLE_LINES);
  const isOneColumn = top.filter((line) => filledIn(line).length > 1).length * 2 < top.length;
  let best = { at: -1, score: 0 };
  top.forEach((line, at) => {
    const cells = filledIn(line);
    const score = headingScoreOf(cells);
    if (score <= best.score) return;
    // One known word may also be a title, or a note about a client who has no phone.
    const isConvincing =
      score > 1 || ((cells.length > 1 || isOneColumn) && !top.slice(0, at).some(holdsPhone));
    if (isConvincing) best = { at, score };
  });
  return best;
}

function countTitles(lines: readonly Line[]): number {
  const firstFull = lines.slice(0, PREAMBLE_LINES).findIndex((line) => filledIn(line).length > 1);
  const [above, below] = [lines[firstFull - 1], lines[firstFull]];
  if (above && below && firstFull <= 2 && below.number > above.number + 1) return firstFull;
  const isTitle = (line: Line) => filledIn(line).length === 1 && TITLE.test(line.cells.join(' '));
  return Math.max(
    lines.slice(0, PREAMBLE_LINES).findIndex((line) => !isTitle(line)),
    0,
  );
}

/** Headings in words that are not known still stand out, above columns of phones or dates. */
function standsOut([first, ...rest]: readonly Line[]): boolean {
  const cells = cellsOf(first);
  if (cells.some((cell) => /\d{2}/.test(cell))) return false;
  const overData = cells.filter((_, at) => {
    const kind = kindOfColumn(samplesOf(rest, at));
    return kind === 'phone' || kind === 'date';
  });
  return overData.length > 0 && overData.every((cell) => !meansNothing(cell));
}

/** A heading merged over two rows is stored in the upper one. */
function headingsAt(lines: readonly Line[], at: number): string[] {
  const [above, line] = [lines[at - 1], lines[at]];
  const isUpperRow =
    above?.number === (line?.number ?? 0) - 1 && headingScoreOf(filledIn(above)) > 0;
  const upper = isUpperRow && filledIn(above).length > 1 ? cellsOf(above) : [];
  const own = cellsOf(line);
  return (own.length > upper.length ? own : upper).map(
    (_, column) => own[column] || upper[column] || '',
  );
}

function isClientLine({ cells }: Line, headingLine?: Line): boolean {
  const isRepeat = headingLine?.cells.every((heading, at) => heading === cells[at]);
  const [first = '', ...others] = cells.map((cell) => cell.trim()).filter(Boolean);
  const isFootnote = others.length === 0 && FOOTNOTE.test(first);
  return !isRepeat && !isFootnote && !TOTAL.test(first);
}

/** `hasHeadings` is her own answer, for when the guess was wrong. */
export function tableOf({ lines, roles }: Sheet, today: Day, hasHeadings?: boolean): ClientTable {
  if (roles) {
    return { hasHeadings: false, columns: roles.map((role) => ({ heading: '', role })), lines };
  }
  const found = findHeadings(lines);
  const top = found.score > 0 ? found.at : countTitles(lines);
  hasHeadings ??= found.score > 0 || standsOut(lines.slice(top, top + SAMPLE_LINES));

  const headingLine = hasHeadings ? lines[top] : undefined;
  const body = lines.slice(top).filter((line) => isClientLine(line, headingLine));
  const named = recogniseColumns(hasHeadings ? headingsAt(lines, top) : []);
  const width = body.reduce((widest, { cells }) => Math.max(widest, cells.length), named.length);
  const sampled = Array.from({ length: width }, (_, at) => {
    const { heading = '', role } = named[at] ?? {};
    return { heading: oneLine(heading), role, cells: samplesOf(body, at) };
  });
  return { hasHeadings, columns: fillInRoles(sampled, today), lines: body };
}
