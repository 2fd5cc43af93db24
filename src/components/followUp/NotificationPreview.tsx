import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFollowUps } from '@/hooks/followUp/useFollowUps';
import { reminderText } from '@/i18n/reminderText';

import { Card } from '../common/Card';
import { Logo } from '../common/Logo';
import { Text } from '../common/Text';

/** Today's reminder, as her lock screen would show it. */
export function NotificationPreview() {
  const { t } = useTranslation();
  const { overdue, birthdaysToday } = useFollowUps();
  const { title, body } = reminderText(t, { overdue: overdue.length, birthdays: birthdaysToday });
  return (
    <Card className="flex-row items-center gap-3">
      <Logo size={44} />
      <View className="flex-1">
        {!!body && (
          <Text bold size="label">
            {title}
          </Text>
        )}
        <Text size="label" color="muted">
          {body || t('followUps.reminder.quiet')}
        </Text>
      </View>
    </Card>
  );
}
