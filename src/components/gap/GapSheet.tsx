import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import { hasElapsed } from '@/rules/booking/availability';
import { type Gap, type GapSuggestion, suggestForGap } from '@/rules/gap/suggestions';
import { localTimeOf } from '@/utils/minutes';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Sheet } from '../common/Sheet';
import { MessageSheet } from '../message/MessageSheet';
import { SuggestionCard } from './SuggestionCard';

export function GapSheet({ day, span, onClose }: Gap & { onClose: () => void }) {
  const { t } = useTranslation();
  const { duration, longDate, timeRange } = useFormats();
  const salon = useSalonParts('settings', 'presets', 'clients', 'bookings');
  const now = useNow();
  const [invited, setInvited] = useState<GapSuggestion>();
  const { start, end } = span;
  const isOver = hasElapsed(day, end, now);
  const suggestions = useMemo(
    () => (isOver ? [] : suggestForGap(salon, { day, span: { start, end } }, now)),
    [isOver, salon, day, start, end, now],
  );

  function book(suggestion?: GapSuggestion) {
    const params = {
      start: localTimeOf(day, suggestion?.span.start ?? start),
      ...(suggestion && {
        clientId: suggestion.client.id,
        presetIds: suggestion.services.map(({ presetId }) => presetId).join(),
      }),
    };
    onClose();
    router.push({ pathname: '/booking/new', params });
  }

  return (
    <>
      <Sheet title={t('gaps.title')} onClose={onClose}>
        <Banner
          tone="success"
          icon="clock-outline"
          title={longDate(day)}
          message={`${timeRange(start, end)} · ${duration(end - start)}`}
        />
        <View className="gap-2">
          {suggestions.map((suggestion) => (
            <SuggestionCard
              key={suggestion.client.id}
              day={day}
              suggestion={suggestion}
              onMessage={() => setInvited(suggestion)}
              onBook={() => book(suggestion)}
            />
          ))}
          {suggestions.length === 0 && (
            <EmptyState
              icon="account-search-outline"
              title={t('gaps.nobody')}
              message={t(isOver ? 'gaps.over' : 'gaps.howChosen')}
            />
          )}
          <Button
            variant="quiet"
            icon="plus"
            label={t(suggestions.length > 0 ? 'gaps.bookAnyone' : 'home.bookings.add')}
            onPress={() => book()}
          />
        </View>
      </Sheet>
      {invited && (
        <MessageSheet
          client={invited.client}
          start={localTimeOf(day, invited.span.start)}
          onClose={() => setInvited(undefined)}
        />
      )}
    </>
  );
}
