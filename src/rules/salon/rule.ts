import type { Day, LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';

import type { Change } from './changes';

/** What a rule may know of the outside world. */
export interface RuleContext {
  today: Day;
  now: LocalTime;
  newId: () => string;
}

export interface Accepted<Value> {
  ok: true;
  /** What happened, in the past tense, such as `checkedOut`. */
  event: string;
  changes: readonly Change[];
  value: Value;
}

export interface Refused<Refusal> {
  ok: false;
  refusal: Refusal;
}

export type Outcome<Value, Refusal> = Accepted<Value> | Refused<Refusal>;

/** One thing she can do. Its changes are applied and saved together or not at all. */
export type Rule<Input, Value = undefined, Refusal = never> = (
  salon: Salon,
  input: Input,
  context: RuleContext,
) => Outcome<Value, Refusal>;

export function accept(event: string, changes: readonly Change[]): Accepted<undefined>;
export function accept<Value>(
  event: string,
  changes: readonly Change[],
  value: Value,
): Accepted<Value>;
export function accept(event: string, changes: readonly Change[], value?: unknown) {
  return { ok: true, event, changes, value };
}

export const refuse = <const Refusal extends { code: string }>(
  refusal: Refusal,
): Refused<Refusal> => ({ ok: false, refusal });
