import type { Client } from '@/types/client';
import type { Table } from '@/types/salon';

import { cleanPhone, digitsOf, MIN_PHONE_DIGITS, nationalDigitsOf } from '../phone';
import { groupRowsBy } from '../salon/grouping';

const endingOf = (phone: string) => digitsOf(phone).slice(-MIN_PHONE_DIGITS);

const byEnding = groupRowsBy(({ phone }: Client) => (phone ? endingOf(phone) : undefined));

/** Those who have this number, whether or not either was written with its country or area code. */
export function clientsWithPhone(clients: Table<Client>, typed: string): Client[] {
  const phone = cleanPhone(typed);
  const sought = nationalDigitsOf(phone);
  return byEnding.get(clients, endingOf(phone)).filter((client) => {
    const hers = nationalDigitsOf(client.phone ?? '');
    return hers.endsWith(sought) || sought.endsWith(hers);
  });
}
