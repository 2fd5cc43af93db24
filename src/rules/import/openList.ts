import { IMPORT_LIMITS } from '@/constants/import';
import type { ClientTable, ListRefusal, Sheet } from '@/types/import';
import type { Day } from '@/types/primitives';
import type { Work } from '@/utils/work';

import { refuse, type Refused } from '../salon/rule';
import { findHeadings, tableOf } from './columns/table';
import { isCutShort } from './files/lines';
import { type ListSource, readSheets } from './files/readSheets';

export interface OpenedList {
  ok: true;
  /** Every sheet that has something on it. */
  sheets: Sheet[];
  sheet: Sheet;
  table: ClientTable;
}

interface SheetChoice {
  sheet: Sheet;
  today: Day;
  hasHeadings?: boolean;
}

export function openSheet(sheets: Sheet[], choice: SheetChoice): OpenedList | Refused<ListRefusal> {
  const { sheet, today, hasHeadings } = choice;
  if (isCutShort(sheet.lines)) return refuse({ code: 'tooManyRows' });
  const table = tableOf(sheet, today, hasHeadings);
  if (table.lines.length > IMPORT_LIMITS.rows) return refuse({ code: 'tooManyRows' });
  return table.lines.length > 0 ? { ok: true, sheets, sheet, table } : refuse({ code: 'empty' });
}

function likelihoodOf({ lines }: Sheet): number {
  const { at, score } = findHeadings(lines);
  return at === lines.length - 1 ? -1 : score;
}

/** Finds the rows and columns of a list, on the sheet that looks most like clients. */
export function* openList(source: ListSource, today: Day): Work<OpenedList | Refused<ListRefusal>> {
  let read: Sheet[] | ListRefusal;
  try {
    read = yield* readSheets(source);
  } catch {
    return refuse({ code: 'damaged' });
  }
  if (!Array.isArray(read)) return refuse(read);

  const sheets = read.filter(({ lines }) => lines.length > 0);
  if (sheets.length === 0) return refuse({ code: 'empty' });
  const sheet = sheets.reduce((best, each) =>
    likelihoodOf(each) > likelihoodOf(best) ? each : best,
  );
  return openSheet(sheets, { sheet, today });
}
