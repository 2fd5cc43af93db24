import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { digitsOf } from '@/rules/phone';
import { isOverdue, lastVisitOf } from '@/rules/visits';
import type { Client } from '@/types/client';
import { dayOf } from '@/utils/days';

import { ClientBadges } from './ClientBadges';
import { PersonRow } from './PersonRow';

interface ClientRowProps {
  client: Client;
  onPress: (client: Client) => unknown;
}

/** Her last visit and the end of her phone number tell her from a namesake. */
export const ClientRow = memo(function ClientRow({ client, onPress }: ClientRowProps) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const today = useToday();
  const { lastVisit, isLate } = useSalon((salon) => ({
    lastVisit: lastVisitOf(salon, client.id)?.start,
    isLate: isOverdue(salon, client, today),
  }));
  const visit = lastVisit
    ? t('clients.lastVisitOn', { date: date(dayOf(lastVisit)) })
    : t('clients.noVisits');
  const hasBadges = client.isVip || isLate || client.noShowCount > 0;
  return (
    <View className="px-4 pb-2">
      <View className="rounded-row border border-line bg-card">
        <PersonRow
          client={client}
          detail={client.phone ? `${visit} · …${digitsOf(client.phone).slice(-4)}` : visit}
          badges={hasBadges && <ClientBadges client={client} isOverdue={isLate} />}
          onPress={() => onPress(client)}
        />
      </View>
    </View>
  );
});
