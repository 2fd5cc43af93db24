import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { getAffectedClientNames } from '@/rules/backup/summary';
import type { RepairedSalon } from '@/store/backup/repairSalon';

import { Banner } from '../common/Banner';

const MAX_NAME_COUNT = 5;

/** Warns about the rows that a backup or device copy cannot restore in full. */
export function InvalidRowsBanner({ salon, invalidRows }: RepairedSalon) {
  const { t } = useTranslation();
  const { number } = useFormats();
  if (invalidRows.length === 0) return null;

  const names = getAffectedClientNames(salon, invalidRows);
  const shownNames =
    names.length > MAX_NAME_COUNT ? [...names.slice(0, MAX_NAME_COUNT), '…'] : names;
  const lines = [
    t('backup.invalidRows.message'),
    names.length > 0 && t('backup.invalidRows.clients', { names: shownNames.join(', ') }),
  ];
  return (
    <Banner
      isAlert
      tone="warning"
      icon="alert-outline"
      title={t('backup.invalidRows.title', { number: number(invalidRows.length) })}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
