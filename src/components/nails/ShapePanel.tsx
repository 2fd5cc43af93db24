import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { NAIL_LENGTHS, NAIL_SHAPES } from '@/constants/nails';
import { HAND_COLORS, SWATCHES } from '@/theme/nailColors';
import type { NailCut, NailSet } from '@/types/nailChart';

import { Text } from '../common/Text';
import { Tile } from '../common/Tile';
import { Labelled } from '../form/Labelled';
import { NailArt } from './NailArt';

const FINGER = 'M-14 40-13 15C-12.6 6-7.4 0 0 0S12.6 6 13 15L14 40';

interface CutTileProps {
  label: string;
  set: NailSet;
  cut: Partial<NailCut>;
  onCut: (cut: Partial<NailCut>) => void;
}

function CutTile({ label, set, cut, onCut }: CutTileProps) {
  const { shape, length } = { ...set, ...cut };
  const color = set.nails.find((nail) => nail.color)?.color ?? SWATCHES.pink;
  return (
    <View className="w-1/4 p-1">
      <Tile
        aria-label={label}
        selected={shape === set.shape && length === set.length}
        className="grow items-center gap-0.5 px-0.5 pb-1.5 pt-0.5"
        onPress={() => onCut(cut)}
      >
        <Svg width={26} height={52} viewBox="-18 -34 36 72">
          <Path d={FINGER} fill={HAND_COLORS.fingertip} stroke={HAND_COLORS.line} />
          <NailArt shape={shape} length={length} color={color} />
        </Svg>
        <Text size="caption" className="text-center" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Tile>
    </View>
  );
}

export function ShapePanel(props: Pick<CutTileProps, 'set' | 'onCut'>) {
  const { t } = useTranslation();
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('nails.tools.shape')}
        className="-m-1 flex-row flex-wrap"
      >
        {NAIL_SHAPES.map((shape) => (
          <CutTile key={shape} {...props} label={t(`nails.shapes.${shape}`)} cut={{ shape }} />
        ))}
      </View>
      <Labelled label={t('nails.length')}>
        <View role="radiogroup" aria-label={t('nails.length')} className="-m-1 flex-row">
          {NAIL_LENGTHS.map((length) => (
            <CutTile
              key={length}
              {...props}
              label={t(`nails.lengths.${length}`)}
              cut={{ length }}
            />
          ))}
        </View>
      </Labelled>
    </>
  );
}
