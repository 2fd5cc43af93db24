import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { needsCheckout } from '@/rules/booking/diary';

import { AppointmentCard } from '../booking/AppointmentCard';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Section } from '../common/Section';

/** A backlog must not push today's bookings out of reach. */
const SHOWN_AT_FIRST = 2;
const SHOWN_PER_TAP = 10;

export function NeedsCheckout() {
  const { t } = useTranslation();
  const { number } = useFormats();
  const today = useToday();
  const waiting = useSalon((salon) => needsCheckout(salon, today));
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (waiting.length === 0) return null;

  const latestFirst = waiting.slice(-shown).reverse();
  return (
    <Section
      title={t('home.needsCheckout.title')}
      caption={t('home.needsCheckout.caption')}
      trailing={<Badge tone="warning" icon="alert-circle-outline" label={number(waiting.length)} />}
    >
      {latestFirst.map((booking) => (
        <AppointmentCard key={booking.id} showDate booking={booking} />
      ))}
      {waiting.length > shown && (
        <Button
          compact
          variant="quiet"
          icon="chevron-down"
          label={t('home.needsCheckout.more')}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Section>
  );
}
