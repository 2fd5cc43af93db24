import { useEffect, useMemo, useReducer } from 'react';

import { i18n, loadLanguage } from '@/i18n';
import { createFormats } from '@/i18n/formats';
import type { MessageWording } from '@/i18n/messageText';

import { useFeedback } from '../useFeedback';
import { useSalon, useSetting } from '../useSalon';
import { useServices } from '../useServices';

/** Undefined for the moment that a language other than the app's takes to load. */
export function useMessageWording(): MessageWording | undefined {
  const { device } = useServices();
  const { showFault } = useFeedback();
  const currency = useSetting('currency');
  const language = useSalon(({ settings }) => settings.messageLanguage ?? settings.language);
  const isLoaded = i18n.hasResourceBundle(language, 'translation');
  const [, noteLoaded] = useReducer((loads: number) => loads + 1, 0);

  useEffect(() => {
    if (!isLoaded) loadLanguage(language).then(noteLoaded, showFault);
  }, [isLoaded, language, showFault]);

  return useMemo(() => {
    if (!isLoaded) return undefined;
    const t = i18n.getFixedT(language);
    return {
      t,
      formats: createFormats({ language, currency, device, t }),
      stock: t('messages.stock', { returnObjects: true }),
    };
  }, [isLoaded, language, currency, device]);
}
