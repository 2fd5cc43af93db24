import { useEffect, useState } from 'react';
import { View } from 'react-native';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Absorbs touches on its parent for `DOUBLE_TAP_TIMEOUT_MS` after mounting, so the second tap of a
 * double tap cannot press a control that the first tap revealed. Render it as the last child.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  // Without `collapsable={false}`, a view that draws nothing is left out of the native tree.
  return isActive && <View collapsable={false} className="absolute inset-0" />;
}
