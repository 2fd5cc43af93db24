import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/theme/tokens';

interface RevealProps {
  pace?: 'reveal' | 'entrance';
  children: ReactNode;
}

const HIDDEN = { opacity: 0, translateY: 8 };
const SHOWN = { opacity: 1, translateY: 0 };

/** Fades and slides its children in as they mount. */
export function Reveal({ pace = 'reveal', children }: RevealProps) {
  return (
    <MotiView
      from={useReducedMotion() ? SHOWN : HIDDEN}
      animate={SHOWN}
      transition={{ type: 'timing', duration: durations[pace] }}
    >
      {children}
    </MotiView>
  );
}
