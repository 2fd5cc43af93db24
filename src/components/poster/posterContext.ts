import { requiredContext } from '@/hooks/requiredContext';
import type { PosterPalette } from '@/theme/posterColors';

interface Poster {
  palette: PosterPalette;
  salonName: string;
  /** Delays any capture until `load` resolves. */
  trackPhotoLoad: (load: Promise<void>) => void;
}

export const [PosterContext, usePoster] = requiredContext<Poster>('usePoster');
