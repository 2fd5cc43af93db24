import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSalonSummaryText } from '@/hooks/backup/useSalonSummary';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon, useSetting } from '@/hooks/useSalon';
import { isBackupStale } from '@/rules/backup/summary';

import { Card } from '../common/Card';
import { IconWell } from '../common/IconWell';
import { Text } from '../common/Text';

export function BackupStatus() {
  const { t } = useTranslation();
  const { dateTime } = useFormats();
  const today = useToday();
  const onPhone = useSalonSummaryText();
  const lastBackupAt = useSetting('lastBackupAt');
  const isRecent = !useSalon((salon) => isBackupStale(salon, today)) && !!lastBackupAt;
  return (
    <Card className="flex-row items-center gap-3">
      <IconWell
        icon={isRecent ? 'shield-check-outline' : 'shield-alert-outline'}
        tone={isRecent ? 'success' : 'warning'}
        size={52}
      />
      <View className="flex-1">
        <Text size="caption" color="muted">
          {t('backup.last')}
        </Text>
        <Text bold size="subtitle">
          {lastBackupAt ? dateTime(lastBackupAt) : t('backup.never')}
        </Text>
        <Text size="caption" color="muted">
          {t('backup.onPhone', { onPhone })}
        </Text>
      </View>
    </Card>
  );
}
