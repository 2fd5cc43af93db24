import { useRef, useState } from 'react';

import { useFeedback } from './useFeedback';

/** While a press's promise is pending, further presses are ignored. A failure is never silent. */
export function usePress(onPress: (() => unknown) | undefined) {
  const { showFault } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let through a second tap that lands before the next render.
  const isPending = useRef(false);

  async function run() {
    if (isPending.current) return;
    try {
      const result = onPress?.();
      if (!(result instanceof Promise)) return;
      isPending.current = true;
      setIsBusy(true);
      await result;
    } catch (error) {
      showFault(error);
    }
    isPending.current = false;
    setIsBusy(false);
  }

  return { press: () => void run(), isBusy };
}
