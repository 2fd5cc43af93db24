import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { couponsOf, couponStatusOn } from '@/rules/loyalty/coupons';
import type { Client } from '@/types/client';
import type { Coupon } from '@/types/loyalty';

import { Disclosure } from '../common/Disclosure';
import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { CouponRow } from './CouponRow';
import { CouponSheet } from './CouponSheet';

const rowsOf = (coupons: Coupon[]) =>
  coupons.map((coupon) => <CouponRow key={coupon.id} coupon={coupon} />);

export function ClientCoupons({ client }: { client: Client }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isCreating, setIsCreating] = useState(false);
  const coupons = useSalon((salon) => couponsOf(salon, client.id));
  const active = coupons.filter((coupon) => couponStatusOn(coupon, today) === 'active');
  const past = coupons.filter((coupon) => !active.includes(coupon));
  return (
    <Section title={t('loyalty.coupons')}>
      <RowGroup>
        {rowsOf(active)}
        <ListRow icon="plus" title={t('loyalty.give')} onPress={() => setIsCreating(true)} />
      </RowGroup>
      {past.length > 0 && (
        <Disclosure title={t('loyalty.past', { total: past.length })}>
          <RowGroup>{rowsOf(past)}</RowGroup>
        </Disclosure>
      )}
      {isCreating && <CouponSheet client={client} onClose={() => setIsCreating(false)} />}
    </Section>
  );
}
