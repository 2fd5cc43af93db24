import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAYMENT_METHODS } from '@/constants/money';
import { methodsBesides } from '@/hooks/checkout/saleValues';
import { type SaleForm, useBill } from '@/hooks/checkout/useSaleForm';
import { useFormats } from '@/hooks/useFormats';
import type { PaymentMethod } from '@/types/ledger';

import { Button } from '../common/Button';
import { Chip, ChipWrap } from '../common/Chip';
import { Disclosure } from '../common/Disclosure';
import { DateTimeField } from '../form/DateTimeField';
import { MoneyField } from '../form/TextField';
import { AmountRows } from '../ledger/Breakdown';
import { METHOD_ICONS } from '../ledger/MethodTiles';

interface FieldsProps {
  sale: SaleForm;
  method: PaymentMethod;
}

function TipFields({ sale, method }: FieldsProps) {
  const { t } = useTranslation();
  const { control } = sale.form;
  const { field } = useController({ control, name: 'tipMethod' });
  const hasTip = useWatch({ control, name: 'tip' }) !== '';
  return (
    <View>
      <MoneyField control={control} name="tip" label={t('ledger.receipts.tip')} />
      {hasTip && (
        <ChipWrap>
          {PAYMENT_METHODS.map((each) => (
            <Chip
              key={each}
              icon={METHOD_ICONS[each]}
              label={t(`common.methods.${each}`)}
              aria-label={`${t('ledger.receipts.tip')}, ${t(`common.methods.${each}`)}`}
              selected={each === (field.value || method)}
              onPress={() => field.onChange(each)}
            />
          ))}
        </ChipWrap>
      )}
    </View>
  );
}

function SplitFields({ sale, method }: FieldsProps) {
  const { t } = useTranslation();
  const { control } = sale.form;
  const split = useWatch({ control, name: 'split' });
  const otherMethods = methodsBesides(method);
  return (
    <>
      <View className="flex-row gap-2">
        {otherMethods.map((other) => (
          <View key={other} className="flex-1">
            <MoneyField
              control={control}
              name={`split.${other}.amount`}
              label={t(`checkout.split.${other}`)}
            />
          </View>
        ))}
      </View>
      {otherMethods
        .filter((other) => split[other].amount !== '')
        .map((other) => (
          <DateTimeField
            key={other}
            control={control}
            name={`split.${other}.date`}
            mode="date"
            label={t('checkout.splitDay', { method: t(`common.methods.${other}`) })}
          />
        ))}
    </>
  );
}

function LaterField({ sale }: { sale: SaleForm }) {
  const { t } = useTranslation();
  const { editableMoney } = useFormats();
  const { control, setValue } = sale.form;
  const { deferrable } = useBill(sale);
  const deferAll = () =>
    setValue('later', editableMoney(deferrable), { shouldDirty: true, shouldValidate: true });
  return (
    <MoneyField
      control={control}
      name="later"
      label={t('checkout.later')}
      hint={t('checkout.laterHint')}
      trailing={
        <Button
          compact
          variant="quiet"
          className="-mr-2 min-w-11"
          label={t('checkout.allOfIt')}
          onPress={deferAll}
        />
      }
    />
  );
}

/** Stays visible when the fields are collapsed. */
function ExtrasSummary({ sale }: { sale: SaleForm }) {
  const { t } = useTranslation();
  const { tip, later } = useBill(sale);
  if (tip + later === 0) return null;
  return (
    <View className="gap-2 border-t border-line py-3">
      <AmountRows
        rows={[
          [t('ledger.receipts.tip'), tip],
          [t('checkout.later'), -later],
        ]}
      />
    </View>
  );
}

/** Collapsed by default, and expanded when one of its fields has an error. */
export function ExtraFields({ sale, method, canOwe }: FieldsProps & { canOwe: boolean }) {
  const { t } = useTranslation();
  const { control } = sale.form;
  const { errors } = useFormState({ control });
  const hasError = !!(errors.tip ?? errors.split ?? errors.later ?? errors.receivedOn);
  return (
    <View className="rounded-card border border-line bg-card px-3.5">
      <Disclosure
        title={t(canOwe ? 'checkout.extras' : 'checkout.walkInExtras')}
        mustShow={hasError}
      >
        <View className="gap-3 pb-3.5">
          <TipFields sale={sale} method={method} />
          <SplitFields sale={sale} method={method} />
          {canOwe && <LaterField sale={sale} />}
          <DateTimeField
            control={control}
            name="receivedOn"
            mode="date"
            label={t('ledger.receivedOn')}
          />
        </View>
      </Disclosure>
      <ExtrasSummary sale={sale} />
    </View>
  );
}
