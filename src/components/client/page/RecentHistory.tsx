import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { pastBookingsOf } from '@/rules/visits';

import { ListRow, RowGroup } from '../../common/Rows';
import { Section } from '../../common/Section';
import { HistoryRow } from './HistoryRow';

const MOST_SHOWN = 3;

export function RecentHistory({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const bookings = useSalon((salon) => pastBookingsOf(salon, clientId, today));
  const title = t('clients.page.history');
  if (bookings.length === 0) return <Section title={title} caption={t('clients.noVisits')} />;
  return (
    <Section title={title}>
      <RowGroup>
        {bookings.slice(0, MOST_SHOWN).map((booking) => (
          <HistoryRow key={booking.id} booking={booking} />
        ))}
        {bookings.length > MOST_SHOWN && (
          <ListRow
            title={t('clients.page.wholeHistory')}
            value={String(bookings.length)}
            onPress={() => router.push(`/client/${clientId}/history`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
