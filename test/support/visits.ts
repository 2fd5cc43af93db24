import { addDays } from '@/utils/days';

/** Adds a client with a completed booking so many days ago for each of `daysAgo`. */
export function addVisitor(desk, details, daysAgo, { at = '10:00', ...booking } = {}) {
  const client = desk.addClient(details);
  for (const days of daysAgo) {
    const day = addDays(desk.context().today, -days);
    desk.addBooking(client, `${day}T${at}`, { status: 'completed', ...booking });
  }
  return client;
}
