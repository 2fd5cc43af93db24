import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { owedBy } from '@/rules/ledger/debts';
import { isOverdue } from '@/rules/visits';
import type { Client } from '@/types/client';

import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';
import { Avatar } from '../Avatar';
import { BirthdayBadge } from '../BirthdayBadge';
import { ClientBadges } from '../ClientBadges';
import { ClientActions } from './ClientActions';
import { ClientFigures } from './ClientFigures';

export function ProfileCard({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const today = useToday();
  const isLate = useSalon((salon) => isOverdue(salon, client, today));
  const amountOwed = useSalon((salon) => owedBy(salon, client.id));
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3.5">
        <Avatar isPortrait client={client} />
        <View className="flex-1 gap-0.5">
          <Text bold size="subtitle">
            {client.name}
          </Text>
          {!!client.reading && (
            <Text size="caption" color="muted">
              {client.reading}
            </Text>
          )}
          <Text selectable size="label" color="muted">
            {client.phone ?? t('clients.page.noPhone')}
          </Text>
          <View className="flex-row flex-wrap gap-1 pt-0.5">
            <ClientBadges client={client} isOverdue={isLate} />
            <BirthdayBadge clientId={client.id} />
            {client.balance > 0 && (
              <Badge
                tone="success"
                label={t('clients.page.credit', { amount: money(client.balance) })}
              />
            )}
            {amountOwed > 0 && (
              <Badge
                tone="warning"
                label={t('clients.page.unpaid', { amount: money(amountOwed) })}
              />
            )}
            {client.doNotPost && <Badge icon="camera-off-outline" label={t('clients.doNotPost')} />}
          </View>
        </View>
      </View>
      <ClientFigures clientId={client.id} />
      <ClientActions client={client} />
    </Card>
  );
}
