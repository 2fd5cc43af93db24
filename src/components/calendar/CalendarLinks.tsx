import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, RowGroup } from '../common/Rows';

export type CalendarLinkPath = '/time-off' | '/poster/openings';

interface CalendarLinksProps {
  onOpen: (pathname: CalendarLinkPath) => void;
}

export const CalendarLinks = memo(function CalendarLinks({ onOpen }: CalendarLinksProps) {
  const { t } = useTranslation();
  return (
    <View className="px-4">
      <RowGroup>
        <ListRow
          icon="coffee-outline"
          title={t('timeOff.title')}
          detail={t('timeOff.hint')}
          onPress={() => onOpen('/time-off')}
        />
        <ListRow
          icon="image-text"
          title={t('calendar.poster')}
          detail={t('calendar.posterHint')}
          onPress={() => onOpen('/poster/openings')}
        />
      </RowGroup>
    </View>
  );
});
