import type { TFunction } from 'i18next';

import { NAILS } from '@/constants/nails';
import { SWATCH_NAMES, SWATCHES } from '@/theme/nailColors';
import type { NailName, NailSet, Polish } from '@/types/nailChart';

function colorName(t: TFunction, color: string | undefined): string | undefined {
  const swatch = SWATCH_NAMES.find((name) => SWATCHES[name] === color);
  return swatch && t(`nails.colors.${swatch}`);
}

/** "Left ring, Right ring", or "All ten" */
export const formatNailNames = (t: TFunction, names: readonly NailName[]): string =>
  names.length === NAILS.length
    ? t('nails.allTen')
    : names.map((name) => t(`nails.names.${name}`)).join(', ');

/** "Red · OPI N25" */
export const describePolish = (t: TFunction, { color, code }: Polish): string =>
  [colorName(t, color), code].filter(Boolean).join(' · ') || t('nails.bare');

/** "Right index, Red · OPI N25, Lifting", for each of the ten. */
export const describeNails = (t: TFunction, { nails }: NailSet): string[] =>
  NAILS.map((name, position) => {
    const nail = nails[position] ?? {};
    const trouble = nail.trouble ? [t(`nails.troubles.${nail.trouble}`)] : [];
    return [t(`nails.names.${name}`), describePolish(t, nail), ...trouble].join(', ');
  });

/** "Almond · Medium" */
export const describeCut = (t: TFunction, { shape, length }: NailSet): string =>
  `${t(`nails.shapes.${shape}`)} · ${t(`nails.lengths.${length}`)}`;
