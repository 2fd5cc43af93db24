import type { ReactNode } from 'react';
import { View } from 'react-native';

interface LayerProps {
  /** True while a sheet or dialog is open above this layer. */
  isCovered: boolean;
  className: string;
  children: ReactNode;
}

/**
 * Hides its children from screen readers while covered. `aria-modal` on the overlay is not enough:
 * Android ignores it, and iOS applies it only to the overlay's siblings.
 */
export function Layer({ isCovered, className, children }: LayerProps) {
  return (
    <View
      // View flattening would otherwise reparent the native children when `isCovered` changes.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className={className}
    >
      {children}
    </View>
  );
}
