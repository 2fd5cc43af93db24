import type { Language } from '@/constants/languages';
import { loadLanguage } from '@/i18n';
import { changeLanguage } from '@/rules/settings/language';

import { usePerform } from '../usePerform';

export function useChangeLanguage() {
  const perform = usePerform();
  return async (language: Language) => {
    const t = await loadLanguage(language);
    const presetNames = t('onboarding.stockPresets', { returnObjects: true });
    await perform(changeLanguage, { language, presetNames });
  };
}
