import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRangeName } from '@/hooks/report/useRangeName';
import { useClientName } from '@/hooks/useClientName';
import { useFormats } from '@/hooks/useFormats';
import { useRow } from '@/hooks/useSalon';
import type { DayHeading } from '@/rules/report/dayHeadings';
import type { Entry } from '@/rules/report/entries';
import type { ClientAmount } from '@/rules/report/totals';
import type { Booking } from '@/types/booking';
import type { Receipt } from '@/types/ledger';
import { minuteOf } from '@/utils/minutes';

import { Avatar } from '../client/Avatar';
import { ListRow } from '../common/Rows';
import { Text } from '../common/Text';
import { ExpenseRow } from '../expense/ExpenseRow';
import { METHOD_ICONS } from '../ledger/MethodTiles';
import { PaymentRow } from '../ledger/PaymentRow';
import { MoneyRow } from './MoneyRow';

/** Row props for a client. Walk-ins and deleted clients get no `onPress`. */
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
  const { title, onPress } = useClientRow(receipt.clientId);
  const { kind, method, amount, paymentId } = receipt;
  const details = [t(`reports.receiptKinds.${kind}`), t(`common.methods.${method}`)];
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
  const { time } = useFormats();
  return (
    <ListRow
      {...useClientRow(clientId)}
      detail={`${time(minuteOf(start))} · ${services.map(({ name }) => name).join(', ')}`}
      onPress={() => router.push(`/booking/${id}`)}
    />
  );
}

function BalanceEntry({ clientId, amount }: ClientAmount) {
  return <MoneyRow {...useClientRow(clientId)} amount={amount} />;
}

function DayHeadingRow({ date, amount }: Pick<DayHeading, 'date' | 'amount'>) {
  const { money } = useFormats();
  const formatRange = useRangeName();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 bg-deep px-3.5 py-2">
      <Text bold size="caption" color="muted" role="heading">
        {formatRange({ from: date, to: date })}
      </Text>
      {amount !== undefined && (
        <Text bold size="caption" color="muted">
          {money(amount)}
        </Text>
      )}
    </View>
  );
}

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry | DayHeading }) {
  switch (entry.kind) {
    case 'day':
      return <DayHeadingRow date={entry.date} amount={entry.amount} />;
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
