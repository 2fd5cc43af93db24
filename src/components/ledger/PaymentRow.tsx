import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useClientName } from '@/hooks/useClientName';
import { useFormats } from '@/hooks/useFormats';
import type { Payment } from '@/types/ledger';

import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { paymentLook } from './paymentLook';
import { RowAmount } from './RowAmount';

interface PaymentRowProps {
  payment: Payment;
  /** For a list of one day's payments: shows the client and omits the date. */
  showsClient?: boolean;
  /** Shown in place of the whole, such as its share of one category. */
  amount?: number;
}

/** A sale, fee or refund, which opens its own screen. */
export const PaymentRow = memo(function PaymentRow({
  payment,
  showsClient,
  amount,
}: PaymentRowProps) {
  const { t } = useTranslation();
  const { money, date } = useFormats();
  const clientName = useClientName(payment.clientId);
  const { kind, lines, paid, deferred = 0, voidedAt } = payment;
  const { name, ...look } = paymentLook(payment, t);
  const sold = kind === 'sale' && lines.flatMap((line) => line.name || []).join(', ');
  const details = [
    voidedAt && t('ledger.voided'),
    showsClient && (sold || name),
    !showsClient && date(payment.date),
    paid !== deferred && t(`common.methods.${payment.method}`),
  ];
  return (
    <ListRow
      {...look}
      title={showsClient ? clientName : sold || name}
      detail={details.filter(Boolean).join(' · ')}
      trailing={
        <RowAmount
          text={money(amount ?? paid + payment.balanceUsed)}
          color={kind === 'refund' ? 'danger' : 'main'}
          isVoided={!!voidedAt}
        />
      }
      onPress={() => router.push(`/payment/${payment.id}`)}
    />
  );
});

interface PaymentListProps extends Pick<PaymentRowProps, 'showsClient'> {
  title: string;
  payments: readonly Payment[];
}

/** A few payments under a heading, or nothing when there are none. */
export function PaymentList({ title, payments, showsClient }: PaymentListProps) {
  if (payments.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} showsClient={showsClient} />
        ))}
      </RowGroup>
    </Section>
  );
}
