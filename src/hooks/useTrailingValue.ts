import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `value` one interruptible render later. Unlike a second `useDeferredValue`, it also lags
 * behind a value that is already deferred, so content far below the fold renders last.
 */
export function useTrailingValue<Value>(value: Value): Value {
  const [trailingValue, setTrailingValue] = useState(value);
  useEffect(() => startTransition(() => setTrailingValue(value)), [value]);
  return trailingValue;
}
