import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JoinedList } from '../common/JoinedList';
import { ListRow } from '../common/Rows';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Screen } from '../layout/Screen';
import type { LicenceNotice } from './licenceNotices';

export function LicencesScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [notices, setNotices] = useState<LicenceNotice[]>([]);
  const [openNotice, setOpenNotice] = useState<LicenceNotice>();
  useEffect(() => {
    void import('./licenceNotices').then(({ LICENCE_NOTICES }) => setNotices(LICENCE_NOTICES));
  }, []);

  return (
    <Screen title={t('about.licences')} icon="scale-balance" tone="neutral" scrolls={false}>
      <JoinedList
        items={notices}
        bottomInset={bottom}
        renderRow={(notice) => (
          <ListRow
            title={notice.name}
            detail={notice.licence}
            onPress={() => setOpenNotice(notice)}
          />
        )}
      />
      {openNotice && (
        <Sheet title={openNotice.name} onClose={() => setOpenNotice(undefined)}>
          <Text size="label">{openNotice.text || openNotice.licence}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
