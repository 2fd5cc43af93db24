import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useAppearance } from '@/hooks/useAppearance';

const NAIL_PATH = 'M54 2c5 0 7.5 6 7.5 14v11a7.5 6.5 0 0 1-15 0V16c0-8 2.5-14 7.5-14z';
const LUNULA_PATH = 'M49 31.5a5 5 0 0 1 10 0 7.5 6.5 0 0 1-10 0z';
const HIGHLIGHT_PATH = 'M51.5 9c-1 2.5-1.3 6-1.3 11';
const SPARKLE_PATH = 'M54 47q1 6 7 7-6 1-7 7-1-6-7-7 6-1 7-7z';
const ROTATION_ORIGIN = '54 64';

const MAX_NAIL_COUNT = 8;
/** With no bookings the fan is decorative and shows one full hand. */
const DECORATIVE_NAIL_COUNT = 5;
const MAX_STEP_DEGREES = 26;
const MAX_SPREAD_DEGREES = 104;

function Nail({ isPainted }: { isPainted: boolean }) {
  const { goldFill, navy, white } = useAppearance().colors;
  return (
    <>
      <Path d={NAIL_PATH} fill={isPainted ? goldFill : navy} stroke={navy} strokeWidth={1.5} />
      {isPainted ? (
        <Path d={HIGHLIGHT_PATH} fill="none" stroke={white} strokeWidth={2} strokeLinecap="round" />
      ) : (
        <Path d={NAIL_PATH} fill={white} fillOpacity={0.14} stroke={white} strokeOpacity={0.55} />
      )}
      <Path d={LUNULA_PATH} fill={white} fillOpacity={isPainted ? 0.8 : 0.35} />
    </>
  );
}

/** A progress indicator with one nail per booking; `done` of the `total` nails are painted. */
export function NailFan({ done, total }: { done: number; total: number }) {
  const { goldFill } = useAppearance().colors;
  const nailCount = total === 0 ? DECORATIVE_NAIL_COUNT : Math.min(total, MAX_NAIL_COUNT);
  const paintedCount = total === 0 ? nailCount : Math.floor((done * nailCount) / total);
  const stepDegrees = Math.min(MAX_STEP_DEGREES, MAX_SPREAD_DEGREES / (nailCount - 1));
  const getAngle = (index: number) => (index - (nailCount - 1) / 2) * stepDegrees;
  // Reversed so that painted nails overlap unpainted ones.
  const drawOrder = Array.from({ length: nailCount }, (_, index) => index).reverse();

  return (
    <View aria-hidden>
      <Svg width={108} height={62}>
        {drawOrder.map((index) => (
          <G key={index} transform={`rotate(${getAngle(index)} ${ROTATION_ORIGIN})`}>
            <Nail isPainted={index < paintedCount} />
          </G>
        ))}
        <Path d={SPARKLE_PATH} fill={goldFill} />
      </Svg>
    </View>
  );
}
