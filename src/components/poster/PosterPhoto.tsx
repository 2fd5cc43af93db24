import { useEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Photo } from '../photo/Photo';
import { usePoster } from './posterContext';

interface PosterPhotoProps {
  name: string;
  style: StyleProp<ViewStyle>;
}

export function PosterPhoto({ name, style }: PosterPhotoProps) {
  const { palette, trackPhotoLoad } = usePoster();
  const resolveLoad = useRef<() => void>(undefined);
  const finishLoad = () => resolveLoad.current?.();

  useEffect(() => {
    trackPhotoLoad(new Promise((resolve) => (resolveLoad.current = resolve)));
    // A photo that is replaced while it loads must not block the capture.
    return resolveLoad.current;
  }, [name, trackPhotoLoad]);

  return (
    <View style={[{ overflow: 'hidden', backgroundColor: palette.tint }, style]}>
      <Photo name={name} size="full" onDisplay={finishLoad} onError={finishLoad} />
    </View>
  );
}
