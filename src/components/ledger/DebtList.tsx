import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { useRow, useSalonParts } from '@/hooks/useSalon';
import { debtorsIn, type DebtSummary } from '@/rules/ledger/debts';
import { totalOf } from '@/rules/ledger/entries';

import { PersonRow } from '../client/PersonRow';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { SettleSheet } from './SettleSheet';

const SHOWN_AT_FIRST = 5;

function DebtorRow({ debtor, onSettle }: { debtor: DebtSummary; onSettle: () => void }) {
  const { t } = useTranslation();
  const { money, date } = useFormats();
  const client = useRow('clients', debtor.clientId);
  if (!client) return null;
  return (
    <PersonRow
      client={client}
      detail={t('ledger.debt.since', { date: date(debtor.since) })}
      badges={
        <Badge tone="warning" label={t('ledger.debt.owes', { amount: money(debtor.amount) })} />
      }
      onPress={() => router.push(`/client/${client.id}`)}
      trailing={
        <Button
          compact
          variant="tinted"
          className="max-w-[40%]"
          label={t('ledger.debt.settle')}
          aria-label={t('ledger.debt.settleTitle', { name: client.name })}
          onPress={onSettle}
        />
      }
    />
  );
}

/** Who owes her what. Nothing when nobody does. */
export function DebtList() {
  const { t } = useTranslation();
  const { money } = useFormats();
  const salon = useSalonParts('payments', 'receipts');
  const debtors = useMemo(() => debtorsIn(salon), [salon]);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [settlingId, setSettlingId] = useState<string>();
  if (debtors.length === 0) return null;
  return (
    <Section
      title={t('ledger.debt.title')}
      trailing={
        <Text bold color="warning">
          {money(totalOf(debtors))}
        </Text>
      }
    >
      <RowGroup>
        {debtors.slice(0, shown).map((debtor) => (
          <DebtorRow
            key={debtor.clientId}
            debtor={debtor}
            onSettle={() => setSettlingId(debtor.clientId)}
          />
        ))}
        {debtors.length > shown && (
          <Button
            compact
            variant="quiet"
            label={t('ledger.debt.showMore')}
            onPress={() => setShown(shown * 2)}
          />
        )}
      </RowGroup>
      {settlingId && <SettleSheet clientId={settlingId} onClose={() => setSettlingId(undefined)} />}
    </Section>
  );
}
