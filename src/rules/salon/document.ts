import { schemaVersion } from '@/constants/schema.json';
import type { Row, Salon, SalonDocument, Table, TableName, Tables } from '@/types/salon';
import type { Settings } from '@/types/settings';

import { pageKeyOf, TABLE_NAMES } from './layout';
import { allRows } from './queries';

export const SCHEMA_VERSION = schemaVersion;

const forEachTable = <Value>(valueOf: (name: TableName) => Value) =>
  Object.fromEntries(TABLE_NAMES.map((name) => [name, valueOf(name)])) as Record<TableName, Value>;

export const emptySalon = (settings: Settings): Salon => ({
  ...forEachTable(() => ({})),
  settings,
});

export function salonOf(document: SalonDocument): Salon {
  const tables = forEachTable((name) => {
    const pages: Record<string, Row<TableName>[]> = {};
    for (const row of document[name]) (pages[pageKeyOf(name, row)] ??= []).push(row);
    return pages as Table<unknown>;
  });
  return { ...(tables as Tables), settings: document.settings };
}

export const documentOf = (salon: Salon) =>
  ({
    schemaVersion: SCHEMA_VERSION,
    settings: salon.settings,
    ...forEachTable((name) => allRows<unknown>(salon[name])),
  }) as SalonDocument;
