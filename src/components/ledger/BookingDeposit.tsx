import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { useRow, useSalon } from '@/hooks/useSalon';
import { depositHistoryOf, depositMethodOf, takeDeposit } from '@/rules/ledger/deposit';
import type { Booking } from '@/types/booking';
import type { BalanceTx } from '@/types/ledger';

import { Badge } from '../common/Badge';
import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { BalanceEntryRow } from './BalanceEntryRow';
import { BalanceEntrySheet } from './BalanceEntrySheet';
import { DepositFateSheet } from './DepositFateSheet';
import { MoneySheet } from './MoneySheet';
import { UndecidedDeposit } from './UndecidedDeposit';

function TakeDepositSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { record, undoEntry } = useLedger();
  return (
    <MoneySheet
      title={t('ledger.deposit.take')}
      submitLabel={t('ledger.deposit.submit')}
      hint={t('ledger.deposit.hint')}
      method={useSalon((salon) => depositMethodOf(salon, booking))}
      onSubmit={(entry) => {
        const message = t('ledger.deposit.taken', { amount: money(entry.amount) });
        return record(takeDeposit, { bookingId: booking.id, ...entry }, message, undoEntry);
      }}
      onClose={onClose}
    />
  );
}

export function BookingDeposit({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const [sheet, setSheet] = useState<'take' | 'release' | BalanceTx>();
  const history = useSalon((salon) => depositHistoryOf(salon, booking));
  const isOpen = !!useRow('clients', booking.clientId) && booking.status === 'booked';
  const { deposit = 0 } = booking;
  const close = () => setSheet(undefined);
  if (!isOpen && history.length === 0) return null;
  return (
    <Section
      title={t('ledger.entries.deposit')}
      trailing={
        deposit > 0 && (
          <Badge
            tone="gold"
            icon="lock-outline"
            label={t('ledger.deposit.held', { amount: money(deposit) })}
          />
        )
      }
    >
      <UndecidedDeposit booking={booking} />
      <RowGroup>
        {history.map((entry) => (
          <BalanceEntryRow key={entry.id} entry={entry} onOpen={setSheet} />
        ))}
        {isOpen && (
          <ListRow
            icon="plus"
            title={t(deposit > 0 ? 'ledger.deposit.add' : 'ledger.deposit.take')}
            onPress={() => setSheet('take')}
          />
        )}
        {isOpen && deposit > 0 && (
          <ListRow
            icon="lock-open-variant-outline"
            title={t('ledger.deposit.release')}
            onPress={() => setSheet('release')}
          />
        )}
      </RowGroup>
      {sheet === 'take' && <TakeDepositSheet booking={booking} onClose={close} />}
      {sheet === 'release' && <DepositFateSheet booking={booking} onClose={close} />}
      {typeof sheet === 'object' && <BalanceEntrySheet entry={sheet} isOnBooking onClose={close} />}
    </Section>
  );
}
