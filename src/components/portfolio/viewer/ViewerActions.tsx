import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePictureSharing } from '@/hooks/photo/usePictureSharing';
import { useSalon } from '@/hooks/useSalon';
import { useServices } from '@/hooks/useServices';
import { photoPath } from '@/rules/photoFiles';
import { isNotForPosting, type SidePhoto } from '@/rules/portfolio/queries';

import { Button } from '../../common/Button';
import { Text } from '../../common/Text';
import { DoNotPostBadge } from '../DoNotPostBadge';

export function ViewerActions({ photo: { item, side, name } }: { photo: SidePhoto }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const sharePicture = usePictureSharing();
  const isPrivate = useSalon((salon) => isNotForPosting(salon, item));

  const share = () =>
    sharePicture({
      item,
      photoNames: [name],
      fileName: `nails-${item.date}-${side}`,
      writeTo: (path) => files.copy(photoPath(name), path),
    });

  return (
    <>
      {/* Its height is held, so that the photo does not jump as she swipes to one with no caption. */}
      <View className="min-h-10 flex-row flex-wrap content-center items-center justify-center gap-x-2 gap-y-1">
        {isPrivate && <DoNotPostBadge />}
        <Text
          size="label"
          color="white"
          className="text-center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {item.caption}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="tinted"
          tone="neutral"
          icon="share-variant"
          className="shrink grow"
          label={t('common.share')}
          onPress={share}
        />
        <Button
          icon="creation"
          className="shrink grow"
          label={t('posters.card.title')}
          onPress={() => router.push(`/poster/${item.id}`)}
        />
      </View>
    </>
  );
}
