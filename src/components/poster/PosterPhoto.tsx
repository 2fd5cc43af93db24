import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Photo } from '../photo/Photo';
import { usePoster } from './posterContext';

interface PosterPhotoProps {
  name: string;
  style: StyleProp<ViewStyle>;
}

export function PosterPhoto({ name, style }: PosterPhotoProps) {
  const { palette, onPhotoDrawn } = usePoster();
  const report = () => onPhotoDrawn(name);
  return (
    <View style={[{ overflow: 'hidden', backgroundColor: palette.tint }, style]}>
      <Photo name={name} size="full" onDisplay={report} onError={report} />
    </View>
  );
}
