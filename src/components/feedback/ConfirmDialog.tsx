import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Question } from '@/hooks/useFeedback';

import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { DialogFrame } from './DialogFrame';

interface ConfirmDialogProps {
  question: Question;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ question, onAnswer }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel, isDestructive } = question;
  return (
    <DialogFrame
      role="alertdialog"
      label={title}
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={t('common.dismiss')}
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
    </DialogFrame>
  );
}
