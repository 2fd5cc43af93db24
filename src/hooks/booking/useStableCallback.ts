import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler for memoised children: it keeps its identity and calls the latest `callback`. */
export function useStableCallback<Argument>(callback: (argument: Argument) => void) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((argument: Argument) => callbackRef.current(argument), []);
}
