import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SidePhoto } from '@/rules/portfolio/queries';

import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { Photo } from '../../photo/Photo';
import { ViewerButton } from './ViewerButton';

interface PagerControlsProps {
  photos: readonly SidePhoto[];
  index: number;
  onShow: (index: number) => void;
}

/** The item's before and after, between arrows that do what a swipe does. */
export function PagerControls({ photos, index, onShow }: PagerControlsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between">
      <ViewerButton
        icon="chevron-left"
        label={t('portfolio.previous')}
        disabled={index === 0}
        onPress={() => onShow(index - 1)}
      />
      <View role="radiogroup" aria-label={t('portfolio.pair')} className="flex-row gap-2.5">
        {photos.map(
          ({ item, side, name }, photoIndex) =>
            item === photos[index]?.item && (
              <Touchable
                key={side}
                role="radio"
                aria-checked={photoIndex === index}
                className="items-center gap-0.5"
                onPress={() => onShow(photoIndex)}
              >
                <View
                  className={clsx(
                    'h-15 w-15 rounded-button border-2 p-0.5',
                    photoIndex === index ? 'border-gold-fill' : 'border-transparent',
                  )}
                >
                  <View className="flex-1 overflow-hidden rounded-small">
                    <Photo name={name} />
                  </View>
                </View>
                <Text
                  size="caption"
                  bold={photoIndex === index}
                  color={photoIndex === index ? 'goldFill' : 'white'}
                  maxFontSizeMultiplier={1.4}
                >
                  {t(`portfolio.sides.${side}`)}
                </Text>
              </Touchable>
            ),
        )}
      </View>
      <ViewerButton
        icon="chevron-right"
        label={t('portfolio.next')}
        disabled={index === photos.length - 1}
        onPress={() => onShow(index + 1)}
      />
    </View>
  );
}
