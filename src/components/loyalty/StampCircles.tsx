import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface StampCirclesProps {
  stamps: number;
  target: number;
  /** Marks the stamp that she is about to get. */
  showsNext?: boolean;
}

const MOST_IN_A_ROW = 10;

/** Drawing only: the caller says in words what it shows. */
export const StampCircles = memo(function StampCircles(props: StampCirclesProps) {
  const { target, showsNext } = props;
  // The reward's circle stays open on a card that is past a lowered target.
  const stamps = Math.min(props.stamps, target - 1);
  // Just under 100, because Yoga wraps a row whose float32 widths sum to more than its own.
  const width = `${99.9 / Math.ceil(target / Math.ceil(target / MOST_IN_A_ROW))}%` as const;
  return (
    <View aria-hidden className="-mx-0.5 flex-row flex-wrap gap-y-1.5">
      {Array.from({ length: target }, (_, at) => {
        const isNext = showsNext && at === stamps;
        return (
          <View key={at} className="items-center px-0.5" style={{ width }}>
            <View
              className={clsx(
                'aspect-square w-full max-w-9 items-center justify-center rounded-full border-1.5',
                at < stamps && 'border-gold-fill bg-gold-fill',
                isNext && 'border-dashed border-gold bg-gold-wash',
                at >= stamps && !isNext && 'border-line bg-deep',
              )}
            >
              {at < stamps ? (
                <Icon name="check" size={16} color="onGold" />
              ) : at === target - 1 || isNext ? (
                <Icon name={at === target - 1 ? 'gift-outline' : 'plus'} size={16} color="gold" />
              ) : (
                <Text size="caption" color="muted" allowFontScaling={false}>
                  {at + 1}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
});
