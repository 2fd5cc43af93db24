import type { Rule } from '@/rules/salon/rule';
import { dayOf } from '@/utils/days';

import { useServices } from './useServices';
import { useAppStore } from './useStore';

/** Evaluates a rule without applying its changes, to report a refusal before a confirmation. */
export function useDryRun() {
  const { newId } = useServices();
  const store = useAppStore();
  return <Input, Value, Refusal>(rule: Rule<Input, Value, Refusal>, input: NoInfer<Input>) => {
    const { salon, now } = store.getState();
    return rule(salon, input, { now, today: dayOf(now), newId });
  };
}
