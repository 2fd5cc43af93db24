import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunJob } from '@/hooks/backup/useJob';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { checkOnline } from '@/store/backup/cloudCall';
import { recordBackup } from '@/store/backup/newWork';
import { packBackup, type PackedBackup } from '@/store/backup/packBackup';

import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { Screen } from '../layout/Screen';
import { BackupStatus } from './BackupStatus';
import { CloudBackupSection } from './CloudBackupSection';
import { InvalidRowsBanner } from './InvalidRowsBanner';

export function BackupScreen() {
  const { t } = useTranslation();
  const { confirm, showSuccess } = useFeedback();
  const { targets } = useServices().backup;
  const dispatch = useAppDispatch();
  const runJob = useRunJob();
  const [latestBackup, setLatestBackup] = useState<PackedBackup>();

  // A share sheet resolves the same way whether the user saved the file or cancelled.
  const askIfSaved = () =>
    confirm({
      title: t('backup.saved.title'),
      message: t('backup.saved.message'),
      confirmLabel: t('backup.saved.yes'),
      cancelLabel: t('backup.saved.no'),
    });

  async function backUpTo(target: keyof typeof targets) {
    const packed = await runJob(async (job) => {
      if (target === 'drive') await dispatch(checkOnline());
      return dispatch(packBackup(job));
    });
    if (!packed) return;
    setLatestBackup(packed);
    if ((await targets[target].save(packed.zip)) === 'unknown' && !(await askIfSaved())) return;
    await dispatch(recordBackup(packed.createdAt));
    showSuccess(t('backup.done'));
  }

  return (
    <Screen title={t('backup.title')} icon="shield-check-outline" tone="success">
      <BackupStatus />
      {latestBackup && (
        <InvalidRowsBanner salon={latestBackup.salon} invalidRows={latestBackup.invalidRows} />
      )}
      <Section title={t('backup.now')} caption={t('backup.nowCaption')}>
        <RowGroup>
          <ListRow
            icon="google-drive"
            tone="success"
            title={t('backup.drive')}
            detail={t('backup.driveDetail')}
            onPress={() => backUpTo('drive')}
          />
          <ListRow
            icon="folder-zip-outline"
            tone="info"
            title={t('backup.file')}
            detail={t('backup.fileDetail')}
            onPress={() => backUpTo('file')}
          />
        </RowGroup>
      </Section>
      <CloudBackupSection onUploaded={setLatestBackup} />
      <Section title={t('backup.restore.action')}>
        <RowGroup>
          <ListRow
            icon="backup-restore"
            tone="warning"
            title={t('backup.restore.title')}
            detail={t('backup.restore.detail')}
            onPress={() => router.push('/restore')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
