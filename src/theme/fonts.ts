import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DancingScript_700Bold } from '@expo-google-fonts/dancing-script/700Bold';
import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Prompt_400Regular } from '@expo-google-fonts/prompt/400Regular';
import { Prompt_600SemiBold } from '@expo-google-fonts/prompt/600SemiBold';
import type { TextStyle } from 'react-native';

import type { Language } from '@/constants/languages';

export const FONT_FILES = {
  DancingScript_700Bold,
  Lexend_400Regular,
  Lexend_600SemiBold,
  Prompt_400Regular,
  Prompt_600SemiBold,
  ...MaterialCommunityIcons.font,
};

type Font = Pick<TextStyle, 'fontFamily' | 'fontWeight'>;

export interface Typeface {
  regular: Font;
  bold: Font;
  /** Line height as a multiple of the font size. */
  leading: number;
}

export const WORDMARK_FONT: Font = { fontFamily: 'DancingScript_700Bold', fontWeight: 'normal' };

const lexend: Typeface = {
  regular: { fontFamily: 'Lexend_400Regular' },
  bold: { fontFamily: 'Lexend_600SemiBold' },
  leading: 1.35,
};

const prompt: Typeface = {
  regular: { fontFamily: 'Prompt_400Regular' },
  bold: { fontFamily: 'Prompt_600SemiBold' },
  leading: 1.5,
};

const system: Typeface = {
  regular: { fontWeight: '400' },
  bold: { fontWeight: '700' },
  leading: 1.4,
};

export const TYPEFACES: Record<Language, Typeface> = {
  en: lexend,
  vi: lexend,
  pt: lexend,
  th: prompt,
  ko: system,
  ja: system,
};
