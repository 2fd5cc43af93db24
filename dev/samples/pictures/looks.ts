import { SWATCHES, type SwatchName } from '@/theme/nailColors';
import type { NailCut } from '@/types/nailChart';

import {
  drawCatEye,
  drawDaisies,
  type Design,
  drawDots,
  drawFoil,
  createFrenchDesign,
  drawGlitter,
  drawHeart,
  drawOmbre,
  drawStars,
} from './nailDesigns';

export interface Coat {
  swatch: SwatchName;
  code: string;
  design?: Design;
}

export interface Look extends NailCut {
  caption: string;
  main: Coat;
  /** Replaces `main` on the ring fingers. */
  accent?: Coat;
  backgroundColor: string;
}

/** The brand names in `code` are fictional. */
export const LOOKS: Look[] = [
  {
    caption: 'Cherry wine with a gold accent',
    shape: 'almond',
    length: 'medium',
    backgroundColor: '#E9D8C8',
    main: { swatch: 'wine', code: 'Lumi 412' },
    accent: { swatch: 'gold', code: 'Lumi G02', design: drawGlitter },
  },
  {
    caption: 'Sage and daisies',
    shape: 'oval',
    length: 'medium',
    backgroundColor: '#D5DFCD',
    main: { swatch: 'sage', code: 'Mora S31' },
    accent: { swatch: 'sage', code: 'Mora S31', design: drawDaisies },
  },
  {
    caption: 'Classic French',
    shape: 'squoval',
    length: 'medium',
    backgroundColor: '#B98A8F',
    main: { swatch: 'blush', code: 'Lumi 101', design: createFrenchDesign(SWATCHES.white) },
  },
  {
    caption: 'Midnight stars',
    shape: 'coffin',
    length: 'long',
    backgroundColor: '#C7D2E4',
    main: { swatch: 'navy', code: 'Mora N08' },
    accent: { swatch: 'navy', code: 'Mora N08', design: drawStars },
  },
  {
    caption: 'Pink ombré',
    shape: 'almond',
    length: 'long',
    backgroundColor: '#6F4A5C',
    main: { swatch: 'pink', code: 'Lumi 118', design: drawOmbre },
  },
  {
    caption: 'Emerald cat eye',
    shape: 'almond',
    length: 'medium',
    backgroundColor: '#EBDFC6',
    main: { swatch: 'green', code: 'Velo Cat 07', design: drawCatEye },
  },
  {
    caption: 'True red with a little heart',
    shape: 'round',
    length: 'short',
    backgroundColor: '#F3D3D2',
    main: { swatch: 'red', code: 'Lumi 400' },
    accent: { swatch: 'milky', code: 'Mora M01', design: drawHeart },
  },
  {
    caption: 'Milky white and gold foil',
    shape: 'oval',
    length: 'medium',
    backgroundColor: '#47665E',
    main: { swatch: 'milky', code: 'Mora M01', design: drawFoil },
  },
  {
    caption: 'Lilac shimmer',
    shape: 'coffin',
    length: 'medium',
    backgroundColor: '#E6DEF0',
    main: { swatch: 'lilac', code: 'Velo 233', design: drawCatEye },
    accent: { swatch: 'silver', code: 'Lumi G01', design: drawGlitter },
  },
  {
    caption: 'Mocha tips',
    shape: 'almond',
    length: 'long',
    backgroundColor: '#F0E6DA',
    main: { swatch: 'nude', code: 'Lumi 204', design: createFrenchDesign(SWATCHES.brown) },
  },
  {
    caption: 'Coral for the holidays',
    shape: 'squoval',
    length: 'short',
    backgroundColor: '#BFE0DE',
    main: { swatch: 'coral', code: 'Velo 152' },
    accent: { swatch: 'peach', code: 'Velo 140', design: drawDaisies },
  },
  {
    caption: 'Black with polka dots',
    shape: 'oval',
    length: 'medium',
    backgroundColor: '#DDB9A6',
    main: { swatch: 'black', code: 'Mora B00' },
    accent: { swatch: 'milky', code: 'Mora M01', design: drawDots },
  },
];
