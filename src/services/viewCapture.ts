import type { View } from 'react-native';

import type { PixelSize } from '@/types/portfolio';

import type { FilePath } from './files';

export interface ViewCapture {
  /** Writes what the view draws, at exactly this size whatever the screen's density. */
  saveJpeg(view: View, to: FilePath, size: PixelSize, quality: number): Promise<void>;
}
