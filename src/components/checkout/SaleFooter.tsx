import { useTranslation } from 'react-i18next';

import { type SaleForm, useBill } from '@/hooks/checkout/useSaleForm';
import { useFormats } from '@/hooks/useFormats';

import { AmountRow } from '../common/AmountRow';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

/** Names every extra, since the fields that hold them may be folded away or off the screen. */
export function SaleFooter({ sale, onPay }: { sale: SaleForm; onPay: () => unknown }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { parts, tip, later, dueNow } = useBill(sale);
  const isPlain =
    tip + later === 0 && parts.every(({ method }) => method === sale.form.getValues('method'));
  const shares = [
    ...parts.map(({ method, amount }) => ({ label: t(`common.methods.${method}`), amount })),
    { label: t('ledger.receipts.tip'), amount: tip },
    { label: t('checkout.later'), amount: later },
  ].flatMap(({ label, amount }) => (amount > 0 ? `${label} ${money(amount)}` : []));
  return (
    <>
      {!isPlain && (
        <Text size="caption" color="muted" className="text-center">
          {shares.join(' · ')}
        </Text>
      )}
      <AmountRow tone="success" label={t('checkout.dueNow')} amount={dueNow} />
      <Button
        icon="check"
        label={t(dueNow > 0 ? 'checkout.pay' : 'checkout.finish')}
        onPress={onPay}
      />
    </>
  );
}
