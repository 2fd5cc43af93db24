import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCountText, useSalonSummary } from '@/hooks/backup/useSalonSummary';
import { useFormats } from '@/hooks/useFormats';
import { useSetting } from '@/hooks/useSalon';
import { summarize } from '@/rules/backup/summary';
import type { Candidate } from '@/store/backup/candidate';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { InvalidRowsBanner } from './InvalidRowsBanner';
import { SummaryTable } from './SummaryTable';

interface PreviewSheetProps {
  candidate: Candidate;
  onAccept: (candidate: Candidate) => unknown;
  onClose: () => void;
}

export function PreviewSheet({ candidate, onAccept, onClose }: PreviewSheetProps) {
  const { t } = useTranslation();
  const { dateTime, number } = useFormats();
  const formatCount = useCountText();
  const { salon, takenAt, lost, invalidRows = [] } = candidate;
  const hasSalon = useSetting('onboardedAt') !== undefined;
  const current = useSalonSummary();
  const incoming = useMemo(() => summarize(salon), [salon]);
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
          onPress={() => onAccept(candidate)}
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
              now: formatCount('clients', current.clients),
              backup: number(incoming.clients),
            })}
          </Text>
        )}
        <SummaryTable now={hasSalon ? current : undefined} backup={incoming} />
      </View>
      <InvalidRowsBanner salon={salon} invalidRows={invalidRows} />
      {lost?.records && (
        <Banner
          tone="warning"
          icon="alert-outline"
          message={
            lost.fallbackTakenAt
              ? t('backup.preview.filledIn', { date: dateTime(lost.fallbackTakenAt) })
              : t('backup.preview.lostRecords')
          }
        />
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
