import type { Typeface } from '@/theme/fonts';
import type { Palette, Scheme } from '@/theme/palette';

import { requiredContext } from './requiredContext';

interface Appearance {
  scheme: Scheme;
  colors: Palette;
  typeface: Typeface;
}

export const [AppearanceContext, useAppearance] = requiredContext<Appearance>('useAppearance');
