import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useBottomInset } from '@/components/form/useBottomInset';
import {
  getScrollDistance,
  useScrollToFocusedInput,
} from '@/components/form/useScrollToFocusedInput';

const VIEWPORT = { top: 100, bottom: 400 };

const emitKeyboardEvent = (name) =>
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: 300 } }));

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide');
  jest.restoreAllMocks();
});

describe('getScrollDistance', () => {
  test('is 0 for a visible input', () => {
    expect(getScrollDistance({ top: 200, bottom: 248 }, VIEWPORT, 32)).toBe(0);
  });

  test('reveals a covered input and the margin below it', () => {
    expect(getScrollDistance({ top: 500, bottom: 548 }, VIEWPORT, 32)).toBe(180);
  });

  test('keeps the label visible when the margin is unbounded', () => {
    expect(getScrollDistance({ top: 300, bottom: 348 }, VIEWPORT, Infinity)).toBe(168);
  });

  test('aligns the top of an input that is taller than the viewport', () => {
    expect(getScrollDistance({ top: 300, bottom: 700 }, VIEWPORT, 32)).toBe(200);
  });
});

describe('useScrollToFocusedInput', () => {
  function renderWithCoveredInput({ isDescendant = true } = {}) {
    const input = { getBoundingClientRect: () => ({ top: 500, bottom: 548 }) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
    const viewport = {
      scrollTop: 20,
      contains: () => isDescendant,
      getBoundingClientRect: () => VIEWPORT,
    };
    const scrollTo = jest.fn();
    const { ref, onLayout } = renderHook(() => useScrollToFocusedInput()).result.current;
    ref.current = { scrollTo, getNativeScrollRef: () => viewport };
    return { scrollTo, onLayout };
  }

  test('scrolls when the keyboard opens', () => {
    const { scrollTo } = renderWithCoveredInput();

    emitKeyboardEvent('keyboardDidShow');

    expect(scrollTo).toHaveBeenCalledWith({ y: 200 });
  });

  test('scrolls when the scroll view resizes while the keyboard is open', () => {
    const { scrollTo, onLayout } = renderWithCoveredInput();
    emitKeyboardEvent('keyboardDidShow');
    scrollTo.mockClear();

    onLayout();

    expect(scrollTo).toHaveBeenCalledWith({ y: 200 });
  });

  test('ignores a resize while the keyboard is closed', () => {
    const { scrollTo, onLayout } = renderWithCoveredInput();

    onLayout();

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('ignores an input in another scroll view', () => {
    const { scrollTo } = renderWithCoveredInput({ isDescendant: false });

    emitKeyboardEvent('keyboardDidShow');

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('useBottomInset', () => {
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ bottom: 48 }}>{children}</SafeAreaInsetsContext>
  );

  test('is 0 while the keyboard is open', () => {
    const { result } = renderHook(useBottomInset, { wrapper });

    emitKeyboardEvent('keyboardDidShow');

    expect(result.current).toBe(0);
  });

  test('is the safe-area inset after the keyboard closes', () => {
    const { result } = renderHook(useBottomInset, { wrapper });

    emitKeyboardEvent('keyboardDidShow');
    emitKeyboardEvent('keyboardDidHide');

    expect(result.current).toBe(48);
  });
});
