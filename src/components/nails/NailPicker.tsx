import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HANDS } from '@/constants/nails';
import type { NailSet } from '@/types/nailChart';

import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FINGERTIPS, HANDS_BOX, TOUCH_BOX } from './handGeometry';
import { HandsDrawing } from './HandsDrawing';
import { describeNails } from './nailWords';

const across = (units: number) => `${(units / HANDS_BOX.width) * 100}%` as const;
const down = (units: number) => `${(units / HANDS_BOX.height) * 100}%` as const;

const TOUCH_AREAS = HANDS.flatMap((hand) =>
  FINGERTIPS.map(({ touch }) => ({
    [hand]: across(touch.x - TOUCH_BOX.width / 2),
    top: down(touch.y - TOUCH_BOX.height / 2),
    width: across(TOUCH_BOX.width),
    height: down(TOUCH_BOX.height),
  })),
);

interface NailPickerProps {
  set: NailSet;
  selected: readonly number[];
  onTap: (position: number) => void;
}

export function NailPicker({ set, selected, onTap }: NailPickerProps) {
  const { t } = useTranslation();
  return (
    <View>
      <HandsDrawing set={set} selected={selected} />
      {HANDS.map((hand) => (
        <View
          key={hand}
          aria-hidden
          className="absolute items-center"
          style={{ [hand]: across(36), top: down(188), width: across(90) }}
        >
          <Text size="caption" color="onGold" maxFontSizeMultiplier={1.3}>
            {t(`nails.hands.${hand}`)}
          </Text>
        </View>
      ))}
      {describeNails(t, set).map((description, position) => (
        <Touchable
          key={position}
          role="checkbox"
          aria-label={description}
          aria-checked={selected.includes(position)}
          className="absolute rounded-full"
          style={TOUCH_AREAS[position]}
          onPress={() => onTap(position)}
        />
      ))}
    </View>
  );
}
