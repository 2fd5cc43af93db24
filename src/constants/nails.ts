export const HANDS = ['left', 'right'] as const;
export const FINGERS = ['thumb', 'index', 'middle', 'ring', 'little'] as const;

/** The order of every list of ten: left thumb to little finger, then the right hand likewise. */
export const NAILS = HANDS.flatMap((hand) => FINGERS.map((finger) => `${hand}.${finger}` as const));

export const NAIL_SHAPES = [
  'square',
  'squoval',
  'round',
  'oval',
  'almond',
  'coffin',
  'stiletto',
] as const;
export const NAIL_LENGTHS = ['short', 'medium', 'long', 'extraLong'] as const;
export const NAIL_TROUBLES = ['lifting', 'broken', 'repaired'] as const;

/** Room for `00`, `5.5` or `14mm`. */
export const TIP_SIZE_LENGTH = 6;
