import { type ReactNode, useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '@/theme/tokens';

const SLOP = 16;
const SWIPE_DISTANCE = 64;
/** A flick counts for as far as it would carry in this long. */
const FLICK_SECONDS = 0.1;

interface SwipeAreaProps {
  /** 1 for a swipe to the left, which brings what comes next, and −1 for one to the right. */
  onSwipe: (direction: number) => void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const offsetX = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onUpdate(({ translationX }) => {
          offsetX.set(translationX / 2);
        })
        .onEnd(({ translationX, velocityX }, wasReleased) => {
          const projectedX = translationX + velocityX * FLICK_SECONDS;
          if (wasReleased && Math.abs(projectedX) > SWIPE_DISTANCE) {
            const direction = -Math.sign(projectedX);
            offsetX.set(direction * SWIPE_DISTANCE);
            scheduleOnRN(onSwipe, direction);
          }
          offsetX.set(withTiming(0, { duration: durations.reveal }));
        }),
    [offsetX, onSwipe],
  );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
