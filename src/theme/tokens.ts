/** `p-4` is four of these. */
export const SPACING_UNIT = 4;

export const GUTTER = 16;

/** In a wider window the app is a centred column. */
export const MAX_COLUMN_WIDTH = 520;

export const TAB_BAR_HEIGHT = 60;

/** Room at the end of a tab's content for the tab bar and the speed dial. */
export const TAB_CLEARANCE = 150;

export const fontSizes = {
  caption: 12,
  label: 14,
  body: 15,
  heading: 16,
  subtitle: 18,
  title: 21,
  money: 26,
  brand: 40,
};
export type FontSize = keyof typeof fontSizes;

export const radii = {
  none: 0,
  bar: 4,
  small: 8,
  button: 10,
  row: 12,
  card: 14,
  panel: 16,
  hero: 22,
  full: 999,
};

export const shadows = {
  card: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.05)' },
  floating: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.3)' },
  glow: { boxShadow: '0 4px 14px rgba(250, 204, 21, 0.35)' },
};

export const durations = { reveal: 200, count: 450, entrance: 500, chart: 600 };
