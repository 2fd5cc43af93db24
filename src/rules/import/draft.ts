import type { Encoding } from '@/constants/import';
import type { Client } from '@/types/client';
import type {
  ColumnRole,
  ContactCard,
  DateOrder,
  DateRole,
  ListedClient,
  ListRefusal,
  Sheet,
} from '@/types/import';
import type { Table } from '@/types/salon';
import { finish, stage, type Work } from '@/utils/work';

import type { Refused } from '../salon/rule';
import { assignRole } from './columns/assignRole';
import { samplesOf, tableOf } from './columns/table';
import { type Duplicate, findDuplicates } from './duplicates';
import { sheetOfCards } from './files/cards';
import { isSavedAsText, type ListSource } from './files/readSheets';
import { type OpenedList, openList, openSheet } from './openList';
import { readClients, type Reading, type ReadOptions } from './readClients';

export interface DraftContext extends Omit<ReadOptions, 'orders'> {
  existingClients: Table<Client>;
}

interface DraftInput {
  source: ListSource;
  list: OpenedList;
  orderOverrides?: ReadOptions['orders'];
}

/** A parsed list and what importing it would do. Nothing in it is stored yet. */
export interface ImportDraft extends DraftInput, Reading {
  ok: true;
  duplicates: Map<ListedClient, Duplicate<ListedClient>>;
  /** The first non-empty cells of each column, by column index. */
  columnSamples: string[][];
  /** True when the source is a file whose encoding can be changed. */
  isTextFile: boolean;
}

/** A correction that the user makes to how the list is read. */
export type Revision =
  | { kind: 'encoding'; encoding?: Encoding }
  | { kind: 'sheet'; sheet: Sheet; hasHeadings?: boolean }
  | { kind: 'role'; columnIndex: number; role?: ColumnRole }
  | { kind: 'dateOrder'; role: DateRole; order: DateOrder };

export type DraftResult = ImportDraft | Refused<ListRefusal>;

const SAMPLE_COUNT = 3;

function* buildDraft(input: DraftInput, context: DraftContext): Work<ImportDraft> {
  const { source, list, orderOverrides } = input;
  const { columns, lines } = list.table;
  const options = { ...context, orders: orderOverrides };
  const reading = yield* stage(readClients(list.table, options), 0, 0.75);
  const matching = findDuplicates(context.existingClients, reading.clients, context.region);
  return {
    ok: true,
    source,
    list,
    orderOverrides,
    ...reading,
    duplicates: yield* stage(matching, 0.75, 1),
    columnSamples: columns.map((_, index) => samplesOf(lines, index, SAMPLE_COUNT)),
    isTextFile: isSavedAsText(source),
  };
}

export function* openDraft(source: ListSource, context: DraftContext): Work<DraftResult> {
  const list = yield* stage(openList(source, context.today), 0, 0.4);
  return list.ok ? yield* stage(buildDraft({ source, list }, context), 0.4, 1) : list;
}

/** Changing the encoding or the sheet changes the headings, so both reset the column roles. */
export function* reviseDraft(
  draft: ImportDraft,
  revision: Revision,
  context: DraftContext,
): Work<DraftResult> {
  const { source, list } = draft;
  switch (revision.kind) {
    case 'encoding':
      return yield* openDraft({ ...source, encoding: revision.encoding }, context);
    case 'sheet': {
      const reopened = openSheet(list.sheets, { ...revision, today: context.today });
      return reopened.ok ? yield* buildDraft({ source, list: reopened }, context) : reopened;
    }
    case 'role': {
      const columns = assignRole(list.table.columns, revision.columnIndex, revision.role);
      const table = { ...list.table, columns };
      return yield* buildDraft({ ...draft, list: { ...list, table } }, context);
    }
    case 'dateOrder': {
      const orderOverrides = { ...draft.orderOverrides, [revision.role]: revision.order };
      return yield* buildDraft({ ...draft, orderOverrides }, context);
    }
  }
}

/** Returns the client details in one contact, or undefined when `card` has no name. */
export function readContactCard(card: ContactCard, options: ReadOptions) {
  const table = tableOf(sheetOfCards([card]), options.today);
  return finish(readClients(table, options)).clients[0]?.details;
}
