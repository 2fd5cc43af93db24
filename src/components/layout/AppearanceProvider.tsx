import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { AppearanceContext } from '@/hooks/useAppearance';
import { useSetting } from '@/hooks/useSalon';
import { TYPEFACES } from '@/theme/fonts';
import { libraryThemes } from '@/theme/libraryThemes';
import { palettes } from '@/theme/palette';
import { MAX_COLUMN_WIDTH } from '@/theme/tokens';

import type { IconName } from '../common/Icon';

// An icon never stands alone for a screen reader: its control has the name.
const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const chosen = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? systemScheme : chosen;
  const typeface = TYPEFACES[useSetting('language')];
  const appearance = useMemo(
    () => ({ scheme, typeface, colors: palettes[scheme], ...libraryThemes(scheme, typeface) }),
    [scheme, typeface],
  );

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 items-center bg-deep" style={appearance.variables}>
        <View
          className="w-full flex-1 overflow-hidden bg-screen"
          style={{ maxWidth: MAX_COLUMN_WIDTH }}
        >
          <PaperProvider theme={appearance.paper} settings={PAPER_SETTINGS}>
            <ThemeProvider value={appearance.router}>{children}</ThemeProvider>
          </PaperProvider>
        </View>
      </View>
    </AppearanceContext>
  );
}
