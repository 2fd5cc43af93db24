import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useClientName } from '@/hooks/useClientName';
import { useFormats } from '@/hooks/useFormats';
import { useRow } from '@/hooks/useSalon';
import type { Entry } from '@/rules/report/entries';
import type { ClientAmount } from '@/rules/report/totals';
import type { Booking } from '@/types/booking';
import type { Receipt } from '@/types/ledger';

import { Avatar } from '../client/Avatar';
import { ListRow } from '../common/Rows';
import { ExpenseRow } from '../expense/ExpenseRow';
import { METHOD_ICONS } from '../ledger/MethodTiles';
import { PaymentRow } from '../ledger/PaymentRow';
import { MoneyRow } from './MoneyRow';

/** The parts of a row that show a client and open her page, if she still has one. */
function useClientRow(clientId: string | undefined) {
  const client = useRow('clients', clientId);
  return {
    leading: <Avatar client={client} size={36} />,
    title: useClientName(clientId),
    onPress: client && (() => router.push(`/client/${client.id}`)),
  };
}

function ReceiptEntry({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const { title, onPress } = useClientRow(receipt.clientId);
  const { kind, method, amount, paymentId } = receipt;
  const details = [
    t(`reports.receiptKinds.${kind}`),
    date(receipt.date),
    t(`common.methods.${method}`),
  ];
  return (
    <MoneyRow
      icon={METHOD_ICONS[method]}
      tone={amount < 0 ? 'danger' : 'earnings'}
      title={title}
      detail={details.join(' · ')}
      amount={amount}
      onPress={paymentId ? () => router.push(`/payment/${paymentId}`) : onPress}
    />
  );
}

function BookingEntry({ booking: { id, clientId, services, start } }: { booking: Booking }) {
  const { dateTime } = useFormats();
  return (
    <ListRow
      {...useClientRow(clientId)}
      detail={`${services.map(({ name }) => name).join(', ')} · ${dateTime(start)}`}
      onPress={() => router.push(`/booking/${id}`)}
    />
  );
}

function BalanceEntry({ clientId, amount }: ClientAmount) {
  return <MoneyRow {...useClientRow(clientId)} amount={amount} />;
}

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }) {
  switch (entry.kind) {
    case 'payment':
      return (
        <PaymentRow
          showsClient
          payment={entry.payment}
          amount={entry.payment.voidedAt ? undefined : entry.amount}
        />
      );
    case 'expense':
      return <ExpenseRow expense={entry.expense} amount={entry.amount} />;
    case 'receipt':
      return <ReceiptEntry receipt={entry.receipt} />;
    case 'booking':
      return <BookingEntry booking={entry.booking} />;
    case 'balance':
      return <BalanceEntry clientId={entry.clientId} amount={entry.amount} />;
  }
});
