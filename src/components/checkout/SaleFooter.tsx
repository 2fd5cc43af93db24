import { clsx } from 'clsx';
import { useController } from 'react-hook-form';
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
import { DoubleTapGuard } from '../layout/DoubleTapGuard';
import { AmountRows } from '../ledger/Breakdown';
import { MethodRadioGroup } from '../ledger/MethodTiles';

/** The fixed footer must leave room for the form above it. */
const MAX_FONT_SCALE = 1.4;

interface SaleFooterProps {
  sale: SaleForm;
  /** Called only with values that passed validation. */
  onSubmit: (values: SaleValues) => Promise<void>;
}

/** For a form with no `BillCard`, where the default deduction may be scrolled out of view. */
export function BalanceDeductionRow({ sale }: { sale: SaleForm }) {
  const { t } = useTranslation();
  const { balanceUsed } = useBill(sale);
  return <AmountRows rows={[[t('ledger.balance.title'), -balanceUsed]]} />;
}

function MethodSelector({ sale }: { sale: SaleForm }) {
  const { t } = useTranslation();
  const { control, resetField } = sale.form;
  const { field } = useController({ control, name: 'method' });
  const { dueByMethod, dueNow } = useBill(sale);
  const isSplit = dueByMethod[field.value] !== dueNow;

  function selectMethod(method: PaymentMethod) {
    // The selected method takes the remainder, so its split amount no longer applies.
    resetField(`split.${method}.amount`);
    field.onChange(method);
  }

  return (
    <MethodRadioGroup
      label={t('ledger.paidBy')}
      value={field.value}
      amounts={isSplit ? dueByMethod : undefined}
      onChange={selectMethod}
    />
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
        <Text size="caption" color="success" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('checkout.dueNow')}
        </Text>
        <Text bold size="subtitle" color="success" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {money(dueNow)}
        </Text>
      </View>
      <Button
        className="max-w-full grow"
        label={t(isFullyCovered ? 'checkout.finish' : 'checkout.pay')}
        onPress={sale.form.handleSubmit(onSubmit, () => showError(t('checkout.invalid')))}
      />
      <DoubleTapGuard />
    </View>
  );
}

/** The method is part of the fixed footer so that a preselected one is never saved unseen. */
export function SaleFooter({ sale, onSubmit }: SaleFooterProps) {
  return (
    <>
      <MethodSelector sale={sale} />
      <SubmitRow sale={sale} onSubmit={onSubmit} />
    </>
  );
}
