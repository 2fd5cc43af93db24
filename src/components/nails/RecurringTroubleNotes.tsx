import { useTranslation } from 'react-i18next';

import type { RecurringTrouble } from '@/rules/nails/history';

import { Banner } from '../common/Banner';

export function RecurringTroubleNotes({ troubles }: { troubles: readonly RecurringTrouble[] }) {
  const { t } = useTranslation();
  if (troubles.length === 0) return null;
  const lines = troubles.map(({ nail, trouble, times, visits }) =>
    t(`nails.recurring.${trouble}`, { nail: t(`nails.names.${nail}`), times, visits }),
  );
  return <Banner tone="warning" icon="repeat" message={lines.join('\n')} />;
}
