import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/theme/tokens';

const easeOut = (progress: number) => 1 - (1 - progress) ** 3;

/** Returns `target` on mount, then animates from the displayed integer to each new `target`. */
export function useCountUp(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(target);
  const latestValue = useRef(target);

  useEffect(() => {
    const startValue = latestValue.current;
    if (isMotionReduced || startValue === target) return;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = Math.min((performance.now() - startTime) / durations.count, 1);
      latestValue.current = Math.round(startValue + (target - startValue) * easeOut(progress));
      setValue(latestValue.current);
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
