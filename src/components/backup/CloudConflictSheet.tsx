import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCloudCopyText } from '@/hooks/backup/useCloudCopyText';
import { useSalonSummaryText } from '@/hooks/backup/useSalonSummary';
import type { CloudCopy } from '@/services/cloud';

import { Button } from '../common/Button';
import { ListRow, RowGroup } from '../common/Rows';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface CloudConflictSheetProps {
  /** The cloud's latest copy, which this device neither uploaded nor restored. */
  copy: CloudCopy;
  onUpload: () => unknown;
  onClose: () => void;
}

export function CloudConflictSheet({ copy, onUpload, onClose }: CloudConflictSheetProps) {
  const { t } = useTranslation();
  const formatCopy = useCloudCopyText();
  const deviceSummary = useSalonSummaryText();
  const { date, size } = formatCopy(copy);
  return (
    <Sheet
      title={t('cloud.conflict.title')}
      onClose={onClose}
      footer={
        <View className="gap-2">
          <Button
            icon="backup-restore"
            label={t('cloud.conflict.restore')}
            onPress={() => router.push('/restore')}
          />
          <Button
            variant="tinted"
            tone="danger"
            label={t('cloud.conflict.confirm')}
            onPress={onUpload}
          />
        </View>
      }
    >
      <RowGroup>
        <ListRow
          icon="cloud-outline"
          title={t('cloud.conflict.inCloud')}
          detail={`${date} · ${size}`}
        />
        <ListRow
          icon="cellphone"
          tone="info"
          title={t('cloud.conflict.onDevice')}
          detail={deviceSummary}
        />
      </RowGroup>
      <Text size="label" color="muted">
        {t('cloud.conflict.message')}
      </Text>
    </Sheet>
  );
}
