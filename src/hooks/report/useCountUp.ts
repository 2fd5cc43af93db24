import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/theme/tokens';

const easeOut = (progress: number) => 1 - (1 - progress) ** 3;

/** A whole number on its way from what was last shown to the target. */
export function useCountUp(target: number): number {
  const isStill = useReducedMotion();
  const [shown, setShown] = useState(0);
  const lastShown = useRef(0);

  useEffect(() => {
    const origin = lastShown.current;
    if (isStill || origin === target) return;
    let startedAt: number | undefined;
    let frame = requestAnimationFrame(function advance(time) {
      startedAt ??= time;
      const progress = Math.min((time - startedAt) / durations.count, 1);
      lastShown.current = Math.round(origin + (target - origin) * easeOut(progress));
      setShown(lastShown.current);
      if (progress < 1) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [target, isStill]);

  return isStill ? target : shown;
}
