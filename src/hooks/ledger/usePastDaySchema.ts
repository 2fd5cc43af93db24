import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasCome } from '@/rules/ledger/refusal';

import { useToday } from '../useClock';

/** Money cannot have changed hands on a day still to come. */
export function usePastDaySchema() {
  const { t } = useTranslation();
  const today = useToday();
  return () => z.string().refine((day) => hasCome(day, today), t('ledger.refusals.badDay'));
}
