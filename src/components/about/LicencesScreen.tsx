import { LegendList } from '@legendapp/list/react-native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListRow } from '../common/Rows';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Screen } from '../layout/Screen';

interface Notice {
  name: string;
  licence: string;
  text: string;
}

export function LicencesScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [notices, setNotices] = useState<Notice[]>([]);
  const [shown, setShown] = useState<Notice>();
  useEffect(() => {
    void import('../../../assets/licences.json').then((file) => setNotices(file.default));
  }, []);

  return (
    <Screen title={t('about.licences')} icon="scale-balance" tone="neutral" scrolls={false}>
      <LegendList
        recycleItems
        data={notices}
        keyExtractor={({ name }) => name}
        estimatedItemSize={56}
        contentContainerStyle={{ paddingBottom: bottom }}
        renderItem={({ item }) => (
          <ListRow title={item.name} detail={item.licence} onPress={() => setShown(item)} />
        )}
      />
      {shown && (
        <Sheet title={shown.name} layout="tall" onClose={() => setShown(undefined)}>
          <Text size="caption">{shown.text || shown.licence}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
