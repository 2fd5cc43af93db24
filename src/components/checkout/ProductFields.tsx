import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SaleForm } from '@/hooks/checkout/useSaleForm';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { MoneyField, TextField } from '../form/TextField';

/** A row counts as soon as it has a price, so there is no "add" for her to forget. */
export function ProductFields({ sale }: { sale: SaleForm }) {
  const { t } = useTranslation();
  const { control } = sale.form;
  const { fields, append, remove } = useFieldArray({ control, name: 'products' });
  return (
    <View className="gap-2">
      {fields.map(({ id }, at) => (
        <View key={id} className="flex-row items-start gap-2">
          <View className="flex-1">
            <TextField
              control={control}
              name={`products.${at}.name`}
              label={t('checkout.product')}
            />
          </View>
          <View className="flex-1">
            <MoneyField
              control={control}
              name={`products.${at}.price`}
              label={t('common.amount')}
            />
          </View>
          <IconButton
            icon="close"
            label={t('checkout.removeProduct')}
            className="-mx-2 mt-7"
            onPress={() => remove(at)}
          />
        </View>
      ))}
      <Button
        compact
        variant="quiet"
        icon="plus"
        className="-ml-2.5 self-start"
        label={t('checkout.addProduct')}
        onPress={() => append({ name: '', price: '' })}
      />
    </View>
  );
}
