import { useCallback } from 'react';

import type { Rule } from '@/rules/salon/rule';
import { perform } from '@/store/salonThunks';

import { useAppDispatch } from './useStore';

/** The one way in which a screen changes the salon: `await perform(rule, input)`. */
export function usePerform() {
  const dispatch = useAppDispatch();
  return useCallback(
    <Input, Value, Refusal>(rule: Rule<Input, Value, Refusal>, input: NoInfer<Input>) =>
      dispatch(perform(rule, input)),
    [dispatch],
  );
}
