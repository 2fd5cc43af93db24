import { CLIENT_LIMITS } from '@/constants/clients';
import type { Currency } from '@/constants/currencies';
import { IMPORT_LIMITS } from '@/constants/import';
import type {
  ClientTable,
  Column,
  ColumnRole,
  DateOrder,
  DateRole,
  Line,
  ListedClient,
  Problem,
} from '@/types/import';
import type { Day } from '@/types/primitives';
import { stage, visitEach, type Work } from '@/utils/work';

import { type DateColumn, studyDates } from './cells/dateColumn';
import { createPhoneReader } from './cells/phones';
import { cleanCell, meansNothing } from './cells/text';
import { hasVietnameseNames, roleOfHeading } from './columns/headings';
import { readNames, readPhone } from './rows/identity';
import { type ColumnsByRole, createRowReader } from './rows/rowReader';
import * as values from './rows/values';

export interface ReadOptions {
  today: Day;
  currency: Currency;
  region?: string;
  /** Where she has overruled the order that a column's values and her region suggest. */
  orders?: Partial<Record<DateRole, DateOrder>>;
  /** What to call each field in the notes. Without them the file's own headings are used. */
  labels?: Record<ColumnRole, string>;
}

export interface Reading {
  clients: ListedClient[];
  problems: Problem[];
  /** The order used, for each column in which it makes a difference. */
  orders: Partial<Record<DateRole, DateOrder>>;
}

function groupByRole(columns: readonly Column[]): ColumnsByRole {
  const headings = columns.map(({ heading }) => heading.toLowerCase().replace(/type$/, 'label'));
  const byRole: ColumnsByRole = {};
  columns.forEach(({ heading, role }, at) => {
    if (!role) return;
    const labelAt = /value$/i.test(heading)
      ? headings.indexOf(heading.toLowerCase().replace(/value$/, 'label'))
      : -1;
    const isPlain = heading === '' || roleOfHeading(heading) === role;
    (byRole[role] ??= []).push({ heading, role, at, labelAt, isPlain });
  });
  return byRole;
}

/** A template's unused row holds no more than its number and an unticked box. */
function isUnused({ cells }: Line): boolean {
  const filled = cells.map((cell) => cleanCell(cell)).filter(Boolean);
  return filled.length > 0 && filled.every((cell) => /^\d{1,5}$/.test(cell) || meansNothing(cell));
}

const isVipTag = (tag: string) => /^vip$/i.test(tag);

export function* readClients(table: ClientTable, options: ReadOptions): Work<Reading> {
  const { today, currency, region, labels } = options;
  const columns = groupByRole(table.columns);
  const phones = createPhoneReader(region);
  const isVietnamese = hasVietnameseNames(table.columns);

  function* study(role: DateRole): Work<DateColumn> {
    const cells: string[] = [];
    const gather = (line: Line) =>
      cells.push(values.dateTextOf(createRowReader(line, columns), role));
    if (columns[role]) yield* stage(visitEach(table.lines, gather), 0, 0.5);
    const heading = columns[role]?.[0]?.heading ?? '';
    return yield* stage(
      studyDates(cells, { heading, region, order: options.orders?.[role] }),
      0.5,
      1,
    );
  }
  const birthdays = yield* stage(study('birthday'), 0, 0.2);
  const visits = yield* stage(study('lastVisit'), 0.2, 0.3);

  const clients: ListedClient[] = [];
  const problems: Problem[] = [];
  function readLine(line: Line): void {
    const row = createRowReader(line, columns, labels);
    const { name, reading } = readNames(row, isVietnamese);
    if (name !== '') {
      const tags = values.readTags(row, 'tags');
      // Apps with no VIP column keep it as a tag or a group.
      const styleTags = columns.vip ? tags : tags.filter((tag) => !isVipTag(tag));
      const details = {
        name,
        reading,
        phone: readPhone(row, phones),
        birthday: values.readBirthday(row, birthdays),
        styleTags,
        cautionTags: values.readTags(row, 'cautions'),
        isVip: values.readTick(row, 'vip', region) ?? styleTags.length < tags.length,
        doNotPost: values.readTick(row, 'doNotPost', region),
        revisitDays: values.readCount(row, 'revisitDays', CLIENT_LIMITS.revisitDays),
        noShowCount: values.readCount(row, 'noShows', CLIENT_LIMITS.noShows),
        preferences: values.readProse(row, 'preferences'),
      };
      clients.push({
        row: line.number,
        balance: values.readBalance(row, currency),
        stamps: values.readCount(row, 'stamps', IMPORT_LIMITS.stamps),
        lastVisit: values.readLastVisit(row, visits, today),
        // Last, so that it takes in whatever the other fields could not.
        details: { ...details, notes: values.readProse(row, 'notes', [...row.kept]) },
      });
    } else if (!isUnused(line)) row.flag('name', 'noName', line.cells.filter(Boolean).join(', '));
    for (const problem of row.problems) problems.push({ ...problem, name });
  }
  yield* stage(visitEach(table.lines, readLine), 0.3, 1);
  return { clients, problems, orders: { birthday: birthdays.order, lastVisit: visits.order } };
}
