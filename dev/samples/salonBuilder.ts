import { applyChanges } from '@/rules/salon/changes';
import type { Rule } from '@/rules/salon/rule';
import type { LocalTime } from '@/types/primitives';
import type { Salon } from '@/types/salon';
import { dayOf } from '@/utils/days';

export type SalonBuilder = ReturnType<typeof createSalonBuilder>;

/** Applies the app's rules to `salon` at a settable time, and throws if a rule refuses. */
export function createSalonBuilder(salon: Salon, now: LocalTime, newId: () => string) {
  const builder = {
    salon,
    now,
    /** Evaluates every input against the same state, so the inputs must be independent. */
    runBatch<Input, Value>(rule: Rule<Input, Value, unknown>, inputs: NoInfer<Input>[]): Value[] {
      const context = { now: builder.now, today: dayOf(builder.now), newId };
      const outcomes = inputs.map((input) => {
        const outcome = rule(builder.salon, input, context);
        if (outcome.ok) return outcome;
        throw new Error(`${rule.name} refused sample input: ${JSON.stringify(outcome.refusal)}`);
      });
      const changes = outcomes.flatMap((outcome) => outcome.changes);
      builder.salon = applyChanges(builder.salon, changes);
      return outcomes.map((outcome) => outcome.value);
    },
    runRule: <Input, Value>(rule: Rule<Input, Value, unknown>, input: NoInfer<Input>) =>
      builder.runBatch(rule, [input])[0] as Value,
  };
  return builder;
}
