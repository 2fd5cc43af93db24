import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRow, useSalon } from '@/hooks/useSalon';
import { owedOn } from '@/rules/ledger/debts';
import { totalOf } from '@/rules/ledger/entries';
import { receiptsOf } from '@/rules/ledger/payments';
import type { Payment, Receipt } from '@/types/ledger';

import { AmountRow } from '../common/AmountRow';
import { Badge } from '../common/Badge';
import { BillLines } from '../ledger/BillLines';
import { AmountRows } from '../ledger/Breakdown';
import { METHOD_ICONS } from '../ledger/MethodTiles';
import { paymentLook } from '../ledger/paymentLook';
import { refundRows } from './RefundSheet';

function SaleSums({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const coupon = useRow('coupons', payment.couponId);
  const receipts = useSalon((salon) => receiptsOf(salon, payment));
  const { paid, balanceUsed, depositHeld = 0, deferred = 0, stamp, voidedAt } = payment;
  const owed = useSalon((salon) => owedOn(salon, payment));
  const sumReceipts = (kind: Receipt['kind']) =>
    totalOf(receipts.filter((row) => row.kind === kind));
  const [tips, settled] = [sumReceipts('tip'), sumReceipts('settlement')];
  const unpaid = voidedAt ? deferred : owed;
  return (
    <>
      <BillLines {...payment} coupon={coupon} depositUsed={Math.min(depositHeld, balanceUsed)} />
      <AmountRows
        rows={[
          [t('ledger.refund.debtCancelled'), -(deferred - settled - unpaid)],
          [t('ledger.unpaid'), -unpaid],
          [t('ledger.receipts.tip'), tips],
        ]}
      />
      <AmountRow
        tone={paymentLook(payment, t).tone}
        label={t(voidedAt ? 'ledger.voided' : 'ledger.paid')}
        amount={paid - deferred + settled + tips}
      />
      {!voidedAt && (receipts.length > 0 || !!stamp) && (
        <View className="flex-row flex-wrap gap-1.5">
          {[...new Set(receipts.map(({ method }) => method))].map((method) => (
            <Badge key={method} icon={METHOD_ICONS[method]} label={t(`common.methods.${method}`)} />
          ))}
          {stamp && (
            <Badge
              tone="gold"
              icon={stamp.rewardCouponId ? 'gift-outline' : 'stamper'}
              label={t(stamp.rewardCouponId ? 'loyalty.stamps.filled' : 'loyalty.stamps.earned')}
            />
          )}
        </View>
      )}
    </>
  );
}

/** A payment's sums, as on a receipt. */
export function PaymentSummary({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { kind, gross, paid, balanceUsed, deferred = 0 } = payment;
  const { name, tone } = paymentLook(payment, t);
  const keptFrom = t(payment.depositHeld ? 'ledger.entries.deposit' : 'ledger.balance.title');
  const returned = { debtCancelled: -deferred, paidBack: deferred - paid, toBalance: -balanceUsed };
  return (
    <View className="gap-2 p-3.5">
      {kind === 'sale' ? (
        <SaleSums payment={payment} />
      ) : (
        <>
          <AmountRows rows={kind === 'fee' ? [[keptFrom, gross]] : refundRows(returned, t)} />
          <AmountRow tone={tone} label={name} amount={Math.abs(gross)} />
        </>
      )}
    </View>
  );
}
