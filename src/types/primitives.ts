import { z } from 'zod';

export const idSchema = z.string().min(1).max(64);

/** `2027-03-28`. Like every stored time it is wall-clock text, never a UTC instant. */
export const daySchema = z.iso.date();
export type Day = string;

/** `09:00` */
export const clockTimeSchema = z.iso.time({ precision: -1 });
export type ClockTime = string;

/** `2027-03-28T09:00` */
export const localTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);
export type LocalTime = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Money is always an integer of minor units. */
export const signedAmountSchema = z.int();
export const amountSchema = z.int().nonnegative();
export const countSchema = z.int().nonnegative();

/** A bare file name: iOS moves the document folder on update, so a path would go stale. */
export const photoNameSchema = z.string().regex(/^[\w-]{1,80}\.jpg$/);
