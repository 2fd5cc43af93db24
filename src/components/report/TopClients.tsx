import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSalonParts } from '@/hooks/useSalon';
import type { Period } from '@/rules/report/periods';
import { topClients } from '@/rules/report/visitStats';

import { Avatar } from '../client/Avatar';
import { RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { MoneyRow } from './MoneyRow';
import { openFigure } from './openFigure';

export function TopClients({ period }: { period: Period }) {
  const { t } = useTranslation();
  const salon = useSalonParts('clients', 'payments');
  const top = useMemo(() => topClients(salon, period), [salon, period]);
  if (top.length === 0) return null;
  return (
    <Section title={t('reports.topClients')}>
      <RowGroup>
        {top.map(({ client, amount }) => (
          <MoneyRow
            key={client.id}
            leading={<Avatar client={client} size={36} />}
            title={client.name}
            amount={amount}
            onPress={() => openFigure(period, { figure: 'income', clientId: client.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
