import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SaleValues } from '@/hooks/checkout/saleValues';
import { useSaleForm } from '@/hooks/checkout/useSaleForm';
import { useEntryId, useLedger } from '@/hooks/ledger/useLedger';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRow, useSalon } from '@/hooks/useSalon';
import { useAppStore } from '@/hooks/useStore';
import { lastMethodOf, quickSalesOn } from '@/rules/ledger/payments';
import { quickSale } from '@/rules/ledger/sale';

import { Avatar } from '../client/Avatar';
import { ClientPickerSheet } from '../client/ClientPickerSheet';
import { PersonRow } from '../client/PersonRow';
import { IconButton } from '../common/IconButton';
import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { MoneyField } from '../form/TextField';
import { goBack } from '../layout/goBack';
import { Screen } from '../layout/Screen';
import { PaymentList } from '../ledger/PaymentRow';
import { PaymentFields } from './PaymentFields';
import { ProductFields } from './ProductFields';
import { BalanceDeductionRow, SaleFooter } from './SaleFooter';
import { ServiceFields } from './ServiceFields';

export function QuickSaleScreen() {
  const { t } = useTranslation();
  const { record, undoPayment } = useLedger();
  const store = useAppStore();
  const today = useToday();
  const id = useEntryId();
  const [clientId, setClientId] = useState<string>();
  const [isPicking, setIsPicking] = useState(false);
  const client = useRow('clients', clientId);
  const todaysSales = useSalon((salon) => quickSalesOn(salon, today));
  const isSaved = todaysSales.some((payment) => payment.id === id);
  const sale = useSaleForm({ payer: { clientId, date: today }, isSaved });
  const { control, formState, resetField, setValue } = sale.form;
  const hasServices = useWatch({ control, name: 'services' }).length > 0;
  const markSaved = useDiscardGuard(formState.isDirty);
  const hasChosenMethod = formState.dirtyFields.method;

  function chooseClient(chosenId: string | undefined) {
    setClientId(chosenId);
    setIsPicking(false);
    for (const fieldName of ['couponId', 'balance', 'later'] as const) resetField(fieldName);
    if (!hasChosenMethod) setValue('method', lastMethodOf(store.getState().salon, chosenId));
  }

  async function saveSale(values: SaleValues) {
    const input = { id, clientId, date: values.receivedOn, ...sale.parseTerms(values) };
    if (!(await record(quickSale, input, sale.getSuccessMessage, undoPayment))) return;
    markSaved();
    goBack();
  }

  const openPicker = () => setIsPicking(true);
  return (
    <Screen
      title={t('common.dial.sale')}
      icon="shopping-outline"
      footer={
        <>
          <BalanceDeductionRow sale={sale} />
          <SaleFooter sale={sale} onSubmit={saveSale} />
        </>
      }
    >
      <RowGroup>
        {client ? (
          <PersonRow
            client={client}
            onPress={openPicker}
            trailing={
              <IconButton
                icon="close"
                label={t('checkout.removeClient')}
                onPress={() => chooseClient(undefined)}
              />
            }
          />
        ) : (
          <ListRow
            leading={<Avatar />}
            title={t('common.walkIn')}
            detail={t('checkout.chooseClient')}
            onPress={openPicker}
          />
        )}
      </RowGroup>
      <ProductFields sale={sale} />
      <Section title={t('checkout.services')}>
        <ServiceFields sale={sale} />
      </Section>
      {hasServices && <MoneyField control={control} name="price" label={t('checkout.price')} />}
      <PaymentFields sale={sale} />
      <PaymentList title={t('checkout.earlierToday')} payments={todaysSales} showsClient />
      {isPicking && (
        <ClientPickerSheet
          canCreate
          onPick={(picked) => chooseClient(picked.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
