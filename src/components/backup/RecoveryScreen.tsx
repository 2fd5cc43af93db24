import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRestore } from '@/hooks/backup/useRestore';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { emptySalon } from '@/rules/salon/document';
import { salvageStorage } from '@/store/backup/salvage';
import { openSalon } from '@/store/salonThunks';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Logo } from '../common/Logo';
import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { TabScreen } from '../layout/Screen';
import { DeviceCopiesSection } from './DeviceCopiesSection';
import { PreviewSheet } from './PreviewSheet';

/** Replaces the app when the stored salon fails to load. */
export function RecoveryScreen() {
  const { t } = useTranslation();
  const { confirm, showError } = useFeedback();
  const store = useAppStore();
  const failure = useAppSelector((state) => state.storage.loadFailure) ?? 'unreadable';
  const { candidate, openPreview, acceptPreview, closePreview, applyCandidate } = useRestore();

  async function retryLoad() {
    await store.dispatch(openSalon());
    if (store.getState().storage.phase === 'failed') showError(t('backup.recovery.stillFailing'));
  }

  async function startEmptySalon() {
    const isConfirmed = await confirm({
      title: t('backup.recovery.emptyTitle'),
      message: t('backup.recovery.emptyMessage'),
      confirmLabel: t('backup.recovery.emptyConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await applyCandidate({ salon: emptySalon(store.getState().salon.settings) });
  }

  const previewSalvage = () => openPreview(salvageStorage);

  return (
    <TabScreen title={t('backup.recovery.title')} leading={<Logo size={36} />}>
      <Banner
        tone="warning"
        icon="database-alert-outline"
        title={t('backup.recovery.nothingErased')}
        message={t(`backup.recovery.${failure}`)}
      />
      {failure === 'damaged' ? (
        <Button icon="lifebuoy" label={t('backup.recovery.rescue')} onPress={previewSalvage} />
      ) : (
        <Button icon="refresh" label={t('common.retry')} onPress={retryLoad} />
      )}
      <DeviceCopiesSection openPreview={openPreview} />
      <Section title={t('backup.recovery.others')} caption={t('backup.recovery.othersCaption')}>
        <RowGroup>
          {failure === 'unreadable' && (
            <ListRow
              icon="lifebuoy"
              tone="success"
              title={t('backup.recovery.rescue')}
              detail={t('backup.recovery.rescueDetail')}
              onPress={previewSalvage}
            />
          )}
          <ListRow
            icon="backup-restore"
            tone="warning"
            title={t('backup.restore.title')}
            detail={t('backup.recovery.restoreDetail')}
            onPress={() => router.push('/restore')}
          />
          <ListRow
            icon="file-outline"
            tone="danger"
            title={t('backup.recovery.empty')}
            onPress={startEmptySalon}
          />
        </RowGroup>
      </Section>
      {candidate && (
        <PreviewSheet candidate={candidate} onAccept={acceptPreview} onClose={closePreview} />
      )}
    </TabScreen>
  );
}
