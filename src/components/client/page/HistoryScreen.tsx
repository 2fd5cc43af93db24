import { LegendList } from '@legendapp/list/react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToday } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { pastBookingsOf } from '@/rules/visits';
import { GUTTER } from '@/theme/tokens';
import type { Client } from '@/types/client';

import { RowGroup } from '../../common/Rows';
import { Screen } from '../../layout/Screen';
import { HistoryRow } from './HistoryRow';

const ROW_HEIGHT = 68;

export function HistoryScreen({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const bookings = useSalon((salon) => pastBookingsOf(salon, client.id, today));
  return (
    <Screen scrolls={false} icon="history" title={t('clients.page.history')} subtitle={client.name}>
      <LegendList
        data={bookings}
        recycleItems
        keyExtractor={({ id }) => id}
        estimatedItemSize={ROW_HEIGHT}
        contentContainerStyle={{ paddingTop: GUTTER, paddingBottom: bottom + GUTTER }}
        renderItem={({ item }) => (
          <View className="px-4 pb-2">
            <RowGroup>
              <HistoryRow booking={item} />
            </RowGroup>
          </View>
        )}
      />
    </Screen>
  );
}
