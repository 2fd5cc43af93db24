import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useClientName } from '@/hooks/useClientName';
import { useFormats } from '@/hooks/useFormats';
import { useRow, useSalon } from '@/hooks/useSalon';
import { isStandingSale, refundsOf } from '@/rules/ledger/payments';
import { refundableOf } from '@/rules/ledger/refund';
import type { Payment } from '@/types/ledger';

import { Avatar } from '../client/Avatar';
import { Banner } from '../common/Banner';
import { ListRow, RowGroup } from '../common/Rows';
import { Screen } from '../layout/Screen';
import { DebtBanner } from '../ledger/DebtBanner';
import { paymentLook } from '../ledger/paymentLook';
import { PaymentList } from '../ledger/PaymentRow';
import { PaymentActions } from './PaymentActions';
import { PaymentSummary } from './PaymentSummary';
import { ReceiptList } from './ReceiptList';
import { UndoPaymentRow } from './UndoPaymentRow';

/** A sale, a fee or a refund, with all that has happened to it since. */
export function PaymentScreen({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { date, dateTime } = useFormats();
  const { clientId, voidedAt } = payment;
  const client = useRow('clients', clientId);
  const clientName = useClientName(clientId);
  const booking = useRow('bookings', payment.bookingId);
  const original = useRow('payments', payment.refundOf);
  const refunds = useSalon((salon) => refundsOf(salon, payment));
  const canRefund = useSalon((salon) => refundableOf(salon, payment) > 0);
  const { name, ...look } = paymentLook(payment, t);
  return (
    <Screen
      {...look}
      title={name}
      subtitle={date(payment.date)}
      footer={
        (canRefund || isStandingSale(payment)) && (
          <PaymentActions payment={payment} canRefund={canRefund} />
        )
      }
    >
      {!!voidedAt && (
        <Banner
          tone="neutral"
          icon="cancel"
          title={t('ledger.voided')}
          message={t('ledger.voidedOn', { date: dateTime(voidedAt) })}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<Avatar client={client} size={34} />}
          title={clientName}
          onPress={client && (() => router.push(`/client/${client.id}`))}
        />
        <PaymentSummary payment={payment} />
      </RowGroup>
      {client && <DebtBanner clientId={client.id} paymentId={payment.id} />}
      <ReceiptList payment={payment} />
      <PaymentList title={t('ledger.refund.list')} payments={refunds} />
      {original && <PaymentList title={t('ledger.refund.original')} payments={[original]} />}
      {(booking || !voidedAt) && (
        <RowGroup>
          {booking && (
            <ListRow
              icon="calendar-outline"
              tone="info"
              title={t('ledger.openBooking')}
              detail={dateTime(booking.start)}
              onPress={() => router.push(`/booking/${booking.id}`)}
            />
          )}
          {!voidedAt && <UndoPaymentRow payment={payment} />}
        </RowGroup>
      )}
    </Screen>
  );
}
