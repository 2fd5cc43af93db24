import type { Language } from '@/constants/languages';
import type { Client } from '@/types/client';
import type { Table } from '@/types/salon';
import { insertSorted } from '@/utils/sortedList';

import { diffTables } from '../salon/diffTables';

/** Updates incrementally, because on Hermes every `Intl.Collator` comparison is a native call. */
function createNameIndex(language: Language) {
  const collator = new Intl.Collator(language, { numeric: true });
  // Japanese names sort by furigana. In other languages `reading` holds a nickname.
  const getSortKey = ({ name, reading }: Client) => (language === 'ja' && reading) || name;
  const compareNames = (a: Client, b: Client) =>
    collator.compare(getSortKey(a), getSortKey(b)) || (a.id < b.id ? -1 : 1);

  let indexedTable: Table<Client> = {};
  let sortedClients: readonly Client[] = [];

  return (table: Table<Client>): readonly Client[] => {
    if (table === indexedTable) return sortedClients;
    const { added, removed } = diffTables(indexedTable, table);
    const staleClients = new Set(removed);
    const unchangedClients = sortedClients.filter((client) => !staleClients.has(client));
    sortedClients = insertSorted(unchangedClients, added, compareNames);
    indexedTable = table;
    return sortedClients;
  };
}

const nameIndexes: Partial<Record<Language, ReturnType<typeof createNameIndex>>> = {};

/** Every client, in the collation order of `language`. */
export const clientsByName = (clients: Table<Client>, language: Language): readonly Client[] =>
  (nameIndexes[language] ??= createNameIndex(language))(clients);
