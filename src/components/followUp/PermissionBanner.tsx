import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReminderPermission } from '@/hooks/followUp/useReminderPermission';
import { useFormats } from '@/hooks/useFormats';
import { useSetting } from '@/hooks/useSalon';
import { useServices } from '@/hooks/useServices';
import { minuteOf } from '@/utils/minutes';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

interface PermissionBannerProps {
  className?: string;
  whenGranted?: ReactNode;
}

/** The system asks only once, so its question waits until she has read what it is for. */
export function PermissionBanner({ className, whenGranted }: PermissionBannerProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const time = useFormats().time(minuteOf(useSetting('reminderTime')));
  const { permission, ask } = useReminderPermission();
  if (!permission) return null;
  if (permission === 'granted') return whenGranted;

  const isDenied = permission === 'denied';
  const tone = isDenied ? 'warning' : 'info';
  return (
    <View className={className}>
      <Banner
        tone={tone}
        icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
        title={t(`followUps.permission.${permission}.title`)}
        message={t(`followUps.permission.${permission}.message`, { time })}
      >
        <Button
          compact
          variant="tinted"
          tone={tone}
          label={t(`followUps.permission.${permission}.action`)}
          onPress={isDenied ? () => device.openSettings() : ask}
        />
      </Banner>
    </View>
  );
}
