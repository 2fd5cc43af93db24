import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { receiptOfEntry } from '@/rules/ledger/balance';
import type { BalanceTx } from '@/types/ledger';

import type { IconName } from '../common/Icon';
import { ListRow } from '../common/Rows';
import { RowAmount } from './RowAmount';

const ICONS: Record<BalanceTx['kind'], IconName> = {
  topUp: 'wallet-plus-outline',
  opening: 'import',
  deposit: 'lock-outline',
  release: 'lock-open-variant-outline',
  use: 'receipt-text-outline',
  refund: 'cash-refund',
  return: 'cash-minus',
};

interface BalanceEntryRowProps {
  entry: BalanceTx;
  /** Not called for an entry that is part of a payment, which opens that payment. */
  onOpen: (entry: BalanceTx) => void;
}

export const BalanceEntryRow = memo(function BalanceEntryRow({
  entry,
  onOpen,
}: BalanceEntryRowProps) {
  const { t } = useTranslation();
  const { money, signedMoney, date } = useFormats();
  const method = useSalon((salon) => receiptOfEntry(salon, entry)?.method);
  const { kind, amount, paymentId, unfunded = 0 } = entry;
  const bonus = t(unfunded > 0 ? 'ledger.balance.withBonus' : 'ledger.balance.bonusLapsed', {
    amount: money(Math.abs(unfunded)),
  });
  const summary = [date(entry.date), method && t(`common.methods.${method}`)]
    .filter(Boolean)
    .join(' · ');
  const hasBonus = unfunded !== 0 && kind !== 'opening';
  return (
    <ListRow
      icon={ICONS[kind]}
      tone={amount > 0 ? 'success' : 'neutral'}
      title={t(`ledger.entries.${kind}`)}
      detail={hasBonus ? `${summary}\n${bonus}` : summary}
      trailing={
        amount !== 0 && (
          <RowAmount text={signedMoney(amount)} color={amount > 0 ? 'success' : 'main'} />
        )
      }
      onPress={() => (paymentId ? router.push(`/payment/${paymentId}`) : onOpen(entry))}
    />
  );
});
