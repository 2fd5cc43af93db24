import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import type { JobProgress } from '@/hooks/backup/useJob';
import { useFormats } from '@/hooks/useFormats';

import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

const FRAME = { width: '85%', maxWidth: 340, alignSelf: 'center' } as const;

/** Covers the app, so that nothing is entered between a backup's start and its end. */
export function JobDialog({ step, percent, cancel }: JobProgress) {
  const { t } = useTranslation();
  const formats = useFormats();
  const title = t(`backup.steps.${step}`);
  return (
    <Portal>
      <Modal
        visible
        dismissable={false}
        overlayAccessibilityLabel={title}
        contentContainerStyle={FRAME}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 rounded-panel border border-line bg-card p-5"
        >
          <View className="flex-row items-center gap-2">
            <Text bold size="subtitle" role="heading" aria-live="polite" className="flex-1">
              {title}
            </Text>
            <Text color="muted">{formats.percent(percent)}</Text>
          </View>
          <ProgressBar label={title} fraction={percent / 100} />
          <Text size="label" color="muted">
            {t('backup.keepOpen')}
          </Text>
          <Button
            compact
            variant="tinted"
            tone="neutral"
            label={t('common.cancel')}
            onPress={cancel}
          />
        </View>
      </Modal>
    </Portal>
  );
}
