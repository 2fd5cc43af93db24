import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNailHistory } from '@/hooks/nails/useNailHistory';
import { useToday } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { useRow, useSalon } from '@/hooks/useSalon';
import { deleteNailChart, repeatLastChart } from '@/rules/nails/chart';
import { chartOf, hasTakenPlace, isChartable } from '@/rules/nails/history';
import type { Booking } from '@/types/booking';

import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { LastSetRow } from './LastSetRow';
import { RecurringTroubleNotes } from './RecurringTroubleNotes';
import { SetCard } from './SetCard';
import { TipSizesCard } from './TipSizesCard';

export function BookingNails({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const perform = usePerform();
  const today = useToday();
  const client = useRow('clients', booking.clientId);
  const chart = useSalon((salon) => chartOf(salon, booking));
  const { lastSet, lastChart, recurring } = useNailHistory(booking.clientId, booking);
  if (!client || !isChartable(booking)) return null;
  const isAhead = booking.status === 'booked';

  async function repeat() {
    const outcome = await perform(repeatLastChart, booking.id);
    if (!outcome.ok) return showError(t('common.errors.missing'));
    const undo = () => perform(deleteNailChart, outcome.value.id);
    showSuccess(t('nails.saved'), { label: t('common.undo'), onPress: undo });
  }

  return (
    <Section title={t('nails.section')}>
      {chart && (
        <SetCard
          caption={t(hasTakenPlace(booking, today) ? 'nails.thisVisit' : 'nails.planned')}
          chart={chart}
        />
      )}
      {!chart && lastSet && <LastSetRow lastSet={lastSet} />}
      {(isAhead || !chart) && <RecurringTroubleNotes troubles={recurring} />}
      {!chart && (
        <View className="flex-row flex-wrap gap-2">
          {lastChart && (
            <Button
              compact
              variant="tinted"
              icon="history"
              className="grow"
              label={t('nails.sameAsLast')}
              onPress={repeat}
            />
          )}
          <Button
            compact
            variant="tinted"
            icon="hand-back-right-outline"
            className="grow"
            label={t('nails.start')}
            onPress={() => router.push(`/nail-chart/${booking.id}`)}
          />
        </View>
      )}
      {isAhead && client.tipSizes && <TipSizesCard client={client} />}
    </Section>
  );
}
