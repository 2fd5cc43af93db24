import type { Client } from '@/types/client';
import type { ClockTime, Day, DayRange, LocalTime } from '@/types/primitives';
import type { Tables } from '@/types/salon';
import { addDays, dayOf, daysBetween, daysIn } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import { daysPastDue, futureBookingsOf } from '../visits';
import { birthdaysOn } from './birthdays';

export const REMINDER_DAYS = 30;

export interface DayForecast {
  day: Day;
  overdue: number;
  birthdays: readonly Client[];
}

/** From today, or from tomorrow once today's time has come. */
export function reminderRange(now: LocalTime, reminderTime: ClockTime): DayRange {
  const from = addDays(dayOf(now), minuteOf(now) < minuteOf(reminderTime) ? 0 : 1);
  return { from, to: addDays(from, REMINDER_DAYS - 1) };
}

/**
 * What Follow-ups will hold on each day of a range if nothing changes. Each client is looked at
 * once, to find the day on which she turns overdue, and they can be counted a few at a time.
 */
export function startForecast(salon: Tables<'clients' | 'bookings'>, range: DayRange) {
  const days = daysIn(range);
  const newlyOverdue: number[] = [];
  return {
    count(clients: readonly Client[]): void {
      for (const client of clients) {
        const lateByTheEnd = daysPastDue(salon, client, range.to) ?? 0;
        if (lateByTheEnd <= 0) continue;
        // A booking that is never checked out stops shielding her the day after.
        const booked = futureBookingsOf(salon, client.id, range.from).at(-1);
        const shieldedFor = booked ? daysBetween(range.from, dayOf(booked.start)) + 1 : 0;
        const offset = Math.max(days.length - lateByTheEnd, shieldedFor);
        newlyOverdue[offset] = (newlyOverdue[offset] ?? 0) + 1;
      }
    },
    /** Days with nobody overdue and no birthday are left out. */
    busyDays(): DayForecast[] {
      let overdue = 0;
      return days.flatMap((day, offset) => {
        overdue += newlyOverdue[offset] ?? 0;
        const birthdays = birthdaysOn(salon, day);
        return overdue > 0 || birthdays.length > 0 ? { day, overdue, birthdays } : [];
      });
    },
  };
}
