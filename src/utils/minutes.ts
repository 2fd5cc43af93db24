import type { ClockTime, Day, LocalTime } from '../types/primitives';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `09:30` and `2027-03-28T09:30` are both minute 570 of their day. */
export const minuteOf = (time: ClockTime | LocalTime): number =>
  Number(time.slice(-5, -3)) * 60 + Number(time.slice(-2));

export const clockTimeOf = (minute: number): ClockTime =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

export const localTimeOf = (day: Day, minute: number): LocalTime => `${day}T${clockTimeOf(minute)}`;
