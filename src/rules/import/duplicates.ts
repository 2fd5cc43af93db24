import type { Client } from '@/types/client';
import type { ImportedClient } from '@/types/import';
import type { Table } from '@/types/salon';
import { foldText } from '@/utils/foldText';
import { memoizeByReference } from '@/utils/memoize';
import { stage, visitEach, type Work } from '@/utils/work';

import { digitsOf, MIN_PHONE_DIGITS } from '../phone';
import { allRows } from '../salon/queries';
import { createPhoneReader } from './cells/phones';

type Person = ImportedClient['details'];

/** She is a client already, or higher up in the same list. */
export type Duplicate<Listed> = { client: Client } | { earlier: Listed };

/** Past this many, a shared number is a filler such as 000-0000 and says nothing. */
const MOST_COMPARED = 10;

const keysOf = memoizeByReference(({ name, phone }: Person) => ({
  // Accents count where there is no phone to go by: Hoa and Hòa are two women.
  name: name.toLowerCase().replace(/\s/g, ''),
  ending: phone && digitsOf(phone).slice(-MIN_PHONE_DIGITS),
}));

/** "Minji Kim", "Kim Minji" and "minji" may be one person. A mother and her daughter are two. */
function areNamesAlike(one: Person, other: Person): boolean {
  const [a = [], b = []] = [one, other].map(({ name }) => foldText(name).split(/[ ,]+/));
  const isWithin = (few: string[], many: string[]) => few.every((word) => many.includes(word));
  return a.join('') === b.join('') || isWithin(a, b) || isWithin(b, a);
}

const disagree = <Value>(a?: Value, b?: Value) => !!a && !!b && a !== b;

const contentOf = ({ details, balance, stamps, lastVisit }: ImportedClient) =>
  JSON.stringify([details, balance, stamps, lastVisit]);

function createIndex<Item>() {
  const groups = new Map<string | undefined, Item[]>();
  return {
    get: (key?: string) => groups.get(key) ?? [],
    add(key: string | undefined, item: Item) {
      if (key !== undefined && !groups.get(key)?.push(item)) groups.set(key, [item]);
    },
  };
}

export function* findDuplicates<Listed extends ImportedClient>(
  clients: Table<Client>,
  listed: readonly Listed[],
  region?: string,
): Work<Map<Listed, Duplicate<Listed>>> {
  const phones = createPhoneReader(region);
  const sharePhone = (a: Person, b: Person) =>
    !!a.phone && !!b.phone && phones.areSame(a.phone, b.phone);
  const bothKeysOf = (person: Person) => `${keysOf(person).name} ${keysOf(person).ending ?? ''}`;

  const [byName, byEnding, byBoth] = [
    createIndex<Client>(),
    createIndex<Client>(),
    createIndex<Client>(),
  ];
  const indexing = visitEach(allRows(clients), (client) => {
    byName.add(keysOf(client).name, client);
    byEnding.add(keysOf(client).ending, client);
    byBoth.add(bothKeysOf(client), client);
  });
  yield* stage(indexing, 0, 0.3);

  function findClient(person: Person): Client | undefined {
    const { name, ending } = keysOf(person);
    const sharers = byEnding.get(ending).slice(0, MOST_COMPARED);
    const namesakes = ending ? byBoth.get(`${name} `) : byName.get(name);
    return (
      byBoth.get(bothKeysOf(person)).find((client) => sharePhone(client, person)) ??
      sharers.find((client) => areNamesAlike(client, person) && sharePhone(client, person)) ??
      namesakes.find((client) => !disagree(client.birthday, person.birthday))
    );
  }

  /** Rows that differ in a birthday or in money stay apart, for her to merge if she wishes. */
  const repeats = (row: Listed, earlier: Listed) =>
    sharePhone(row.details, earlier.details)
      ? !disagree(row.details.birthday, earlier.details.birthday) &&
        !disagree(row.balance, earlier.balance) &&
        !disagree(row.stamps, earlier.stamps)
      : contentOf(row) === contentOf(earlier);

  const duplicates = new Map<Listed, Duplicate<Listed>>();
  const newcomers = createIndex<Listed>();
  const matching = visitEach(listed, (row) => {
    const key = bothKeysOf(row.details);
    const client = findClient(row.details);
    const earlier = newcomers
      .get(key)
      .slice(-MOST_COMPARED)
      .find((each) => repeats(row, each));
    if (client) duplicates.set(row, { client });
    else if (earlier) duplicates.set(row, { earlier });
    else newcomers.add(key, row);
  });
  yield* stage(matching, 0.3, 1);
  return duplicates;
}
