import { useTranslation } from 'react-i18next';

import { useCloudAccount } from '@/hooks/backup/useCloudAccount';
import { useCloudCopyText } from '@/hooks/backup/useCloudCopyText';
import type { RunJob } from '@/hooks/backup/useJob';
import { useSalonSummaryText } from '@/hooks/backup/useSalonSummary';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteCloudAccount } from '@/store/backup/cloudAccount';
import { findUnfamiliarCopy, uploadBackup } from '@/store/backup/cloudCopies';

import { ListRow, RowGroup } from '../common/Rows';
import { CloudSection } from './CloudSection';

export function CloudBackupSection({ run }: { run: RunJob }) {
  const { t } = useTranslation();
  const { confirm, showSuccess } = useFeedback();
  const dispatch = useAppDispatch();
  const account = useCloudAccount();
  const copyText = useCloudCopyText();
  const onPhone = useSalonSummaryText();

  async function mayUpload() {
    const found = await run(async (job) => ({ copy: await dispatch(findUnfamiliarCopy(job)) }));
    if (!found?.copy) return found !== undefined;
    return confirm({
      title: t('cloud.unfamiliar.title'),
      message: t('cloud.unfamiliar.message', { ...copyText(found.copy), onPhone }),
      confirmLabel: t('cloud.unfamiliar.confirm'),
      isDestructive: true,
    });
  }

  async function upload() {
    const copy = (await mayUpload()) && (await run((job) => dispatch(uploadBackup(job))));
    if (copy) showSuccess(t('cloud.uploaded'));
    void account.refresh();
  }

  async function deleteAccount() {
    const isSure = await confirm({
      title: t('cloud.delete.title'),
      message: t('cloud.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isSure && (await account.change(deleteCloudAccount()))) showSuccess(t('cloud.delete.done'));
  }

  return (
    <CloudSection account={account} invitation={t('cloud.inviteToBackUp')}>
      {([latest]) => (
        <RowGroup>
          <ListRow
            icon="cloud-upload-outline"
            title={t('cloud.upload')}
            detail={latest ? t('cloud.latest', copyText(latest)) : t('cloud.empty')}
            onPress={upload}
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
  );
}
