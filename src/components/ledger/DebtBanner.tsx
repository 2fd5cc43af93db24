import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { type Debt, summaryOfDebt } from '@/rules/ledger/debts';
import { writeOff } from '@/rules/ledger/refund';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { SettleSheet } from './SettleSheet';

/** What a client owes, in all or on one payment. Nothing when she owes nothing. */
export function DebtBanner(debt: Debt) {
  const { t } = useTranslation();
  const { money, date } = useFormats();
  const { confirm } = useFeedback();
  const { record } = useLedger();
  const [isSettling, setIsSettling] = useState(false);
  const owed = useSalon((salon) => summaryOfDebt(salon, debt));
  if (!owed) return null;
  const amount = money(owed.amount);

  async function confirmWriteOff() {
    const isConfirmed = await confirm({
      title: t('ledger.debt.writeOffTitle', { amount }),
      message: t('ledger.debt.writeOffMessage'),
      confirmLabel: t('ledger.debt.writeOff'),
      isDestructive: true,
    });
    if (isConfirmed) await record(writeOff, debt, t('ledger.debt.writtenOff', { amount }));
  }

  return (
    <Banner
      tone="warning"
      icon="cash-clock"
      title={t('ledger.debt.owes', { amount })}
      message={t('ledger.debt.since', { date: date(owed.since) })}
    >
      <View className="flex-row gap-2">
        <Button
          compact
          variant="quiet"
          tone="warning"
          className="flex-1"
          label={t('ledger.debt.writeOff')}
          onPress={confirmWriteOff}
        />
        <Button
          compact
          variant="tinted"
          tone="warning"
          className="flex-1"
          label={t('ledger.debt.settle')}
          onPress={() => setIsSettling(true)}
        />
      </View>
      {isSettling && <SettleSheet {...debt} onClose={() => setIsSettling(false)} />}
    </Banner>
  );
}
