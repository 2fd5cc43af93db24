import { type Ref, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { SidePhoto } from '@/rules/portfolio/queries';
import { GUTTER } from '@/theme/tokens';
import type { PixelSize } from '@/types/portfolio';

import { Photo } from '../../photo/Photo';

const MAX_ZOOM = 4;

/** As large as its photo and no larger, so that panning stops at the photo's edges. */
function Page({ photo, room }: { photo: SidePhoto; room: PixelSize }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState<number>();
  return (
    <View style={aspectRatio ? fitContainer(aspectRatio, room) : room}>
      <Photo
        name={photo.name}
        size="full"
        fit="contain"
        label={t(`portfolio.form.${photo.side}Photo`)}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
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
  const [room, setRoom] = useState<PixelSize>();
  const renderPage = useCallback(
    (photo: SidePhoto) => <Page photo={photo} room={room as PixelSize} />,
    [room],
  );
  return (
    <View
      className="flex-1 overflow-hidden"
      // In a browser, a screen that another has covered measures nothing.
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => width > 0 && setRoom({ width, height })}
    >
      {room && (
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
