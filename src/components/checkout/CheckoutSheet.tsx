import { useTranslation } from 'react-i18next';

import type { SaleValues } from '@/hooks/checkout/saleValues';
import { useSaleForm } from '@/hooks/checkout/useSaleForm';
import { useLedger } from '@/hooks/ledger/useLedger';
import { useClientName } from '@/hooks/useClientName';
import { useToday } from '@/hooks/useClock';
import { payerOf } from '@/rules/ledger/bill';
import { checkOut } from '@/rules/ledger/sale';
import type { Booking } from '@/types/booking';

import { Disclosure } from '../common/Disclosure';
import { Sheet } from '../common/Sheet';
import { MoneyField } from '../form/TextField';
import { BillCard } from './BillCard';
import { CheckoutNotices } from './CheckoutNotices';
import { PaymentFields } from './PaymentFields';
import { ProductFields } from './ProductFields';
import { SaleFooter } from './SaleFooter';
import { ServiceFields } from './ServiceFields';

export function CheckoutSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const { record, undoPayment } = useLedger();
  const name = useClientName(booking.clientId);
  const isSaved = booking.status === 'completed';
  const sale = useSaleForm({ payer: payerOf(booking, useToday()), booking, isSaved });
  const { isDirty, errors } = sale.form.formState;

  async function saveCheckout(values: SaleValues) {
    const input = { bookingId: booking.id, ...sale.parseTerms(values) };
    if (await record(checkOut, input, sale.getSuccessMessage, undoPayment)) onClose();
  }

  if (isSaved) return null;
  return (
    <Sheet
      layout="tall"
      title={t('checkout.title', { name })}
      isDirty={isDirty}
      onClose={onClose}
      footer={<SaleFooter sale={sale} onSubmit={saveCheckout} />}
    >
      <BillCard sale={sale}>
        <Disclosure title={t('checkout.change')} mustShow={!!(errors.price ?? errors.products)}>
          <MoneyField control={sale.form.control} name="price" label={t('checkout.price')} />
          <ServiceFields sale={sale} booking={booking} />
          <ProductFields sale={sale} />
        </Disclosure>
      </BillCard>
      <CheckoutNotices clientId={booking.clientId} paymentDay={sale.payer.date} />
      <PaymentFields sale={sale} />
    </Sheet>
  );
}
