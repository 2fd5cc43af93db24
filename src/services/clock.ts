import type { LocalTime } from '@/types/primitives';

export interface Clock {
  now(): LocalTime;
}
