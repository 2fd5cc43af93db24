import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useClientName } from '@/hooks/useClientName';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { getBookingsWithUndecidedDeposit } from '@/rules/ledger/deposit';
import type { Booking } from '@/types/booking';
import { dayOf } from '@/utils/days';

import { ListRow, RowGroup } from '../common/Rows';

/** Further rows appear as these are decided, so a backlog never hides today's bookings. */
const MAX_ROW_COUNT = 3;

function DepositRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { money, shortDate } = useFormats();
  const clientName = useClientName(booking.clientId);
  const status = t(`booking.status.${booking.status}`);
  return (
    <ListRow
      icon="lock-alert-outline"
      tone="warning"
      title={t('ledger.deposit.stillHeld', { amount: money(booking.deposit ?? 0) })}
      detail={`${clientName} · ${status} · ${shortDate(dayOf(booking.start))}`}
      onPress={() => router.push(`/booking/${booking.id}`)}
    />
  );
}

export function UndecidedDeposits() {
  const bookings = useSalon(getBookingsWithUndecidedDeposit);
  if (bookings.length === 0) return null;
  return (
    <RowGroup>
      {bookings.slice(0, MAX_ROW_COUNT).map((booking) => (
        <DepositRow key={booking.id} booking={booking} />
      ))}
    </RowGroup>
  );
}
