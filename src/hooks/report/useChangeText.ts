import { useTranslation } from 'react-i18next';

import { changeBetween } from '@/rules/report/comparison';

import { useFormats } from '../useFormats';

export const NO_FIGURE = '—';

/** A figure's change as it is written, and as a screen reader says it. */
export function useChangeText(previous: number, current: number) {
  const { t } = useTranslation();
  const { percent, signedMoney } = useFormats();
  const change = changeBetween(previous, current);
  if (!change) return { written: NO_FIGURE, spoken: t('reports.change.none'), direction: 0 };

  const direction = Math.sign(current - previous);
  const written =
    'amount' in change
      ? signedMoney(change.amount)
      : ['−', '', '+'][direction + 1] + percent(Math.abs(change.percent));
  return {
    written,
    spoken: t('reports.change.label', { change: written }),
    direction,
    isAmount: 'amount' in change,
  };
}
