import type { Client } from '@/types/client';
import type { ColumnRole } from '@/types/import';
import type { Salon } from '@/types/salon';
import { type CsvCell, toCsv } from '@/utils/csv';
import { dayOf } from '@/utils/days';

import { clientsByName } from '../client/nameOrder';
import { stampCardOf } from '../loyalty/stamps';
import { lastVisitOf } from '../visits';
import { writeTagList } from './cells/tagList';

const tick = (isSet?: boolean) => (isSet ? '✓' : undefined);

/** An import takes a leading apostrophe for a spreadsheet's guard, so one of her own is doubled. */
const guarded = (cell: CsvCell) => (typeof cell === 'string' ? cell.replace(/^'/, "''") : cell);

const CELLS = {
  name: (client) => client.name,
  reading: (client) => client.reading,
  // Grouped, since a spreadsheet drops the leading zero of a bare number.
  phone: (client) =>
    client.phone?.replace(/^(\d{3})(\d{0,8}?)(\d{4})$/, '$1 $2 $3').replace('  ', ' '),
  // A spreadsheet would turn a bare 03-04 into a date, and in most countries into 3 April.
  birthday: (client) => client.birthday && `--${client.birthday}`,
  tags: (client) => writeTagList(client.styleTags),
  cautions: (client) => writeTagList(client.cautionTags),
  preferences: (client) => client.preferences,
  notes: (client) => client.notes,
  vip: (client) => tick(client.isVip),
  balance: (client) => ({ minor: client.balance }),
  stamps: (client, salon) => stampCardOf(salon, client.id).stamps,
  lastVisit: (client, salon) => dayOf(lastVisitOf(salon, client.id)?.start ?? ''),
  revisitDays: (client) => client.revisitDays,
  noShows: (client) => client.noShowCount,
  doNotPost: (client) => tick(client.doNotPost),
} satisfies Partial<Record<ColumnRole, (client: Client, salon: Salon) => CsvCell>>;

const ROLES = Object.keys(CELLS) as (keyof typeof CELLS)[];

/** The client list as a file that imports back the same. */
export function clientListCsv(
  salon: Salon,
  { labels, decimalMark }: { labels: Record<ColumnRole, string>; decimalMark: string },
): string {
  const { language, currency } = salon.settings;
  const rows = clientsByName(salon.clients, language).map((client) =>
    ROLES.map((role) => guarded(CELLS[role](client, salon))),
  );
  return toCsv([ROLES.map((role) => labels[role]), ...rows], { currency, decimalMark });
}
