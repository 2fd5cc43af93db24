import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';

import type { Question } from '@/hooks/useFeedback';
import { radii } from '@/theme/tokens';

import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface ConfirmDialogProps {
  question: Question;
  onAnswer: (isConfirmed: boolean) => void;
}

const FRAME = {
  width: '85%',
  maxWidth: 340,
  maxHeight: '85%',
  alignSelf: 'center',
  borderRadius: radii.panel,
} as const;

export function ConfirmDialog({ question, onAnswer }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, isDestructive } = question;
  return (
    <Modal
      visible
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t('common.dismiss')}
      contentContainerStyle={FRAME}
    >
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        className="shrink gap-4 rounded-panel border border-line bg-card p-5"
      >
        <View className="flex-row items-center justify-center gap-2">
          <Icon
            name={isDestructive ? 'alert-circle-outline' : 'help-circle-outline'}
            color={isDestructive ? 'danger' : 'gold'}
            size={24}
          />
          <Text bold size="subtitle" role="heading" className="shrink">
            {title}
          </Text>
        </View>
        {!!message && (
          <ScrollView className="grow-0">
            <Text color="muted" className="text-center">
              {message}
            </Text>
          </ScrollView>
        )}
        <View className="flex-row gap-2.5">
          <Button
            compact
            variant="tinted"
            tone="neutral"
            className="flex-1 py-3"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            compact
            variant={isDestructive ? 'destructive' : 'primary'}
            className="flex-1 py-3"
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </View>
      </View>
    </Modal>
  );
}
