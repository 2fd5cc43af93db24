import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Restoring } from '@/hooks/backup/useRestore';
import { useCountText, useSalonSummary } from '@/hooks/backup/useSalonSummary';
import { useFormats } from '@/hooks/useFormats';
import { useSetting } from '@/hooks/useSalon';
import { summarize } from '@/rules/backup/summary';
import type { Candidate } from '@/store/backup/candidate';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { JobDialog } from './JobDialog';
import { SummaryTable } from './SummaryTable';

interface PreviewSheetProps {
  candidate: Candidate;
  onAccept: () => unknown;
  onClose: () => void;
}

function PreviewSheet({ candidate, onAccept, onClose }: PreviewSheetProps) {
  const { t } = useTranslation();
  const { dateTime, number } = useFormats();
  const countText = useCountText();
  const { salon, takenAt, lost } = candidate;
  const hasSalon = useSetting('onboardedAt') !== undefined;
  const now = useSalonSummary();
  const backup = useMemo(() => summarize(salon), [salon]);
  const origin = [salon.settings.salonName, takenAt && dateTime(takenAt)].filter(Boolean);

  return (
    <Sheet
      title={t(lost ? 'backup.preview.rescuedTitle' : 'backup.preview.title')}
      onClose={onClose}
      footer={
        <Button
          icon="backup-restore"
          variant={hasSalon ? 'destructive' : 'primary'}
          label={t(hasSalon ? 'backup.preview.replace' : 'backup.restore.action')}
          onPress={onAccept}
        />
      }
    >
      <View className="gap-2">
        {origin.length > 0 && (
          <Text size="label" color="muted">
            {origin.join(' · ')}
          </Text>
        )}
        {hasSalon && (
          <Text bold>
            {t('backup.preview.compare', {
              now: countText('clients', now.clients),
              backup: number(backup.clients),
            })}
          </Text>
        )}
        <SummaryTable now={hasSalon ? now : undefined} backup={backup} />
      </View>
      {lost?.records && (
        <Banner tone="warning" icon="alert-outline" message={t('backup.preview.lostRecords')} />
      )}
      {lost?.settings && (
        <Banner
          tone="warning"
          icon="cog-outline"
          message={t('backup.preview.lostSettings', { currency: salon.settings.currency })}
        />
      )}
      {hasSalon && (
        <Banner tone="info" icon="information-outline" message={t('backup.preview.replaces')} />
      )}
    </Sheet>
  );
}

export function RestoreDialogs({ progress, candidate, accept, decline }: Restoring) {
  if (progress) return <JobDialog {...progress} />;
  if (!candidate) return null;
  return (
    <PreviewSheet candidate={candidate} onAccept={() => accept(candidate)} onClose={decline} />
  );
}
