import type { Language } from '@/constants/languages';
import type { Client } from '@/types/client';
import type { Table } from '@/types/salon';

/** Past this many, as after an import, one sort costs less than finding each its place. */
const MOST_INSERTIONS = 200;

/** On Hermes every comparison crosses into the platform, so the order is mended, not made anew. */
function createNameOrder(language: Language) {
  const collator = new Intl.Collator(language, { numeric: true });
  // Kanji say nothing of their sound, so Japanese lists go by furigana. Elsewhere it is a nickname.
  const filedUnder = ({ name, reading }: Client) => (language === 'ja' && reading) || name;
  const compare = (a: Client, b: Client) =>
    collator.compare(filedUnder(a), filedUnder(b)) || (a.id < b.id ? -1 : 1);

  let listed: Table<Client> = {};
  let order: Client[] = [];

  function insert(client: Client) {
    let [low, high] = [0, order.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (compare(order[middle] as Client, client) < 0) low = middle + 1;
      else high = middle;
    }
    order.splice(low, 0, client);
  }

  return (table: Table<Client>): readonly Client[] => {
    if (table === listed) return order;
    const changed = Object.keys({ ...listed, ...table }).filter(
      (key) => listed[key] !== table[key],
    );
    const departed = new Set(changed.flatMap((key) => listed[key] ?? []));
    const arrived = changed
      .flatMap((key) => table[key] ?? [])
      .filter((row) => !departed.delete(row));

    order = order.filter((client) => !departed.has(client));
    if (arrived.length > MOST_INSERTIONS) order = order.concat(arrived).sort(compare);
    else arrived.forEach(insert);
    listed = table;
    return order;
  };
}

const orders: Partial<Record<Language, ReturnType<typeof createNameOrder>>> = {};

/** Every client, in the alphabetical order of a language. */
export const clientsByName = (clients: Table<Client>, language: Language): readonly Client[] =>
  (orders[language] ??= createNameOrder(language))(clients);
