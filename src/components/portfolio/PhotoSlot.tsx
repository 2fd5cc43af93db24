import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoSide } from '@/types/portfolio';

import { Icon } from '../common/Icon';
import { IconWell } from '../common/IconWell';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Labelled } from '../form/Labelled';
import { Photo } from '../photo/Photo';

interface PhotoSlotProps {
  side: PhotoSide;
  name?: string;
  onPick: () => void;
  onRemove: () => void;
}

export function PhotoSlot({ side, name, onPick, onRemove }: PhotoSlotProps) {
  const { t } = useTranslation();
  const label = t(`portfolio.sides.${side}`);
  return (
    <View className="flex-1">
      <Labelled label={label}>
        <View>
          <Touchable
            aria-label={`${label}: ${t(name ? 'portfolio.form.replace' : 'photos.add')}`}
            className={clsx(
              'aspect-[4/5] items-center justify-center gap-2 overflow-hidden rounded-card border-1.5 bg-card',
              name ? 'border-solid border-line' : 'border-dashed border-strong-line',
            )}
            onPress={onPick}
          >
            {name ? (
              <Photo name={name} />
            ) : (
              <>
                <IconWell icon="camera-plus-outline" size={48} />
                <Text size="label" color="muted" className="px-2 text-center">
                  {t('photos.add')}
                </Text>
              </>
            )}
          </Touchable>
          {!!name && (
            <Touchable
              aria-label={`${label}: ${t('common.remove')}`}
              className="absolute right-0 top-0 h-11 w-11 items-center justify-center"
              onPress={onRemove}
            >
              <View className="rounded-full bg-photo-scrim p-1.5">
                <Icon name="close" size={16} color="white" />
              </View>
            </Touchable>
          )}
        </View>
      </Labelled>
    </View>
  );
}
