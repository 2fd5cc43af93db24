import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSalon } from '@/hooks/useSalon';
import { balanceHistoryOf } from '@/rules/ledger/balance';
import { paymentHistoryOf } from '@/rules/ledger/payments';
import type { Client } from '@/types/client';
import type { BalanceTx, Payment } from '@/types/ledger';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { JoinedList } from '../common/JoinedList';
import { RowGroup } from '../common/Rows';
import { Segments } from '../common/Segments';
import { Screen } from '../layout/Screen';
import { BalanceEntryRow } from './BalanceEntryRow';
import { BalanceEntrySheet } from './BalanceEntrySheet';
import { BalanceTotal } from './BalanceTotal';
import { PaymentRow } from './PaymentRow';
import { TopUpSheet } from './TopUpSheet';

const LISTS = ['balance', 'payments'] as const;

/** A client's whole history of balance entries and of payments. */
export function WalletScreen({ client }: { client: Client }) {
  const { t } = useTranslation();
  const balance = useSalon((salon) => balanceHistoryOf(salon, client.id));
  const payments = useSalon((salon) => paymentHistoryOf(salon, client.id));
  const [list, setList] = useState<(typeof LISTS)[number]>(
    balance.length > 0 ? 'balance' : 'payments',
  );
  const [opened, setOpened] = useState<BalanceTx>();
  const [isToppingUp, setIsToppingUp] = useState(false);
  return (
    <Screen
      title={t('ledger.history.title')}
      subtitle={client.name}
      icon="history"
      scrolls={false}
      footer={
        <Button
          icon="wallet-plus-outline"
          label={t('ledger.topUp.title')}
          onPress={() => setIsToppingUp(true)}
        />
      }
    >
      <JoinedList<BalanceTx | Payment>
        items={{ balance, payments }[list]}
        renderRow={(row) =>
          'lines' in row ? (
            <PaymentRow payment={row} />
          ) : (
            <BalanceEntryRow entry={row} onOpen={setOpened} />
          )
        }
        header={
          <>
            <RowGroup>
              <BalanceTotal client={client} />
            </RowGroup>
            <Segments
              label={t('ledger.history.title')}
              options={LISTS.map((value) => ({ value, label: t(`ledger.history.${value}`) }))}
              value={list}
              onChange={setList}
            />
          </>
        }
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('ledger.history.empty')}
            message={t(`ledger.history.hints.${list}`)}
          />
        }
      />
      {opened && <BalanceEntrySheet entry={opened} onClose={() => setOpened(undefined)} />}
      {isToppingUp && <TopUpSheet client={client} onClose={() => setIsToppingUp(false)} />}
    </Screen>
  );
}
