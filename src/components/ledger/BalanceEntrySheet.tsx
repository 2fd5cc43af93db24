import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedUndo } from '@/hooks/ledger/useConfirmedUndo';
import { useFormats } from '@/hooks/useFormats';
import { useRow, useSalon } from '@/hooks/useSalon';
import { creditLeftOf } from '@/rules/ledger/balance';
import { fundedPartOf } from '@/rules/ledger/creditEntries';
import { canBeReturned } from '@/rules/ledger/topUp';
import { undoBalanceEntry } from '@/rules/ledger/undoBalanceEntry';
import type { BalanceTx } from '@/types/ledger';

import { ListRow, RowGroup } from '../common/Rows';
import { Sheet } from '../common/Sheet';
import { type Amounts, Breakdown } from './Breakdown';
import { ReturnCreditSheet } from './ReturnCreditSheet';
import { TopUpSheet } from './TopUpSheet';

interface BalanceEntrySheetProps {
  entry: BalanceTx;
  /** Leaves out the way to its booking. */
  isOnBooking?: boolean;
  onClose: () => void;
}

/** One entry of a balance's history, and what she can still do about it. */
export function BalanceEntrySheet({ entry, isOnBooking, onClose }: BalanceEntrySheetProps) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const confirmUndo = useConfirmedUndo();
  const [action, setAction] = useState<'correct' | 'return'>();
  const client = useRow('clients', entry.clientId);
  const left = useSalon((salon) => creditLeftOf(salon, entry));
  const { kind, amount, unfunded = 0, bookingId } = entry;
  const unspent = canBeReturned(entry) ? left.credit : 0;
  const name = t(`ledger.entries.${kind}`);

  if (action === 'correct' && client)
    return <TopUpSheet client={client} corrects={entry} onClose={onClose} />;
  if (action === 'return') return <ReturnCreditSheet entry={entry} left={left} onClose={onClose} />;

  async function undoEntry() {
    const question = {
      title: t('ledger.balance.undoTitle'),
      message: t('ledger.balance.undoMessage', { date: date(entry.date) }),
    };
    if (await confirmUndo(undoBalanceEntry, { entryId: entry.id }, question)) onClose();
  }

  const parts: Amounts =
    kind === 'opening'
      ? [[name, amount]]
      : [
          [
            t(amount > 0 ? 'ledger.topUp.paid' : 'ledger.refund.paidBack'),
            Math.abs(fundedPartOf(entry)),
          ],
          [t(amount > 0 ? 'ledger.topUp.bonus' : 'ledger.return.lapses'), Math.abs(unfunded)],
        ];
  return (
    <Sheet title={`${name} · ${date(entry.date)}`} onClose={onClose}>
      <Breakdown rows={[...parts, [t('ledger.balance.unspent'), unspent]]} />
      <RowGroup>
        {kind === 'topUp' && (
          <ListRow
            icon="pencil-outline"
            title={t('ledger.topUp.correct')}
            onPress={() => setAction('correct')}
          />
        )}
        {unspent > 0 && (
          <ListRow
            icon="cash-minus"
            title={t('ledger.return.title')}
            onPress={() => setAction('return')}
          />
        )}
        {!!bookingId && !isOnBooking && (
          <ListRow
            icon="calendar-outline"
            tone="info"
            title={t('ledger.openBooking')}
            onPress={() => router.push(`/booking/${bookingId}`)}
          />
        )}
        <ListRow
          icon="undo-variant"
          tone="danger"
          title={t('ledger.balance.undo')}
          onPress={undoEntry}
        />
      </RowGroup>
    </Sheet>
  );
}
