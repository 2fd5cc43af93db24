import { useTranslation } from 'react-i18next';

import { useSaleForm } from '@/hooks/checkout/useSaleForm';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useClientName } from '@/hooks/useClientName';
import { useToday } from '@/hooks/useClock';
import { payerOf } from '@/rules/ledger/bill';
import { checkOut } from '@/rules/ledger/sale';
import type { Booking } from '@/types/booking';

import { Disclosure } from '../common/Disclosure';
import { Sheet } from '../common/Sheet';
import { BillCard } from './BillCard';
import { PaymentFields } from './PaymentFields';
import { ProductFields } from './ProductFields';
import { SaleFooter } from './SaleFooter';
import { ServiceFields } from './ServiceFields';

export function CheckoutSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const { record, undoPayment } = useLedger();
  const name = useClientName(booking.clientId);
  const sale = useSaleForm(payerOf(booking, useToday()), booking);
  const { isDirty, errors } = sale.form.formState;

  const pay = sale.form.handleSubmit(async (values) => {
    const input = { bookingId: booking.id, ...sale.termsFrom(values) };
    if (await record(checkOut, input, sale.successMessage, undoPayment)) onClose();
  });

  // Once it is paid the coupon and balance are spent, and the sums here would no longer be its own.
  if (booking.status !== 'booked') return null;
  return (
    <Sheet
      layout="tall"
      title={t('checkout.title', { name })}
      isDirty={isDirty}
      onClose={onClose}
      footer={<SaleFooter sale={sale} onPay={pay} />}
    >
      <BillCard sale={sale}>
        <Disclosure title={t('checkout.change')} mustShow={!!(errors.price ?? errors.products)}>
          <ServiceFields sale={sale} booking={booking} />
          <ProductFields sale={sale} />
        </Disclosure>
      </BillCard>
      <PaymentFields sale={sale} />
    </Sheet>
  );
}
