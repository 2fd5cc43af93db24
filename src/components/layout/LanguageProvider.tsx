import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '@/constants/languages';
import { FormatsContext } from '@/hooks/useFormats';
import { useSetting } from '@/hooks/useSalon';
import { useServices } from '@/hooks/useServices';
import { i18n, loadLanguage } from '@/i18n';
import { createFormats } from '@/i18n/formats';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const chosen = useSetting('language');
  const currency = useSetting('currency');
  const [language, setLanguage] = useState<Language>();

  useEffect(() => {
    let isStillChosen = true;
    void loadLanguage(chosen).then(() => {
      if (!isStillChosen) return;
      void i18n.changeLanguage(chosen);
      setLanguage(chosen);
    });
    return () => {
      isStillChosen = false;
    };
  }, [chosen]);

  const formats = useMemo(
    () => language && createFormats({ language, currency, device, t: i18n.getFixedT(language) }),
    [language, currency, device],
  );

  if (!formats) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <FormatsContext value={formats}>{children}</FormatsContext>
    </I18nextProvider>
  );
}
