import { type Ref, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { SidePhoto } from '@/rules/portfolio/queries';
import { GUTTER } from '@/theme/tokens';
import type { PixelSize } from '@/types/portfolio';

import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Photo } from '../../photo/Photo';

const MAX_ZOOM = 4;

/** As large as its photo and no larger, so that panning stops at the photo's edges. */
function Page({ photo, viewport }: { photo: SidePhoto; viewport: PixelSize }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasLoadError, setHasLoadError] = useState(false);
  if (hasLoadError) {
    return (
      <View className="items-center gap-2 px-8">
        <Icon name="image-off-outline" size={44} color="neutralFill" />
        <Text color="white" className="text-center">
          {t('photos.missing')}
        </Text>
      </View>
    );
  }
  return (
    <View style={aspectRatio ? fitContainer(aspectRatio, viewport) : viewport}>
      <Photo
        name={photo.name}
        size="full"
        fit="contain"
        label={t(`portfolio.form.${photo.side}Photo`)}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setHasLoadError(true)}
      />
    </View>
  );
}

interface ZoomPagerProps {
  ref: Ref<GalleryRefType>;
  photos: SidePhoto[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

export function ZoomPager({ photos, ...gallery }: ZoomPagerProps) {
  const [viewport, setViewport] = useState<PixelSize>();
  const renderPage = useCallback(
    (photo: SidePhoto) => <Page photo={photo} viewport={viewport as PixelSize} />,
    [viewport],
  );

  function measureViewport(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is hidden behind another reports a width of 0.
    if (width > 0) setViewport({ width, height });
  }

  return (
    <View className="flex-1 overflow-hidden" onLayout={measureViewport}>
      {viewport && (
        <Gallery
          {...gallery}
          data={photos}
          keyExtractor={({ item, side }) => item.id + side}
          renderItem={renderPage}
          maxScale={MAX_ZOOM}
          windowSize={3}
          gap={GUTTER}
        />
      )}
    </View>
  );
}
