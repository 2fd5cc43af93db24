import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Day } from '@/types/primitives';

import { ListRow, RowGroup } from '../common/Rows';

export function CalendarLinks({ day }: { day: Day }) {
  const { t } = useTranslation();
  return (
    <View className="px-4">
      <RowGroup>
        <ListRow
          icon="coffee-outline"
          title={t('timeOff.title')}
          detail={t('timeOff.hint')}
          onPress={() => router.push(`/time-off?day=${day}`)}
        />
        <ListRow
          icon="image-text"
          title={t('calendar.poster')}
          detail={t('calendar.posterHint')}
          onPress={() => router.push(`/poster/openings?day=${day}`)}
        />
      </RowGroup>
    </View>
  );
}
