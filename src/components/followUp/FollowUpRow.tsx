import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useVisitDateFormat } from '@/hooks/client/useVisitDateFormat';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import type { UpcomingBirthday } from '@/rules/followUp/birthdays';
import type { ExpectedClient } from '@/rules/followUp/followUps';
import type { UnbookedClient } from '@/rules/followUp/overdue';
import type { Client } from '@/types/client';
import { addDays, daysBetween } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import { PersonRow } from '../client/PersonRow';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { LastMessaged } from './LastMessaged';
import type { FollowUpEntry } from './listItems';

export interface RowActions {
  onMessage: (entry: FollowUpEntry) => void;
  /** Sends the reminder template without opening the composer. */
  onRemind: (entry: ExpectedClient) => Promise<unknown>;
}

interface RowProps<Entry> {
  entry: Entry;
  button: ReactNode;
}

const openClient = ({ id }: Client) => router.push(`/client/${id}`);

function OverdueRow({ entry: { client, days }, button }: RowProps<UnbookedClient>) {
  const { t } = useTranslation();
  const formatVisitDate = useVisitDateFormat();
  const lastVisitDay = addDays(useToday(), -days - client.revisitDays);
  return (
    <PersonRow
      client={client}
      detail={t('clients.lastVisitOn', { date: formatVisitDate(lastVisitDay) })}
      badges={
        <>
          <Badge tone="warning" label={t('followUps.daysOverdue', { count: days })} />
          <LastMessaged client={client} />
        </>
      }
      trailing={button}
      onPress={() => openClient(client)}
    />
  );
}

function BirthdayRow({ entry: { client, day }, button }: RowProps<UpcomingBirthday>) {
  const { t } = useTranslation();
  const { shortDate } = useFormats();
  const today = useToday();

  function formatDayOffset(count: number) {
    if (count === 0) return t('common.today');
    return count === 1 ? t('common.tomorrow') : t('followUps.inDays', { count });
  }

  return (
    <PersonRow
      client={client}
      detail={`${shortDate(day)} · ${formatDayOffset(daysBetween(today, day))}`}
      badges={client.lastMessagedAt && <LastMessaged client={client} />}
      trailing={button}
      onPress={() => openClient(client)}
    />
  );
}

function BookingRow({
  entry,
  button,
  onPress,
}: RowProps<ExpectedClient> & { onPress: () => void }) {
  const { t } = useTranslation();
  const { time } = useFormats();
  const { client, booking } = entry;
  const serviceNames = booking.services.map(({ name }) => name).join(' + ');
  return (
    <PersonRow
      client={client}
      detail={`${time(minuteOf(booking.start))} · ${serviceNames}`}
      badges={
        booking.remindedAt ? (
          <Badge tone="success" icon="check" label={t('followUps.reminded')} />
        ) : (
          client.lastMessagedAt && <LastMessaged client={client} />
        )
      }
      trailing={button}
      onPress={onPress}
    />
  );
}

/** Takes the entry as separate props, so `memo` skips unchanged rows when the list is rebuilt. */
export const FollowUpRow = memo(function FollowUpRow(props: FollowUpEntry & RowActions) {
  const { t } = useTranslation();
  const { onMessage, onRemind, ...entry } = props;
  const { name } = entry.client;
  const openComposer = () => onMessage(entry);
  const needsReminder = entry.group === 'tomorrow' && !entry.booking.remindedAt;
  const button = (
    <Button
      compact
      variant="tinted"
      tone={entry.group === 'tomorrow' && !needsReminder ? 'neutral' : 'gold'}
      className="max-w-[40%]"
      label={t(needsReminder ? 'followUps.remind' : 'messages.action')}
      aria-label={t(needsReminder ? 'followUps.remindName' : 'messages.to', { name })}
      onPress={needsReminder ? () => onRemind(entry) : openComposer}
    />
  );

  return (
    <View className="pt-2">
      <View className="rounded-row border border-line bg-card">
        {entry.group === 'overdue' && <OverdueRow entry={entry} button={button} />}
        {entry.group === 'birthdays' && <BirthdayRow entry={entry} button={button} />}
        {entry.group === 'tomorrow' && (
          <BookingRow entry={entry} button={button} onPress={openComposer} />
        )}
      </View>
    </View>
  );
});
