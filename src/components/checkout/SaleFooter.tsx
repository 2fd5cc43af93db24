import { clsx } from 'clsx';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SaleValues } from '@/hooks/checkout/saleValues';
import { type SaleForm, useBill } from '@/hooks/checkout/useSaleForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import type { PaymentMethod } from '@/types/ledger';

import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { WASH } from '../common/tones';
import { MethodRadioGroup } from '../ledger/MethodTiles';

interface SaleFooterProps {
  sale: SaleForm;
  /** Lists the balance deduction, for a form that has no `BillCard`. */
  showsBalance?: boolean;
  /** Called only with values that passed validation. */
  onSubmit: (values: SaleValues) => Promise<void>;
}

/** Lists the amounts whose fields may be collapsed or scrolled out of view. */
function PaymentParts({ sale, showsBalance }: Omit<SaleFooterProps, 'onSubmit'>) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { parts, tip, tipMethod, later, balanceUsed } = useBill(sale);
  const method = useWatch({ control: sale.form.control, name: 'method' });
  const hasExtras = tip + later > 0 || parts.some((part) => part.method !== method);
  const tipSuffix = tipMethod === method ? '' : ` (${t(`common.methods.${tipMethod}`)})`;
  const methodAmounts = parts.map((part) => ({
    label: t(`common.methods.${part.method}`),
    amount: part.amount,
  }));
  const amounts = [
    { label: t('ledger.balance.title'), amount: showsBalance ? -balanceUsed : 0 },
    ...(hasExtras ? methodAmounts : []),
    { label: t('ledger.receipts.tip') + tipSuffix, amount: tip },
    { label: t('checkout.later'), amount: later },
  ].filter(({ amount }) => amount !== 0);
  if (amounts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {amounts.map(({ label, amount }) => (
        <Text key={label} size="caption" color="muted">
          {`${label} `}
          <Text bold size="caption">
            {money(amount)}
          </Text>
        </Text>
      ))}
    </View>
  );
}

function SubmitRow({ sale, onSubmit }: SaleFooterProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { showError } = useFeedback();
  const { dueNow, lines } = useBill(sale);
  const isFullyCovered = dueNow === 0 && lines.length > 0;
  return (
    <View className="flex-row flex-wrap gap-2">
      <View
        accessible
        role="group"
        aria-label={`${t('checkout.dueNow')} ${money(dueNow)}`}
        className={clsx('grow justify-center rounded-button border px-3 py-1', WASH.success)}
      >
        <Text size="caption" color="success">
          {t('checkout.dueNow')}
        </Text>
        <Text bold size="subtitle" color="success">
          {money(dueNow)}
        </Text>
      </View>
      <Button
        className="max-w-full grow"
        label={t(isFullyCovered ? 'checkout.finish' : 'checkout.pay')}
        onPress={sale.form.handleSubmit(onSubmit, () => showError(t('checkout.invalid')))}
      />
    </View>
  );
}

/** The method is part of the fixed footer so that a preselected one is never saved unseen. */
export function SaleFooter({ sale, showsBalance, onSubmit }: SaleFooterProps) {
  const { t } = useTranslation();
  const { control, resetField } = sale.form;
  const { field } = useController({ control, name: 'method' });

  function selectMethod(method: PaymentMethod) {
    // The selected method takes the remainder, so its split amount no longer applies.
    resetField(`split.${method}.amount`);
    field.onChange(method);
  }

  return (
    <>
      <PaymentParts sale={sale} showsBalance={showsBalance} />
      <MethodRadioGroup label={t('ledger.paidBy')} value={field.value} onChange={selectMethod} />
      <SubmitRow sale={sale} onSubmit={onSubmit} />
    </>
  );
}
