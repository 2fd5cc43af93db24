import { useTranslation } from 'react-i18next';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { type CreditLeft, receiptOfEntry } from '@/rules/ledger/balance';
import { planReturn, returnCredit, suggestedReturn } from '@/rules/ledger/topUp';
import type { BalanceTx } from '@/types/ledger';

import { MoneySheet } from './MoneySheet';

interface ReturnCreditSheetProps {
  entry: BalanceTx;
  left: CreditLeft;
  onClose: () => void;
}

export function ReturnCreditSheet({ entry, left, onClose }: ReturnCreditSheetProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { record, undoEntry } = useLedger();
  const method = useSalon((salon) => receiptOfEntry(salon, entry)?.method ?? 'cash');
  return (
    <MoneySheet
      isHandedBack
      title={t('ledger.return.title')}
      submitLabel={t('ledger.return.submit')}
      hint={t('ledger.return.hint', { amount: money(suggestedReturn(left)) })}
      amount={suggestedReturn(left)}
      limit={left.credit}
      allowsZero={left.bonus > 0}
      method={method}
      outcomeOf={(amount) => {
        const { lapsed, staysAsCredit } = planReturn(left, amount);
        return [
          [t('ledger.return.lapses'), lapsed],
          [t('ledger.return.stays'), staysAsCredit],
        ];
      }}
      onSubmit={(handed) => {
        const message = t('ledger.return.done', { amount: money(handed.amount) });
        return record(returnCredit, { entryId: entry.id, ...handed }, message, undoEntry);
      }}
      onClose={onClose}
    />
  );
}
