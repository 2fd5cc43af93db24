import { useState } from 'react';

const DRAW_DISTANCE = { initial: 40, scrolling: 250 };

/**
 * LegendList props that render few off-screen rows until the user scrolls, because those rows
 * double the cost of showing a list. A new `resetKey` returns to the initial distance.
 */
export function useDrawDistance(resetKey = '') {
  const [scrolledKey, setScrolledKey] = useState<string>();
  return {
    drawDistance: scrolledKey === resetKey ? DRAW_DISTANCE.scrolling : DRAW_DISTANCE.initial,
    onScrollBeginDrag: () => setScrolledKey(resetKey),
  };
}
