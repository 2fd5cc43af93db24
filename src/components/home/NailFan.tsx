import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useAppearance } from '@/hooks/useAppearance';

const NAIL = 'M54 2c5.5 4 8 11 8 19v7a8 6.5 0 0 1-16 0v-7c0-8 2.5-15 8-19z';
const GLINT = 'M51.5 11c-1.2 3-1.7 7-1.7 11';
const SPARKLE = 'M54 47q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7z';
const PIVOT = '54 60';

const MOST_NAILS = 8;
const NAILS_ON_A_FREE_DAY = 3;
const SPREAD = { each: 34, all: 116 };

/** A swatch fan with one nail for each of today's bookings, painted once it is done. */
export function NailFan({ done, total }: { done: number; total: number }) {
  const { goldFill, navy, white } = useAppearance().colors;
  const count = Math.min(total, MOST_NAILS) || NAILS_ON_A_FREE_DAY;
  const painted = Math.floor((done * count) / Math.max(total, 1));
  const degrees = Math.min(SPREAD.each, SPREAD.all / (count - 1));
  // Drawn from the last, so that the painted ones lie on top.
  const positions = Array.from({ length: count }, (_, at) => count - 1 - at);

  return (
    <View aria-hidden>
      <Svg width={108} height={62}>
        {positions.map((at) => (
          <G key={at} transform={`rotate(${(at - (count - 1) / 2) * degrees} ${PIVOT})`}>
            <Path d={NAIL} fill={at < painted ? goldFill : navy} stroke={navy} strokeWidth={1.5} />
            {at < painted ? (
              <Path d={GLINT} fill="none" stroke={white} strokeWidth={2} strokeLinecap="round" />
            ) : (
              <Path d={NAIL} fill={white} fillOpacity={0.14} stroke={white} strokeOpacity={0.55} />
            )}
          </G>
        ))}
        <Path d={SPARKLE} fill={goldFill} />
      </Svg>
    </View>
  );
}
