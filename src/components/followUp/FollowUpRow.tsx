import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import type { ExpectedClient } from '@/rules/followUp/followUps';
import { addDays, daysBetween } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import { PersonRow } from '../client/PersonRow';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import type { Person } from './groups';
import { LastMessaged } from './LastMessaged';

export interface RowActions {
  onMessage: (person: Person) => void;
  /** Sends the reminder as it stands, with no sheet in between. */
  onRemind: (expected: ExpectedClient) => Promise<unknown>;
}

const DAYS_WITHOUT_YEAR = 300;

function useDetail(person: Person): string {
  const { t } = useTranslation();
  const { shortDate, date, time } = useFormats();
  const today = useToday();
  if (person.group === 'tomorrow') {
    const { start, services } = person.booking;
    return [time(minuteOf(start)), ...services.map(({ name }) => name)].join(' · ');
  }
  if (person.group === 'birthdays') {
    const count = daysBetween(today, person.day);
    const when = [t('common.today'), t('common.tomorrow')][count];
    return `${shortDate(person.day)} · ${when ?? t('followUps.inDays', { count })}`;
  }
  const lastVisit = addDays(today, -person.days - person.client.revisitDays);
  const isRecent = daysBetween(lastVisit, today) < DAYS_WITHOUT_YEAR;
  return t('followUps.lastVisit', { date: (isRecent ? shortDate : date)(lastVisit) });
}

export const FollowUpRow = memo(function FollowUpRow(props: Person & RowActions) {
  const { t } = useTranslation();
  const { onMessage, onRemind, ...person } = props;
  const { client } = person;
  const expected = person.group === 'tomorrow' ? person : undefined;
  const isReminded = expected?.booking.remindedAt !== undefined;
  const action =
    expected && !isReminded
      ? {
          label: t('followUps.remind'),
          'aria-label': t('followUps.remindName', { name: client.name }),
          onPress: () => onRemind(expected),
        }
      : {
          label: t('messages.action'),
          'aria-label': t('messages.to', { name: client.name }),
          onPress: () => onMessage(person),
        };
  const badges = (person.group === 'overdue' || isReminded || client.lastMessagedAt) && (
    <>
      {person.group === 'overdue' && (
        <Badge tone="warning" label={t('followUps.daysOverdue', { count: person.days })} />
      )}
      {isReminded ? (
        <Badge tone="success" icon="check" label={t('followUps.reminded')} />
      ) : (
        <LastMessaged client={client} />
      )}
    </>
  );

  return (
    <View className="mt-2 rounded-row border border-line bg-card">
      <PersonRow
        client={client}
        detail={useDetail(person)}
        badges={badges}
        onPress={() => (expected ? onMessage(person) : router.push(`/client/${client.id}`))}
        trailing={
          <Button
            compact
            variant="tinted"
            tone={isReminded ? 'neutral' : 'gold'}
            className="max-w-[40%]"
            {...action}
          />
        }
      />
    </View>
  );
});
