import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import type { GapSuggestion } from '@/rules/gap/suggestions';
import type { Day } from '@/types/primitives';
import { addDays, daysBetween, weekdayOf } from '@/utils/days';

import { PersonRow } from '../client/PersonRow';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { LastMessaged } from '../followUp/LastMessaged';

interface SuggestionCardProps {
  day: Day;
  suggestion: GapSuggestion;
  onMessage: () => void;
  onBook: () => void;
}

export function SuggestionCard({ day, suggestion, onMessage, onBook }: SuggestionCardProps) {
  const { t } = useTranslation();
  const { shortDate, time, timeRange, weekday } = useFormats();
  const { client, services, span, daysPastDue, isUsualWeekday, usualMinute } = suggestion;
  const { name } = client;
  const dueOn = addDays(day, -daysPastDue);
  // Counted to today, as everywhere else, and not to the day of the gap.
  const count = daysBetween(dueOn, useToday());

  return (
    <View className="rounded-card border border-line bg-card pb-3 pt-0.5">
      <PersonRow
        client={client}
        detail={[timeRange(span.start, span.end), ...services.map((line) => line.name)].join(' · ')}
      />
      <View className="gap-2.5 px-3">
        <View className="flex-row flex-wrap gap-1">
          <Badge
            tone="warning"
            label={
              count > 0
                ? t('followUps.daysOverdue', { count })
                : t('gaps.dueOn', { date: shortDate(dueOn) })
            }
          />
          {isUsualWeekday && (
            <Badge tone="info" label={t('gaps.usualDay', { weekday: weekday(weekdayOf(day)) })} />
          )}
          {usualMinute !== undefined && (
            <Badge tone="info" label={t('gaps.usualTime', { time: time(usualMinute) })} />
          )}
          <LastMessaged client={client} />
        </View>
        <View className="flex-row gap-2">
          <Button
            compact
            variant="tinted"
            icon="message-text-outline"
            label={t('messages.action')}
            aria-label={t('messages.to', { name })}
            className="flex-1"
            onPress={onMessage}
          />
          <Button
            compact
            variant="tinted"
            tone="success"
            icon="calendar-plus"
            label={t('gaps.book')}
            aria-label={t('gaps.bookName', { name })}
            className="flex-1"
            onPress={onBook}
          />
        </View>
      </View>
    </View>
  );
}
