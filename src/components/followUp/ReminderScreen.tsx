import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { usePerform } from '@/hooks/usePerform';
import { useSetting } from '@/hooks/useSalon';
import { REMINDER_DAYS } from '@/rules/followUp/forecast';
import { changePreferences } from '@/rules/settings/preferences';
import type { ClockTime } from '@/types/primitives';
import { minuteOf } from '@/utils/minutes';

import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconWell } from '../common/IconWell';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { DateTimeTrigger } from '../form/DateTimeTrigger';
import { Screen } from '../layout/Screen';
import { NotificationPreview } from './NotificationPreview';
import { PermissionBanner } from './PermissionBanner';

export function ReminderScreen() {
  const { t } = useTranslation();
  const { time } = useFormats();
  const { showSuccess, showFault } = useFeedback();
  const perform = usePerform();
  const reminderTime = useSetting('reminderTime');
  const label = t('followUps.reminder.time');

  const changeTime = (chosen: ClockTime) =>
    perform(changePreferences, { reminderTime: chosen }).then(
      () => showSuccess(t('common.saved')),
      showFault,
    );

  return (
    <Screen title={t('followUps.reminder.title')} icon="bell-outline">
      <PermissionBanner
        whenGranted={
          <Banner tone="success" icon="bell-check-outline" message={t('followUps.reminder.on')} />
        }
      />
      <DateTimeTrigger mode="time" label={label} value={reminderTime} onChange={changeTime}>
        <Card className="flex-row items-center gap-3">
          <IconWell icon="clock-outline" size={44} />
          <View className="flex-1">
            <Text size="caption" color="muted">
              {label}
            </Text>
            <Text bold size="money">
              {time(minuteOf(reminderTime))}
            </Text>
          </View>
          <Icon name="pencil-outline" color="gold" />
        </Card>
      </DateTimeTrigger>
      <Section title={t('followUps.reminder.preview')}>
        <NotificationPreview />
      </Section>
      <Text size="caption" color="muted">
        {t('followUps.reminder.explanation', { days: REMINDER_DAYS })}
      </Text>
    </Screen>
  );
}
