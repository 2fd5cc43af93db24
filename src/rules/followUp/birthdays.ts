import type { Client } from '@/types/client';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { addDays, daysIn, isRealDay } from '@/utils/days';

import { groupRowsBy } from '../salon/grouping';

export const UPCOMING_BIRTHDAY_DAYS = 14;

export interface UpcomingBirthday {
  client: Client;
  day: Day;
}

const byBirthday = groupRowsBy((client: Client) => client.birthday);

/** Someone born on 29 February celebrates on the 28th in a common year. */
export function birthdaysOn({ clients }: Tables<'clients'>, day: Day): readonly Client[] {
  const [year, monthDay] = [day.slice(0, 4), day.slice(5)];
  const born = byBirthday.get(clients, monthDay);
  if (monthDay !== '02-28' || isRealDay(`${year}-02-29`)) return born;
  return [...born, ...byBirthday.get(clients, '02-29')];
}

export const hasBirthdayOn = (salon: Tables<'clients'>, clientId: string, day: Day): boolean =>
  birthdaysOn(salon, day).some(({ id }) => id === clientId);

// The index moves an edited client to the end of her day; a list must not jump when she is messaged.
const byId = (a: Client, b: Client) => (a.id < b.id ? -1 : 1);

/** Today's and those of the next 14 days, soonest first. */
export const upcomingBirthdays = (salon: Tables<'clients'>, today: Day): UpcomingBirthday[] =>
  daysIn({ from: today, to: addDays(today, UPCOMING_BIRTHDAY_DAYS) }).flatMap((day) =>
    [...birthdaysOn(salon, day)].sort(byId).map((client) => ({ client, day })),
  );
