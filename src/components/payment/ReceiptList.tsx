import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { receiptsOf } from '@/rules/ledger/payments';
import type { Payment, Receipt } from '@/types/ledger';

import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { METHOD_ICONS } from '../ledger/MethodTiles';
import { RowAmount } from '../ledger/RowAmount';
import { ReceiptSheet } from './ReceiptSheet';

/** Each amount that changed hands for a payment, on its own day. */
export function ReceiptList({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { money, date } = useFormats();
  const [opened, setOpened] = useState<Receipt>();
  const receipts = useSalon((salon) => receiptsOf(salon, payment));
  if (receipts.length === 0) return null;

  const nameOf = ({ kind }: Receipt) =>
    kind === 'tip' || kind === 'settlement'
      ? t(`ledger.receipts.${kind}`)
      : t(kind === 'refund' ? 'ledger.refund.paidBack' : 'ledger.types.checkout');
  return (
    <Section title={t('ledger.receipts.title')} caption={t('ledger.receipts.caption')}>
      <RowGroup>
        {receipts.map((receipt) => (
          <ListRow
            key={receipt.id}
            icon={METHOD_ICONS[receipt.method]}
            tone="earnings"
            title={nameOf(receipt)}
            detail={`${date(receipt.date)} · ${t(`common.methods.${receipt.method}`)}`}
            trailing={<RowAmount text={money(receipt.amount)} />}
            onPress={() => setOpened(receipt)}
          />
        ))}
      </RowGroup>
      {opened && (
        <ReceiptSheet
          title={`${nameOf(opened)} · ${money(Math.abs(opened.amount))}`}
          receipt={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Section>
  );
}
