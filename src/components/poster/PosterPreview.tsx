import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useColumnWidth } from '@/hooks/useLayout';
import { GUTTER, shadows } from '@/theme/tokens';
import type { PixelSize } from '@/types/portfolio';

import { usePoster } from './posterContext';
import { dpOfPixels } from './posterUnits';

const SHARE_OF_WINDOW = 0.52;

interface PosterPreviewProps {
  /** To the poster at its full size, for the capture. */
  ref: Ref<View>;
  label: string;
  pixels: PixelSize;
  children: ReactNode;
}

/** The very view that gets shared, scaled to fit the screen. */
export function PosterPreview({ ref, label, pixels, children }: PosterPreviewProps) {
  const { palette } = usePoster();
  const full = { width: dpOfPixels(pixels.width), height: dpOfPixels(pixels.height) };
  const scale = Math.min(
    (useColumnWidth() - GUTTER * 2) / full.width,
    (useWindowDimensions().height * SHARE_OF_WINDOW) / full.height,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center self-center overflow-hidden rounded-small"
      style={[shadows.floating, { width: full.width * scale, height: full.height * scale }]}
    >
      <View aria-hidden style={[full, { transform: [{ scale }] }]}>
        <View
          ref={ref}
          collapsable={false}
          style={[full, { overflow: 'hidden', backgroundColor: palette.ground }]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
