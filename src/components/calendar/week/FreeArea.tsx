import { useRef } from 'react';

import type { Span } from '@/rules/slots';

import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';
import { frameOf, MINUTE_HEIGHT } from './geometry';

interface FreeAreaProps {
  label: string;
  span: Span;
  hours: Span;
  /** The free slots that start within `span`. */
  startMinutes: readonly number[];
  hasUpcomingSlot: boolean;
  onBook: (startMinute: number) => void;
}

/** A tap books the slot at the touch position, or the start of `span` if it has no slot. */
export function FreeArea(props: FreeAreaProps) {
  const { label, span, hours, startMinutes, hasUpcomingSlot, onBook } = props;
  const touchOffsetRef = useRef(0);

  function bookTouchedSlot() {
    const touchedMinute = span.start + touchOffsetRef.current / MINUTE_HEIGHT;
    const touchedSlot = startMinutes.findLast((minute) => minute <= touchedMinute);
    onBook(touchedSlot ?? startMinutes[0] ?? span.start);
  }

  return (
    <Touchable
      aria-label={label}
      className="absolute inset-x-0 items-center pt-1.5"
      // `locationY` is relative to the touched view, so the icon must not receive the touch.
      style={{ ...frameOf(span, hours), pointerEvents: 'box-only' }}
      onPressIn={({ nativeEvent }) => {
        touchOffsetRef.current = nativeEvent.locationY;
      }}
      onPress={bookTouchedSlot}
    >
      {hasUpcomingSlot && <Icon name="plus" size={16} color="success" />}
    </Touchable>
  );
}
