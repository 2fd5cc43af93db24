import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SaleForm } from '@/hooks/checkout/useSaleForm';
import { useCouponText } from '@/hooks/loyalty/useCouponText';
import { usableCoupons } from '@/rules/loyalty/coupons';

import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { OptionTile } from '../common/Tile';
import { Labelled } from '../form/Labelled';
import { couponIcon } from '../loyalty/CouponRow';

const COLLAPSED_COUNT = 3;

export function CouponTiles({ sale: { form, salon, payer } }: { sale: SaleForm }) {
  const { t } = useTranslation();
  const { worthOf, termsOf } = useCouponText();
  const { field } = useController({ control: form.control, name: 'couponId' });
  const coupons = usableCoupons(salon, payer.clientId, payer.date);
  const [isExpanded, setIsExpanded] = useState(false);
  if (coupons.length === 0) return null;
  const visibleCoupons = isExpanded ? coupons : coupons.slice(0, COLLAPSED_COUNT);
  return (
    <Labelled label={t('loyalty.coupon')}>
      {visibleCoupons.map((coupon) => (
        <OptionTile
          key={coupon.id}
          role="checkbox"
          title={worthOf(coupon)}
          detail={termsOf(coupon)}
          selected={coupon.id === field.value}
          trailing={<Icon name={couponIcon(coupon)} color="gold" />}
          onPress={() => field.onChange(coupon.id === field.value ? '' : coupon.id)}
        />
      ))}
      {visibleCoupons.length < coupons.length && (
        <Button
          compact
          variant="quiet"
          label={t('common.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Labelled>
  );
}
