import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

/** Room for one line of hint or error text. */
const DEFAULT_MARGIN_BELOW = 32;
/** Room for the field's label. */
const MARGIN_ABOVE = 32;

interface VerticalBounds {
  top: number;
  bottom: number;
}

/** How far to scroll down. In order of priority it shows the input, its label and `marginBelow`. */
export function getScrollDistance(
  input: VerticalBounds,
  viewport: VerticalBounds,
  marginBelow: number,
): number {
  const overflow = input.bottom - viewport.bottom;
  const spaceAbove = input.top - viewport.top;
  const inputDistance = Math.min(overflow, spaceAbove);
  const marginDistance = Math.min(overflow + marginBelow, spaceAbove - MARGIN_ABOVE);
  return Math.max(0, inputDistance, marginDistance);
}

/**
 * Returns props for a scroll view that shrinks when the keyboard opens. iOS scrolls to an input
 * only as it gains focus, which is before the scroll view has shrunk.
 */
export function useScrollToFocusedInput(marginBelow = DEFAULT_MARGIN_BELOW) {
  const ref = useRef<ScrollView>(null);

  const scrollToFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput();
    const viewport = ref.current?.getNativeScrollRef();
    if (!input || !viewport?.contains(input)) return;
    const distance = getScrollDistance(
      input.getBoundingClientRect(),
      viewport.getBoundingClientRect(),
      marginBelow,
    );
    if (distance > 0) ref.current?.scrollTo({ y: viewport.scrollTop + distance });
  }, [marginBelow]);

  // The resize comes before `keyboardDidShow` on iOS and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return { ref, onLayout: scrollToFocusedInput };
}
