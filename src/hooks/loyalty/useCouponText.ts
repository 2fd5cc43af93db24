import { useTranslation } from 'react-i18next';

import type { Coupon } from '@/types/loyalty';
import { dayOf } from '@/utils/days';

import { useFormats } from '../useFormats';

export function useCouponText() {
  const { t } = useTranslation();
  const { money, percent, date } = useFormats();

  function validityOf({ usedAt, expiresAt }: Coupon) {
    if (usedAt) return t('loyalty.usedOn', { date: date(dayOf(usedAt)) });
    return expiresAt ? t('loyalty.until', { date: date(expiresAt) }) : t('loyalty.noExpiry');
  }

  return {
    worthOf: ({ kind, value }: Coupon) =>
      t('loyalty.off', { amount: kind === 'percent' ? percent(value) : money(value) }),
    termsOf: (coupon: Coupon) =>
      `${coupon.isReward ? t('loyalty.reward') : coupon.code} · ${validityOf(coupon)}`,
  };
}
