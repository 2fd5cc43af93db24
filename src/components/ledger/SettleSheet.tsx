import { useTranslation } from 'react-i18next';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useClientName } from '@/hooks/useClientName';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { type Debt, debtsOf, settleDebt } from '@/rules/ledger/debts';
import { totalOf } from '@/rules/ledger/entries';
import { lastMethodOf } from '@/rules/ledger/payments';

import { MoneySheet } from './MoneySheet';

export function SettleSheet({ onClose, ...debt }: Debt & { onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { record, undoReceipts } = useLedger();
  const name = useClientName(debt.clientId);
  const owed = useSalon((salon) => totalOf(debtsOf(salon, debt)));
  const method = useSalon((salon) => lastMethodOf(salon, debt.clientId));
  return (
    <MoneySheet
      asksDay
      title={t('ledger.debt.settleTitle', { name })}
      submitLabel={t('ledger.debt.record')}
      hint={t('ledger.debt.owes', { amount: money(owed) })}
      amount={owed}
      limit={owed}
      method={method}
      outcomeOf={(amount) => [[t('ledger.debt.stillOwed'), owed - amount]]}
      onSubmit={(entry) => {
        const message = t('ledger.debt.settled', { amount: money(entry.amount) });
        return record(settleDebt, { ...debt, ...entry }, message, undoReceipts);
      }}
      onClose={onClose}
    />
  );
}
