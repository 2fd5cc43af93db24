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
import { PreviewSheet } from './PreviewSheet';

export function RestoreScreen() {
  const { t } = useTranslation();
  const account = useCloudAccount();
  const formatCopy = useCloudCopyText();
  const { candidate, openPreview, acceptPreview, closePreview } = useRestore();
  return (
    <Screen title={t('backup.restore.title')} icon="backup-restore" tone="warning">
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
            onPress={() => openPreview(readPickedBackup)}
          />
        </RowGroup>
      </Section>
      <CloudSection account={account} invitation={t('cloud.inviteToRestore')}>
        {(copies) => (
          <RowGroup>
            {copies.length === 0 && (
              <ListRow icon="cloud-outline" tone="neutral" title={t('cloud.empty')} />
            )}
            {copies.map((copy, index) => (
              <ListRow
                key={copy.uploadedAt}
                icon="cloud-download-outline"
                tone={index === 0 ? 'gold' : 'neutral'}
                title={formatCopy(copy).date}
                detail={t(index === 0 ? 'cloud.latestCopy' : 'cloud.earlierCopy', formatCopy(copy))}
                onPress={() => openPreview((job) => readCloudCopy(copy, job))}
              />
            ))}
          </RowGroup>
        )}
      </CloudSection>
      <DeviceCopiesSection openPreview={openPreview} />
      {candidate && (
        <PreviewSheet candidate={candidate} onAccept={acceptPreview} onClose={closePreview} />
      )}
    </Screen>
  );
}
