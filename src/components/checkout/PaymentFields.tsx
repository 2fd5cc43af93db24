import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type SaleForm, useBill } from '@/hooks/checkout/useSaleForm';
import { useFormats } from '@/hooks/useFormats';
import { useRow } from '@/hooks/useSalon';
import type { PaymentMethod } from '@/types/ledger';

import { Banner } from '../common/Banner';
import { MethodTiles } from '../ledger/MethodTiles';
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

/** Everything that follows the price: coupon, balance, method, extras and the stamp. */
export function PaymentFields({ sale }: { sale: SaleForm }) {
  const { control, resetField } = sale.form;
  const { field } = useController({ control, name: 'method' });
  const client = useRow('clients', sale.payer.clientId);

  function chooseMethod(method: PaymentMethod) {
    // It now takes the rest, so an amount split off to it earlier must not come back unseen.
    resetField(`split.${method}.amount`);
    resetField(`split.${method}.date`);
    field.onChange(method);
  }

  return (
    <>
      <CouponTiles sale={sale} />
      <BillWarnings sale={sale} />
      <BalanceFields sale={sale} />
      <View className="gap-1">
        <MethodTiles value={field.value} onChange={chooseMethod} />
        <ExtraFields sale={sale} method={field.value} canOwe={!!client} />
      </View>
      {client && <StampProgress clientId={client.id} showsNext />}
    </>
  );
}
