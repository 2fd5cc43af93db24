import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useClientName } from '@/hooks/useClientName';
import { useFormats } from '@/hooks/useFormats';
import type { Payment } from '@/types/ledger';

import { ListRow } from '../common/Rows';
import { Text } from '../common/Text';
import { paymentLook } from './paymentLook';

interface PaymentRowProps {
  payment: Payment;
  /** For a list of several clients' payments. */
  showsClient?: boolean;
}

/** A sale, fee or refund, which opens its own screen. */
export const PaymentRow = memo(function PaymentRow({ payment, showsClient }: PaymentRowProps) {
  const { t } = useTranslation();
  const { money, date } = useFormats();
  const clientName = useClientName(payment.clientId);
  const { kind, lines, paid, deferred = 0, voidedAt } = payment;
  const { name, ...look } = paymentLook(payment, t);
  const sold = kind === 'sale' && lines.flatMap((line) => line.name || []).join(', ');
  const details = [
    voidedAt && t('ledger.voided'),
    showsClient && (sold || name),
    date(payment.date),
    paid !== deferred && t(`common.methods.${payment.method}`),
  ];
  return (
    <ListRow
      {...look}
      title={showsClient ? clientName : sold || name}
      detail={details.filter(Boolean).join(' · ')}
      trailing={
        <Text
          bold
          size="label"
          color={voidedAt ? 'muted' : kind === 'refund' ? 'danger' : 'main'}
          className={clsx('max-w-[45%] text-right', voidedAt && 'line-through')}
        >
          {money(paid + payment.balanceUsed)}
        </Text>
      }
      onPress={() => router.push(`/payment/${payment.id}`)}
    />
  );
});
