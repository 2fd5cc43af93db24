import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import type { MessageKind } from '@/types/message';
import type { ServiceLine } from '@/types/preset';
import type { Day, LocalTime } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { addDays, dayOf } from '@/utils/days';

import { hasBirthdayOn } from '../followUp/birthdays';
import { usualVisitOf } from '../gap/habits';
import { futureBookingsOf, isOverdue, lastVisitOf, visitsOf } from '../visits';

/** Whom she is writing to, and what about. */
export interface Occasion {
  client: Client;
  booking?: Booking;
  /** A free time that she is offering. */
  start?: LocalTime;
}

/** Where `{date}`, `{time}` and `{service}` come from. */
export interface Subject {
  /** Present when the subject is a booking. */
  id?: string;
  start?: LocalTime;
  services: readonly ServiceLine[];
}

/** Undefined where a kind makes no sense, such as a reminder to a client with nothing booked. */
export function subjectOf(
  salon: Tables<'bookings'>,
  { client, booking, start }: Occasion,
  kind: MessageKind,
  today: Day,
): Subject | undefined {
  const upcoming =
    booking?.status === 'booked' ? booking : futureBookingsOf(salon, client.id, today)[0];
  const visit = booking?.status === 'completed' ? booking : lastVisitOf(salon, client.id);
  const usual = { start, services: usualVisitOf(visitsOf(salon, client.id))?.services ?? [] };
  switch (kind) {
    case 'confirmation':
    case 'reminder':
      return upcoming;
    case 'thanks':
    case 'revisit':
      return visit;
    case 'opening':
      return start ? usual : undefined;
    case 'birthday':
    case 'general':
      return start ? usual : (booking ?? upcoming ?? usual);
  }
}

/** The template to start from when she has not said why she is writing. */
export function fittingKind(
  salon: Tables<'clients' | 'bookings'>,
  { client, booking, start }: Occasion,
  today: Day,
): MessageKind {
  const isSoon = (next?: Booking) => !!next && dayOf(next.start) <= addDays(today, 1);
  if (start) return 'opening';
  if (booking?.status === 'completed') return 'thanks';
  if (booking?.status === 'booked') return isSoon(booking) ? 'reminder' : 'confirmation';
  if (hasBirthdayOn(salon, client.id, today)) return 'birthday';
  if (isOverdue(salon, client, today)) return 'revisit';
  return isSoon(futureBookingsOf(salon, client.id, today)[0]) ? 'reminder' : 'general';
}
