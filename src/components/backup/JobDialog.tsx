import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Portal } from 'react-native-paper';

import type { JobProgress } from '@/hooks/backup/useJob';
import { useAppearance } from '@/hooks/useAppearance';
import { useFormats } from '@/hooks/useFormats';

import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { DialogFrame } from '../feedback/DialogFrame';

/** Modal, so that no record changes while a job runs. Android's back button cancels the job. */
export function JobDialog({ step, percent, cancel }: JobProgress) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const formats = useFormats();
  const title = t(`backup.steps.${step}`);
  // Auto-lock suspends the app, which would fail any transfer longer than the lock timeout.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Portal>
      <DialogFrame
        role="dialog"
        label={title}
        dismissable={false}
        dismissableBackButton
        onDismiss={cancel}
        overlayAccessibilityLabel={title}
      >
        <View className="flex-row items-center gap-2.5">
          {/* Android reports zip progress per directory, so the bar can pause for minutes. */}
          <View aria-hidden>
            <ActivityIndicator color={colors.gold} />
          </View>
          <Text bold size="subtitle" role="heading" aria-live="polite" className="flex-1">
            {title}
          </Text>
        </View>
        <View className="gap-2">
          <ProgressBar label={title} fraction={percent / 100} />
          <View className="flex-row gap-3">
            <Text size="caption" color="muted" className="flex-1">
              {t('backup.keepOpen')}
            </Text>
            <Text bold size="caption" className="min-w-9 text-right">
              {formats.percent(percent)}
            </Text>
          </View>
        </View>
        <Button
          compact
          variant="tinted"
          tone="neutral"
          label={t('common.cancel')}
          onPress={cancel}
        />
      </DialogFrame>
    </Portal>
  );
}
