import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import type { Booking } from '@/types/booking';
import { dayOf } from '@/utils/days';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DepositFateSheet } from './DepositFateSheet';

/** Asks about the deposit of a cancelled or missed booking until she has decided. */
export function UndecidedDeposit({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { money, date } = useFormats();
  const [isDeciding, setIsDeciding] = useState(false);
  if (!booking.deposit || booking.status === 'booked') return null;
  return (
    <Banner
      tone="warning"
      icon="lock-alert-outline"
      title={t('ledger.deposit.stillHeld', { amount: money(booking.deposit) })}
      message={t('ledger.deposit.undecided', { date: date(dayOf(booking.start)) })}
    >
      <Button
        compact
        variant="tinted"
        tone="warning"
        label={t('ledger.deposit.decide')}
        onPress={() => setIsDeciding(true)}
      />
      {isDeciding && <DepositFateSheet booking={booking} onClose={() => setIsDeciding(false)} />}
    </Banner>
  );
}
