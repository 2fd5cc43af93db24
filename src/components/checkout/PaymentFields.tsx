import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type SaleForm, useBill } from '@/hooks/checkout/useSaleForm';
import { useFormats } from '@/hooks/useFormats';
import { useRow } from '@/hooks/useSalon';

import { Banner } from '../common/Banner';
import { StampProgress } from '../loyalty/StampProgress';
import { BalanceFields } from './BalanceFields';
import { CouponTiles } from './CouponTiles';
import { ExtraFields } from './ExtraFields';

function BillWarnings({ sale }: { sale: SaleForm }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { couponLost, depositExcess } = useBill(sale);
  const lost = t('checkout.couponLost', { amount: money(couponLost) });
  const excess = t('checkout.depositExcess', { amount: money(depositExcess) });
  return (
    <>
      {couponLost > 0 && <Banner isAlert tone="warning" icon="alert-outline" message={lost} />}
      {depositExcess > 0 && <Banner tone="info" icon="information-outline" message={excess} />}
    </>
  );
}

/** The fields shared by a checkout and a quick sale: coupon, balance, extras and stamp card. */
export function PaymentFields({ sale }: { sale: SaleForm }) {
  const method = useWatch({ control: sale.form.control, name: 'method' });
  const client = useRow('clients', sale.payer.clientId);
  return (
    <>
      <CouponTiles sale={sale} />
      <BillWarnings sale={sale} />
      <BalanceFields sale={sale} />
      <ExtraFields sale={sale} method={method} canOwe={!!client} />
      {client && <StampProgress clientId={client.id} showsNext />}
    </>
  );
}
