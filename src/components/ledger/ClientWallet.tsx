import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSalon } from '@/hooks/useSalon';
import { balanceHistoryOf, bookingsHoldingDeposits } from '@/rules/ledger/balance';
import type { Client } from '@/types/client';
import type { BalanceTx } from '@/types/ledger';

import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { ClientCoupons } from '../loyalty/ClientCoupons';
import { StampProgress } from '../loyalty/StampProgress';
import { BalanceEntryRow } from './BalanceEntryRow';
import { BalanceEntrySheet } from './BalanceEntrySheet';
import { BalanceTotal } from './BalanceTotal';
import { DebtBanner } from './DebtBanner';
import { UndecidedDeposit } from './UndecidedDeposit';

const RECENT_ENTRIES = 3;

export function ClientWallet({ client }: { client: Client }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<BalanceTx>();
  const recent = useSalon((salon) => balanceHistoryOf(salon, client.id).slice(0, RECENT_ENTRIES));
  const holding = useSalon((salon) => bookingsHoldingDeposits(salon, client.id));
  return (
    <View className="gap-4">
      <Section title={t('ledger.wallet')}>
        <DebtBanner clientId={client.id} />
        {holding.map((booking) => (
          <UndecidedDeposit key={booking.id} booking={booking} />
        ))}
        <RowGroup>
          <BalanceTotal client={client} />
          {recent.map((entry) => (
            <BalanceEntryRow key={entry.id} entry={entry} onOpen={setOpened} />
          ))}
          <ListRow
            icon="history"
            tone="neutral"
            title={t('ledger.history.title')}
            onPress={() => router.push(`/wallet/${client.id}`)}
          />
        </RowGroup>
        <StampProgress clientId={client.id} />
      </Section>
      <ClientCoupons client={client} />
      {opened && <BalanceEntrySheet entry={opened} onClose={() => setOpened(undefined)} />}
    </View>
  );
}
