import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import type { Day } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { addDays } from '@/utils/days';

import { bookingsOn } from '../booking/diary';
import { findRow } from '../salon/queries';
import { birthdaysOn, upcomingBirthdays } from './birthdays';
import { overdueClients } from './overdue';

export interface ExpectedClient {
  client: Client;
  booking: Booking;
}

const expectedOn = (salon: Tables<'clients' | 'bookings'>, day: Day): ExpectedClient[] =>
  bookingsOn(salon, day).flatMap((booking) => {
    const client = findRow(salon, 'clients', booking.clientId);
    return client && booking.status === 'booked' ? { client, booking } : [];
  });

/** Everyone whom she has a reason to write to today. */
export const followUpsOn = (salon: Tables<'clients' | 'bookings'>, today: Day) => ({
  overdue: overdueClients(salon, today),
  birthdays: upcomingBirthdays(salon, today),
  birthdaysToday: birthdaysOn(salon, today),
  tomorrow: expectedOn(salon, addDays(today, 1)),
});

export type FollowUps = ReturnType<typeof followUpsOn>;
