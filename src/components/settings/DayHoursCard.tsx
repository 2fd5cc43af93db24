import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { clampToBusinessDay, opensAfterClosing } from '@/rules/hours';
import type { ClockTime } from '@/types/primitives';
import type { DayHours } from '@/types/settings';
import { minuteOf } from '@/utils/minutes';

import { Badge } from '../common/Badge';
import { Switch } from '../common/Switch';
import { Text } from '../common/Text';
import { FILL, WASH } from '../common/tones';
import { DateTimeTrigger } from '../form/DateTimeTrigger';

interface DayHoursCardProps {
  weekday: number;
  value: DayHours;
  onChange: (hours: DayHours) => void;
  children?: ReactNode;
}

export function DayHoursCard({ weekday, value, onChange, children }: DayHoursCardProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [clampedTo, setClampedTo] = useState<ClockTime>();
  const day = formats.weekday(weekday);
  const tone = value.open ? 'success' : 'danger';
  const show = (time: ClockTime) => formats.time(minuteOf(time));

  function setTime(end: 'from' | 'to', entered: ClockTime) {
    const time = clampToBusinessDay(entered);
    setClampedTo(time === entered ? undefined : time);
    onChange({ ...value, [end]: time });
  }

  return (
    <View className="rounded-panel border border-line bg-card px-3.5 py-1">
      <View className="flex-row items-center gap-2.5">
        <View className={clsx('h-2.5 w-2.5 rounded-full', FILL[tone])} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-1">
          <Text bold size="heading" className="shrink">
            {day.charAt(0).toUpperCase() + day.slice(1)}
          </Text>
          <Badge
            tone={tone}
            label={t(value.open ? 'settings.hours.open' : 'settings.hours.closed')}
          />
        </View>
        <Switch label={day} value={value.open} onChange={(open) => onChange({ ...value, open })} />
      </View>
      {value.open && (
        <View className="gap-1.5 pb-2.5">
          <View className="flex-row gap-2">
            {(['from', 'to'] as const).map((end) => (
              <View key={end} className="flex-1">
                <DateTimeTrigger
                  mode="time"
                  label={`${day}, ${t(`settings.hours.${end}`)}`}
                  value={value[end]}
                  onChange={(entered) => setTime(end, entered)}
                >
                  <View className={clsx('items-center rounded-row border py-1', WASH.warning)}>
                    <Text size="caption" color="muted">
                      {t(`settings.hours.${end}`)}
                    </Text>
                    <Text bold size="heading" color="warning" className="text-center">
                      {show(value[end])}
                    </Text>
                  </View>
                </DateTimeTrigger>
              </View>
            ))}
          </View>
          {clampedTo && (
            <Text role="status" size="caption" color="warning">
              {t('settings.hours.clamped', { time: show(clampedTo) })}
            </Text>
          )}
          {opensAfterClosing(value) && (
            <Text role="alert" size="caption" color="danger">
              {t('settings.hours.backwards')}
            </Text>
          )}
          {children}
        </View>
      )}
    </View>
  );
}
