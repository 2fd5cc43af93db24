import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type SaleForm, useBill } from '@/hooks/checkout/useSaleForm';
import { useFormats } from '@/hooks/useFormats';
import { freeCreditOf } from '@/rules/ledger/balance';

import { RowGroup, SwitchRow } from '../common/Rows';
import { MoneyField } from '../form/TextField';

function DeductionField({ sale }: { sale: SaleForm }) {
  const { t } = useTranslation();
  const { editableMoney } = useFormats();
  const { balanceUsed, depositUsed } = useBill(sale);
  return (
    <View className="px-3.5 py-2.5">
      <MoneyField
        control={sale.form.control}
        name="balance"
        label={t('checkout.deduct')}
        placeholder={editableMoney(balanceUsed - depositUsed)}
      />
    </View>
  );
}

export function BalanceFields({ sale }: { sale: SaleForm }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { field } = useController({ control: sale.form.control, name: 'usesBalance' });
  const credit = freeCreditOf(sale.salon, sale.payer.clientId);
  if (credit === 0) return null;
  return (
    <RowGroup>
      <SwitchRow
        icon="wallet-outline"
        title={t('checkout.useBalance')}
        detail={t('checkout.available', { amount: money(credit) })}
        value={field.value}
        onChange={(isOn) => {
          sale.form.resetField('balance');
          field.onChange(isOn);
        }}
      />
      {field.value && <DeductionField sale={sale} />}
    </RowGroup>
  );
}
