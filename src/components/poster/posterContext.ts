import { requiredContext } from '@/hooks/requiredContext';
import type { PosterPalette } from '@/theme/posterColors';

interface Poster {
  palette: PosterPalette;
  salonName: string;
  /** A capture waits until each photo has said this. */
  onPhotoDrawn: (name: string) => void;
}

export const [PosterContext, usePoster] = requiredContext<Poster>('usePoster');
