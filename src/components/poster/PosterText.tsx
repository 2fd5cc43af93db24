import { Text, type TextProps } from 'react-native';

import { useAppearance } from '@/hooks/useAppearance';
import { TYPEFACES, WORDMARK_FONT } from '@/theme/fonts';
import type { PosterPalette } from '@/theme/posterColors';
import { sumBy } from '@/utils/sum';

import { usePoster } from './posterContext';
import { units } from './posterUnits';

const LATIN_ONLY = /^[ -ɏḀ-ỿ‐-‧]*$/;
const THAI = /[ก-๛]/;

interface PosterTextProps extends Omit<TextProps, 'children'> {
  children: string;
  /** In units. The system's text size has no say in a picture. */
  size: number;
  bold?: boolean;
  color?: keyof PosterPalette;
}

export function PosterText({ size, bold, color = 'ink', style, ...rest }: PosterTextProps) {
  const { palette } = usePoster();
  const appTypeface = useAppearance().typeface;
  const typeface = THAI.test(rest.children) ? TYPEFACES.th : appTypeface;
  const own = {
    ...(bold ? typeface.bold : typeface.regular),
    color: palette[color],
    fontSize: units(size),
    lineHeight: units(size * typeface.leading),
    textAlign: 'center',
  } as const;
  return <Text allowFontScaling={false} style={[own, style]} {...rest} />;
}

/** Average advance of a character, as a share of the font size, on the generous side. */
const ADVANCE = { script: 0.46, capitals: 0.7, narrow: 0.64, wide: 1 };
const WIDE = /[^ -ჿḀ-ỿ]/u;

function advanceOf(character: string, isScript: boolean): number {
  if (isScript) return character === character.toLowerCase() ? ADVANCE.script : ADVANCE.capitals;
  return WIDE.test(character) ? ADVANCE.wide : ADVANCE.narrow;
}

/** The largest size, up to `most`, at which the text is no longer than `room`. */
export const sizeToFit = (text: string, room: number, most: number, isScript = false): number =>
  Math.min(most, room / sumBy([...text], (character) => advanceOf(character, isScript)));

const PRINT_TO_SCRIPT = 0.7;

/** Handwritten where the script font has the letters. A long one shrinks, then takes two lines. */
export function Headline({
  children,
  size,
  width,
}: {
  children: string;
  size: number;
  width: number;
}) {
  const text = children.normalize();
  const isScript = LATIN_ONLY.test(text);
  const most = isScript ? size : size * PRINT_TO_SCRIPT;
  const onOneLine = sizeToFit(text, width, most, isScript);
  const onTwoLines = sizeToFit(text, width * 1.8, most * 0.55, isScript);
  return (
    <PosterText
      bold
      size={Math.max(onOneLine, onTwoLines)}
      numberOfLines={2}
      style={[{ width: units(width) }, isScript && WORDMARK_FONT]}
    >
      {text}
    </PosterText>
  );
}
