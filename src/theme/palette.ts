const inBothThemes = {
  goldFill: '#FACC15',
  onGold: '#111827',
  navy: '#173D62',
  white: '#FFFFFF',
  black: '#000000',
  successFill: '#22C55E',
  dangerFill: '#EF4444',
  warningFill: '#F59E0B',
  infoFill: '#3B82F6',
  neutralFill: '#9CA3AF',
  /** Dark enough to carry white text. */
  successSolid: '#15803D',
  dangerSolid: '#B91C1C',
  scrim: '#00000073',
  lightScrim: '#00000038',
  photoScrim: '#000000A6',
  kakao: '#FEE500',
  onKakao: '#191919',
};

const light = {
  ...inBothThemes,
  screen: '#F5F7FA',
  header: '#FFFFFF',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  deep: '#F1F5F9',
  sheet: '#FFFFFF',
  line: '#E2E8F0',
  strongLine: '#D1D5DB',
  dial: '#A8B0BA',
  earningsSurface: '#FFFFFF',
  main: '#111827',
  muted: '#5B6472',
  neutral: '#4B5563',
  neutralWash: '#F1F5F9',
  neutralLine: '#E2E8F0',
  gold: '#854D0E',
  goldWash: '#FEF8DC',
  goldLine: '#FAE38A',
  earnings: '#0F766E',
  earningsFill: '#0D9488',
  earningsWash: '#E7F6F4',
  earningsLine: '#B4E2DC',
  success: '#15803D',
  successWash: '#EBFAF0',
  successLine: '#B8ECCB',
  danger: '#B91C1C',
  dangerWash: '#FEF0F0',
  dangerLine: '#FAC7C7',
  warning: '#9A3412',
  warningWash: '#FFF4E5',
  warningLine: '#FCD9A6',
  info: '#1D4ED8',
  infoWash: '#EDF4FE',
  infoLine: '#C2D9FC',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...inBothThemes,
  screen: '#151618',
  header: '#0D0D12',
  card: '#1A1B25',
  inset: '#1E293B',
  deep: '#0F172A',
  sheet: '#151618',
  line: '#334155',
  strongLine: '#47494E',
  dial: '#3D4654',
  earningsSurface: '#042F2E',
  main: '#FFFFFF',
  muted: '#9CA3AF',
  neutral: '#D1D5DB',
  neutralWash: '#262A36',
  neutralLine: '#334155',
  gold: '#FACC15',
  goldWash: '#38331F',
  goldLine: '#7F6B1E',
  earnings: '#5EEAD4',
  earningsFill: '#5EEAD4',
  earningsWash: '#0B3835',
  earningsLine: '#1B5E57',
  success: '#86EFAC',
  successWash: '#1A2F29',
  successLine: '#1E5A39',
  danger: '#FCA5A5',
  dangerWash: '#37202A',
  dangerLine: '#6E2B32',
  warning: '#FDBA74',
  warningWash: '#382C21',
  warningLine: '#704F1C',
  info: '#93C5FD',
  infoWash: '#1E2A45',
  infoLine: '#284579',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/**
 * A tone is four colours: `danger` for text, `dangerFill` for dots and bars, `dangerWash` for a
 * tinted surface and `dangerLine` for that surface's border.
 */
export type Tone = 'neutral' | 'gold' | 'earnings' | 'success' | 'danger' | 'warning' | 'info';

export const kebabCase = (name: string) => name.replace(/[A-Z]/g, '-$&').toLowerCase();

export const colorVariable = (name: string) => `--color-${kebabCase(name)}`;
