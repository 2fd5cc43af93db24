import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useSalonParts } from '@/hooks/useSalon';
import { COUPON_STATUSES, type CouponStatus, couponsThatAre } from '@/rules/loyalty/coupons';
import type { Coupon } from '@/types/loyalty';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { JoinedList } from '../common/JoinedList';
import { Segments } from '../common/Segments';
import { Screen } from '../layout/Screen';
import { CouponRow } from './CouponRow';
import { CouponSheet } from './CouponSheet';

const renderCoupon = (coupon: Coupon) => <CouponRow coupon={coupon} showsOwner />;

export function CouponsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const salon = useSalonParts('coupons');
  const [status, setStatus] = useState<CouponStatus>('active');
  const [isCreating, setIsCreating] = useState(false);
  const coupons = useMemo(() => couponsThatAre(salon, status, today), [salon, status, today]);
  return (
    <Screen
      title={t('loyalty.coupons')}
      icon="ticket-percent-outline"
      scrolls={false}
      footer={
        <Button icon="plus" label={t('loyalty.newCoupon')} onPress={() => setIsCreating(true)} />
      }
    >
      <JoinedList
        items={coupons}
        renderRow={renderCoupon}
        header={
          <Segments
            label={t('loyalty.coupons')}
            options={COUPON_STATUSES.map((value) => ({
              value,
              label: t(`loyalty.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          <EmptyState
            icon="ticket-percent-outline"
            title={t(`loyalty.none.${status}`)}
            message={status === 'active' ? t('loyalty.noneHint') : undefined}
          />
        }
      />
      {isCreating && (
        <CouponSheet onCreated={() => setStatus('active')} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
