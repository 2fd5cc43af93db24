import Svg from 'react-native-svg';

import type { NailTrouble } from '@/types/nailChart';

import { TroubleMark } from './NailArt';

export function TroubleIcon({ trouble, size }: { trouble: NailTrouble; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-9 -9 18 18">
      <TroubleMark trouble={trouble} />
    </Svg>
  );
}
