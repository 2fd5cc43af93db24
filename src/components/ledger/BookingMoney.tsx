import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSalon } from '@/hooks/useSalon';
import { isStandingSale, paymentsOfBooking } from '@/rules/ledger/payments';
import type { Booking } from '@/types/booking';

import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { PaymentSummary } from '../payment/PaymentSummary';
import { BookingDeposit } from './BookingDeposit';
import { DebtBanner } from './DebtBanner';
import { PaymentList, PaymentRow } from './PaymentRow';

interface BookingMoneyProps {
  booking: Booking;
  /** Shows the client's total debt instead of only this booking's. */
  showsAllDebts?: boolean;
}

/** A booking's deposit until it is checked out, and its payments. */
export function BookingMoney({ booking, showsAllDebts }: BookingMoneyProps) {
  const { t } = useTranslation();
  const payments = useSalon((salon) => paymentsOfBooking(salon, booking));
  const sale = payments.find(isStandingSale);
  const others = payments.filter((payment) => payment !== sale);
  if (!sale)
    return (
      <>
        <BookingDeposit booking={booking} />
        <PaymentList title={t('ledger.types.checkout')} payments={others} />
      </>
    );
  return (
    <Section title={t('ledger.types.checkout')}>
      <DebtBanner clientId={booking.clientId} paymentId={showsAllDebts ? undefined : sale.id} />
      <RowGroup>
        <PaymentSummary payment={sale} />
        {others.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
        <ListRow
          icon="receipt-text-outline"
          title={t('ledger.openPayment')}
          onPress={() => router.push(`/payment/${sale.id}`)}
        />
      </RowGroup>
    </Section>
  );
}
