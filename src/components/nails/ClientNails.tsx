import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useNailHistory } from '@/hooks/nails/useNailHistory';
import { useSalon } from '@/hooks/useSalon';
import { chartOf } from '@/rules/nails/history';
import { lastVisitOf } from '@/rules/visits';
import type { Client } from '@/types/client';
import { dayOf } from '@/utils/days';

import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { LastSetRow } from './LastSetRow';
import { RecurringTroubleNotes } from './RecurringTroubleNotes';
import { SetCard } from './SetCard';
import { TipSizesCard } from './TipSizesCard';

export function ClientNails({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { day } = useScheduleText();
  const { lastSet, recurring } = useNailHistory(client.id);
  const lastVisit = useSalon((salon) => lastVisitOf(salon, client.id));
  const isUncharted = useSalon((salon) => lastVisit && !chartOf(salon, lastVisit));
  return (
    <Section title={t('nails.section')}>
      {lastSet?.chart ? (
        <SetCard
          caption={t('nails.lastSet', { date: day(lastSet.date) })}
          chart={lastSet.chart}
          photos={lastSet.photos}
        />
      ) : (
        lastSet && <LastSetRow lastSet={lastSet} />
      )}
      <RecurringTroubleNotes troubles={recurring} />
      {lastVisit && isUncharted && (
        <RowGroup>
          <ListRow
            icon="hand-back-right-outline"
            title={t('nails.chartLastVisit')}
            detail={day(dayOf(lastVisit.start))}
            onPress={() => router.push(`/nail-chart/${lastVisit.id}`)}
          />
        </RowGroup>
      )}
      <TipSizesCard client={client} />
    </Section>
  );
}
