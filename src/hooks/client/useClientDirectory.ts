import { useMemo, useState } from 'react';

import { type ClientSort, filterClients, NO_FILTER, sortedClients } from '@/rules/client/directory';
import { searchClients } from '@/rules/client/search';

import { useToday } from '../useClock';
import { useSalonParts, useSetting } from '../useSalon';

/** Sorts, then filters, then searches, so that a keystroke repeats only the last step. */
export function useClientDirectory() {
  const salon = useSalonParts('clients', 'bookings', 'payments');
  const language = useSetting('language');
  const today = useToday();
  const [sort, setSort] = useState<ClientSort>('name');
  const [filter, setFilter] = useState(NO_FILTER);
  const [query, setQuery] = useState('');

  const everyone = useMemo(() => sortedClients(salon, sort, language), [salon, sort, language]);
  const filtered = useMemo(
    () => filterClients(everyone, filter, { salon, today }),
    [everyone, filter, salon, today],
  );
  const found = useMemo(() => searchClients(filtered, query), [filtered, query]);

  return { found, total: everyone.length, sort, setSort, filter, setFilter, query, setQuery };
}
