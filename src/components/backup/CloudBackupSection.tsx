import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloudAccount } from '@/hooks/backup/useCloudAccount';
import { useCloudCopyText } from '@/hooks/backup/useCloudCopyText';
import { useRunJob } from '@/hooks/backup/useJob';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppDispatch } from '@/hooks/useStore';
import type { CloudCopy } from '@/services/cloud';
import { deleteCloudAccount } from '@/store/backup/cloudAccount';
import { findConflictingCopy, uploadBackup } from '@/store/backup/cloudCopies';
import type { PackedBackup } from '@/store/backup/packBackup';

import { ListRow, RowGroup } from '../common/Rows';
import { CloudConflictSheet } from './CloudConflictSheet';
import { CloudSection } from './CloudSection';

interface CloudBackupSectionProps {
  onUploaded: (packed: PackedBackup) => void;
}

export function CloudBackupSection({ onUploaded }: CloudBackupSectionProps) {
  const { t } = useTranslation();
  const { confirm, showSuccess } = useFeedback();
  const dispatch = useAppDispatch();
  const runJob = useRunJob();
  const account = useCloudAccount();
  const formatCopy = useCloudCopyText();
  const [conflictingCopy, setConflictingCopy] = useState<CloudCopy>();

  async function startUpload() {
    setConflictingCopy(undefined);
    const upload = await runJob((job) => dispatch(uploadBackup(job)));
    if (upload) {
      onUploaded(upload.packed);
      showSuccess(t('cloud.uploaded'));
    }
    void account.refresh();
  }

  async function requestUpload() {
    const check = await runJob(async (job) => ({
      conflict: await dispatch(findConflictingCopy(job)),
    }));
    if (!check) void account.refresh();
    else if (check.conflict) setConflictingCopy(check.conflict);
    else await startUpload();
  }

  async function deleteAccount() {
    const isConfirmed = await confirm({
      title: t('cloud.delete.title'),
      message: t('cloud.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await account.change(deleteCloudAccount())) showSuccess(t('cloud.delete.done'));
  }

  return (
    <>
      <CloudSection account={account} invitation={t('cloud.inviteToBackUp')}>
        {([latest]) => (
          <RowGroup>
            <ListRow
              icon="cloud-upload-outline"
              title={t('cloud.upload')}
              detail={latest ? t('cloud.latest', formatCopy(latest)) : t('cloud.empty')}
              onPress={requestUpload}
            />
            <ListRow
              icon="account-remove-outline"
              tone="danger"
              title={t('cloud.delete.action')}
              onPress={deleteAccount}
            />
          </RowGroup>
        )}
      </CloudSection>
      {conflictingCopy && (
        <CloudConflictSheet
          copy={conflictingCopy}
          onUpload={startUpload}
          onClose={() => setConflictingCopy(undefined)}
        />
      )}
    </>
  );
}
