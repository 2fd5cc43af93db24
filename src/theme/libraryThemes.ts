import { DarkTheme, DefaultTheme } from 'expo-router';
import { vars } from 'nativewind';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Typeface } from './fonts';
import { colorVariable, palettes, type Scheme } from './palette';

function paperTheme(scheme: Scheme, { regular: { fontFamily } }: Typeface): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  return {
    ...base,
    fonts: fontFamily ? configureFonts({ config: { fontFamily, letterSpacing: 0 } }) : base.fonts,
    colors: {
      ...base.colors,
      primary: colors.goldFill,
      onPrimary: colors.onGold,
      background: colors.screen,
      surface: colors.card,
      surfaceVariant: colors.deep,
      onSurface: colors.main,
      onSurfaceVariant: colors.muted,
      outline: colors.line,
      outlineVariant: colors.line,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

function routerTheme(scheme: Scheme) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { goldFill, screen, header, main, line } = palettes[scheme];
  const colors = { primary: goldFill, background: screen, card: header, text: main, border: line };
  return { ...base, colors: { ...base.colors, ...colors } };
}

/** The one palette, in the form that NativeWind, Paper and the router each want. */
export const libraryThemes = (scheme: Scheme, typeface: Typeface) => ({
  variables: vars(
    Object.fromEntries(
      Object.entries(palettes[scheme]).map(([name, color]) => [colorVariable(name), color]),
    ),
  ),
  paper: paperTheme(scheme, typeface),
  router: routerTheme(scheme),
});
