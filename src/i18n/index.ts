// Hermes has no Intl.PluralRules, and i18next looks for it as it starts.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/constants/languages';

import type english from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

// Only the languages in use are ever evaluated.
const locales = {
  en: () => import('./locales/en'),
  ko: () => import('./locales/ko'),
  ja: () => import('./locales/ja'),
  vi: () => import('./locales/vi'),
  th: () => import('./locales/th'),
  pt: () => import('./locales/pt'),
};

export const i18n = createInstance();

void i18n.init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  // React draws text as text; whatever builds HTML escapes for itself.
  interpolation: { escapeValue: false },
});

/** A translator for any language, whichever one the app is showing. */
export async function loadLanguage(language: Language): Promise<TFunction> {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', (await locales[language]()).default);
  }
  return i18n.getFixedT(language);
}
