import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVisitDateFormat } from '@/hooks/client/useVisitDateFormat';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { totalSpendOf } from '@/rules/ledger/payments';
import { digitsOf } from '@/rules/phone';
import { isOverdue, lastVisitOf } from '@/rules/visits';
import type { Client } from '@/types/client';

import { Badge } from '../../common/Badge';
import { ClientBadges } from '../ClientBadges';
import { PersonRow } from '../PersonRow';

interface ClientRowProps {
  client: Client;
  showsSpend?: boolean;
  onPress: (client: Client) => unknown;
}

/** Shows the last visit and last four phone digits to distinguish clients with the same name. */
export const ClientRow = memo(function ClientRow({ client, showsSpend, onPress }: ClientRowProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const formatVisitDate = useVisitDateFormat();
  const today = useToday();
  const { lastVisit, isLate, spend } = useSalon((salon) => ({
    lastVisit: lastVisitOf(salon, client.id)?.start,
    isLate: isOverdue(salon, client, today),
    spend: showsSpend ? totalSpendOf(salon, client.id) : 0,
  }));
  const visit = lastVisit
    ? t('clients.lastVisitOn', { date: formatVisitDate(lastVisit) })
    : t('clients.noVisits');
  const hasBadges = showsSpend || client.isVip || isLate || client.noShowCount > 0;
  return (
    <View className="px-4 pb-2">
      <View className="rounded-row border border-line bg-card">
        <PersonRow
          client={client}
          detail={client.phone ? `${visit} · …${digitsOf(client.phone).slice(-4)}` : visit}
          badges={
            hasBadges && (
              <>
                {showsSpend && <Badge tone="earnings" label={money(spend)} />}
                <ClientBadges client={client} isOverdue={isLate} />
              </>
            )
          }
          onPress={() => onPress(client)}
        />
      </View>
    </View>
  );
});
