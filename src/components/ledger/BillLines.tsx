import { useTranslation } from 'react-i18next';

import { listPriceOf } from '@/rules/booking/services';
import type { Coupon } from '@/types/loyalty';
import type { ServiceLine } from '@/types/preset';

import { AmountRow } from '../common/AmountRow';
import { AmountRows } from './Breakdown';

interface BillLinesProps {
  lines: readonly ServiceLine[];
  gross: number;
  coupon?: Coupon;
  discount: number;
  /** Includes `depositUsed`. */
  balanceUsed: number;
  depositUsed: number;
}

/** The rows add up to what is left to pay. */
export function BillLines(props: BillLinesProps) {
  const { lines, gross, coupon, discount, balanceUsed, depositUsed } = props;
  const { t } = useTranslation();
  const couponLabel = coupon?.isReward
    ? t('loyalty.reward')
    : [t('loyalty.coupon'), coupon?.code].filter(Boolean).join(' · ');
  return (
    <>
      {lines.map(({ name, price }, at) => (
        <AmountRow key={at} label={name || t('common.amount')} amount={price} />
      ))}
      <AmountRows
        rows={[
          [t('ledger.adjustment'), gross - listPriceOf(lines)],
          [couponLabel, -discount],
          [t('ledger.entries.deposit'), -depositUsed],
          [t('ledger.balance.title'), depositUsed - balanceUsed],
        ]}
      />
    </>
  );
}
