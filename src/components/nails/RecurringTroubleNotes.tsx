import { useTranslation } from 'react-i18next';

import type { RecurringTrouble } from '@/rules/nails/history';

import { Banner } from '../common/Banner';
import { formatNailNames } from './nailWords';

export function RecurringTroubleNotes({ troubles }: { troubles: readonly RecurringTrouble[] }) {
  const { t } = useTranslation();
  if (troubles.length === 0) return null;
  const lines = troubles.map(({ nails, trouble, times, visits }) => {
    const nail = formatNailNames(t, nails);
    return t(`nails.recurring.${trouble}`, { nail, times, visits });
  });
  return <Banner tone="warning" icon="repeat" message={lines.join('\n')} />;
}
