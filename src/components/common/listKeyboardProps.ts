import { Platform } from 'react-native';

/**
 * Lets a tap reach a LegendList row while the keyboard is open. The list's web build would pass
 * the prop to the DOM, which React reports as an error.
 */
export const LIST_KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled' as const },
});
