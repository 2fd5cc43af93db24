/** The drawn hands are the same in both themes, so that a polish always looks like itself. */
export const HAND_COLORS = {
  skin: '#F9E0D0',
  fingertip: '#F3CBB6',
  shade: '#E9B79E',
  line: '#C6947B',
  bareNail: '#FBE4DE',
  lunula: '#FFF6F2',
  nailEdge: '#7A4A3A66',
  jewellery: '#D4A72C',
};

/** In the order of the palette: nudes, pinks and reds, colours, then neutrals and metals. */
export const SWATCHES = {
  white: '#FFFFFF',
  milky: '#F6EFE7',
  blush: '#F7D0D3',
  nude: '#DDAE95',
  mauve: '#B9808B',
  brown: '#7B4B38',
  pink: '#F4A0B9',
  hotPink: '#E43D87',
  peach: '#FBBF9E',
  coral: '#F4776B',
  orange: '#F08536',
  red: '#CE1F36',
  wine: '#741630',
  yellow: '#F7DE7C',
  mint: '#B5E6D1',
  sage: '#9CB296',
  green: '#1F6650',
  sky: '#ABD3F0',
  blue: '#3566CE',
  navy: '#1C2F58',
  lilac: '#CBB6E8',
  purple: '#70409E',
  grey: '#8D8F98',
  black: '#1B1A1F',
  silver: '#CDD2DA',
  gold: '#D5AF55',
  roseGold: '#D9998A',
};
export type SwatchName = keyof typeof SWATCHES;

export const SWATCH_NAMES = Object.keys(SWATCHES) as SwatchName[];
