import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToday } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { pastBookingsOf } from '@/rules/visits';
import type { Client } from '@/types/client';

import { EmptyState } from '../../common/EmptyState';
import { JoinedList } from '../../common/JoinedList';
import { Screen } from '../../layout/Screen';
import { HistoryRow } from './HistoryRow';

export function HistoryScreen({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const bookings = useSalon((salon) => pastBookingsOf(salon, client.id, today));
  return (
    <Screen scrolls={false} icon="history" title={t('clients.page.history')} subtitle={client.name}>
      <JoinedList
        items={bookings}
        renderRow={(booking) => <HistoryRow booking={booking} />}
        empty={<EmptyState icon="history" title={t('clients.noVisits')} />}
        bottomInset={bottom}
      />
    </Screen>
  );
}
