import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EARLIEST_OPENING, LATEST_CLOSING } from '@/constants/limits';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { type HoursRefusal, opensAfterClosing } from '@/rules/hours';
import type { DayHours } from '@/types/settings';

import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { DayHoursCard } from './DayHoursCard';

export function useShowHoursRefusal() {
  const { t } = useTranslation();
  const { weekday } = useFormats();
  const { showError } = useFeedback();
  return (refusal: HoursRefusal) =>
    showError(`${weekday(refusal.weekday)}: ${t('settings.hours.backwards')}`);
}

interface HoursEditorProps {
  value: DayHours[];
  onChange: (hours: DayHours[]) => void;
}

export function HoursEditor({ value, onChange }: HoursEditorProps) {
  const { t } = useTranslation();
  const { timeRange } = useFormats();
  const [lastEdited, setLastEdited] = useState<number>();
  const isWorthCopying = (own: DayHours) =>
    !opensAfterClosing(own) && value.some(({ from, to }) => from !== own.from || to !== own.to);

  return (
    <View className="gap-2">
      <Text size="label" color="muted">
        {t('settings.hours.limit', { range: timeRange(EARLIEST_OPENING, LATEST_CLOSING) })}
      </Text>
      {value.map((own, weekday) => (
        <DayHoursCard
          key={weekday}
          weekday={weekday}
          value={own}
          onChange={(edited) => {
            setLastEdited(weekday);
            onChange(value.map((other, at) => (at === weekday ? edited : other)));
          }}
        >
          {weekday === lastEdited && isWorthCopying(own) && (
            <Button
              compact
              variant="quiet"
              icon="content-copy"
              label={t('settings.hours.copy')}
              onPress={() => onChange(value.map(({ open }) => ({ ...own, open })))}
            />
          )}
        </DayHoursCard>
      ))}
    </View>
  );
}
