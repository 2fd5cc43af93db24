import { useTranslation } from 'react-i18next';

import { type ClientDetails, saveClient } from '@/rules/client/saveClient';
import type { Client } from '@/types/client';

import { useFeedback } from '../useFeedback';
import { usePerform } from '../usePerform';

/** Resolves with the saved client, or tells her that it could not be saved. */
export function useSaveClient() {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const perform = usePerform();
  return async (details: ClientDetails): Promise<Client | undefined> => {
    const outcome = await perform(saveClient, details);
    if (outcome.ok) return outcome.value;
    showError(t(`common.errors.${outcome.refusal.code === 'missing' ? 'missing' : 'unexpected'}`));
    return undefined;
  };
}
