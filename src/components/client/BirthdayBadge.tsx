import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { hasBirthdayOn } from '@/rules/followUp/birthdays';

import { Badge } from '../common/Badge';

/** Renders only on the client's birthday. */
export function BirthdayBadge({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const isBirthday = useSalon((salon) => hasBirthdayOn(salon, clientId, today));
  if (!isBirthday) return null;
  return <Badge tone="gold" icon="cake-variant-outline" label={t('clients.page.birthdayToday')} />;
}
