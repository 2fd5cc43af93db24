import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { type PhotoSize, usePhotoUri } from '@/hooks/photo/usePhotoUri';

interface PhotoProps extends Pick<ImageProps, 'onLoad' | 'onDisplay' | 'onError'> {
  name: string;
  size?: PhotoSize;
  fit?: 'cover' | 'contain';
  /** Left out when the photo only decorates something that has a name. */
  label?: string;
}

/** Fills its parent. */
export function Photo({
  name,
  size = 'thumbnail',
  fit = 'cover',
  label = '',
  ...events
}: PhotoProps) {
  const uri = usePhotoUri(name, size);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={name}
      contentFit={fit}
      cachePolicy="memory"
      // Decoded at the size of its view, a full photo would blur as she zooms in.
      allowDownscaling={size === 'thumbnail'}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      {...events}
    />
  );
}
