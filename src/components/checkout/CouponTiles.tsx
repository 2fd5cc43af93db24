import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SaleForm } from '@/hooks/checkout/useSaleForm';
import { useCouponText } from '@/hooks/loyalty/useCouponText';
import { useSalon } from '@/hooks/useSalon';
import { usableCoupons } from '@/rules/loyalty/coupons';

import { Icon } from '../common/Icon';
import { OptionTile } from '../common/Tile';
import { Labelled } from '../form/Labelled';
import { couponIcon } from '../loyalty/CouponRow';

export function CouponTiles({ sale: { form, payer } }: { sale: SaleForm }) {
  const { t } = useTranslation();
  const { worthOf, termsOf } = useCouponText();
  const { field } = useController({ control: form.control, name: 'couponId' });
  const coupons = useSalon((salon) => usableCoupons(salon, payer.clientId, payer.date));
  if (coupons.length === 0) return null;
  return (
    <Labelled label={t('loyalty.coupon')}>
      {coupons.map((coupon) => (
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
    </Labelled>
  );
}
