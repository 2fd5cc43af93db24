import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type SalonSummary, summarize } from '@/rules/backup/summary';

import { useFormats } from '../useFormats';
import { useSalonParts } from '../useSalon';

export function useSalonSummary(): SalonSummary {
  const salon = useSalonParts('clients', 'bookings', 'payments', 'portfolio');
  return useMemo(() => summarize(salon), [salon]);
}

/** "312 clients" */
export function useCountText() {
  const { t } = useTranslation();
  const { number } = useFormats();
  return (kind: 'clients' | 'photos', count: number) =>
    t(`backup.count.${kind}`, { count, number: number(count) });
}

/** "312 clients · 48 photos" */
export function useSalonSummaryText(): string {
  const countText = useCountText();
  const { clients, photos } = useSalonSummary();
  return `${countText('clients', clients)} · ${countText('photos', photos)}`;
}
