import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useCouponText } from '@/hooks/loyalty/useCouponText';
import { useToday } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { useRow } from '@/hooks/useSalon';
import { couponStatusOn, deleteCoupon } from '@/rules/loyalty/coupons';
import type { Coupon } from '@/types/loyalty';

import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/Rows';

export const couponIcon = ({ isReward }: Coupon): IconName =>
  isReward ? 'gift-outline' : 'ticket-percent-outline';

interface CouponRowProps {
  coupon: Coupon;
  /** For a list of several clients' coupons. */
  showsOwner?: boolean;
}

export const CouponRow = memo(function CouponRow({ coupon, showsOwner }: CouponRowProps) {
  const { t } = useTranslation();
  const { worthOf, termsOf } = useCouponText();
  const { confirm } = useFeedback();
  const { record } = useLedger();
  const owner = useRow('clients', coupon.clientId);
  const status = couponStatusOn(coupon, useToday());
  const title = [
    worthOf(coupon),
    showsOwner && (owner?.name ?? t('loyalty.anyone')),
    !showsOwner && status !== 'active' && t(`loyalty.statuses.${status}`),
  ]
    .filter(Boolean)
    .join(' · ');

  async function remove() {
    const isSure = await confirm({
      title: t('loyalty.deleteTitle'),
      message: `${title}\n${termsOf(coupon)}`,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isSure) await record(deleteCoupon, { couponId: coupon.id }, t('loyalty.deleted'));
  }

  return (
    <ListRow
      icon={couponIcon(coupon)}
      tone={status === 'active' ? 'gold' : 'neutral'}
      title={title}
      detail={termsOf(coupon)}
      trailing={
        status !== 'used' && (
          <IconButton
            icon="trash-can-outline"
            label={t('loyalty.delete', { code: coupon.code })}
            className="-mr-2"
            onPress={remove}
          />
        )
      }
    />
  );
});
