import { useTranslation } from 'react-i18next';

import { useCloudAccount } from '@/hooks/backup/useCloudAccount';
import { useCloudCopyText } from '@/hooks/backup/useCloudCopyText';
import { useRestore } from '@/hooks/backup/useRestore';
import { readCloudCopy } from '@/store/backup/cloudCopies';
import { readPickedBackup } from '@/store/backup/readBackup';

import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Screen } from '../layout/Screen';
import { CloudSection } from './CloudSection';
import { DeviceCopiesSection } from './DeviceCopiesSection';
import { RestoreDialogs } from './RestoreDialogs';

export function RestoreScreen() {
  const { t } = useTranslation();
  const account = useCloudAccount();
  const copyText = useCloudCopyText();
  const restoring = useRestore();
  const { preview } = restoring;
  return (
    <Screen title={t('backup.restore.title')} icon="backup-restore" tone="earnings">
      <Text size="label" color="muted">
        {t('backup.restore.intro')}
      </Text>
      <Section title={t('backup.restore.fromFile')}>
        <RowGroup>
          <ListRow
            icon="folder-zip-outline"
            tone="info"
            title={t('backup.restore.choose')}
            detail={t('backup.restore.chooseDetail')}
            onPress={() => preview(readPickedBackup)}
          />
        </RowGroup>
      </Section>
      <CloudSection account={account} invitation={t('cloud.inviteToRestore')}>
        {(copies) => (
          <RowGroup>
            {copies.length === 0 && (
              <ListRow icon="cloud-outline" tone="neutral" title={t('cloud.empty')} />
            )}
            {copies.map((copy, age) => (
              <ListRow
                key={copy.uploadedAt}
                icon="cloud-download-outline"
                tone={age === 0 ? 'gold' : 'neutral'}
                title={copyText(copy).date}
                detail={t(age === 0 ? 'cloud.latestCopy' : 'cloud.earlierCopy', copyText(copy))}
                onPress={() => preview((job) => readCloudCopy(copy, job))}
              />
            ))}
          </RowGroup>
        )}
      </CloudSection>
      <DeviceCopiesSection preview={preview} />
      <RestoreDialogs {...restoring} />
    </Screen>
  );
}
