import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useToday } from '@/hooks/useClock';
import type { Day, DayRange } from '@/types/primitives';

import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { DateTimeTrigger } from '../form/DateTimeTrigger';
import type { CalendarView } from './ViewToggle';

interface StepButtonsProps {
  view: CalendarView;
  onStep: (direction: number) => void;
}

const StepButtons = memo(function StepButtons({ view, onStep }: StepButtonsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <IconButton
        icon="chevron-left"
        label={t(`calendar.previous.${view}`)}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t(`calendar.next.${view}`)}
        onPress={() => onStep(1)}
      />
    </View>
  );
});

interface CalendarBarProps extends StepButtonsProps {
  day: Day;
  /** The visible days. */
  range: DayRange;
  onJump: (day: Day) => void;
}

export function CalendarBar({ view, day, range, onStep, onJump }: CalendarBarProps) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const today = useToday();
  const title = view === 'day' ? text.day(day) : text.formatDayRange(range);
  return (
    <View className="flex-row items-center gap-1 border-b border-line py-0.5 pl-4 pr-2">
      <View className="flex-1">
        <DateTimeTrigger
          mode="date"
          label={t('calendar.jump')}
          value={day}
          valueText={title}
          onChange={onJump}
        >
          <View className="min-h-11 flex-row items-center">
            <Text bold className="shrink" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Icon name="menu-down" size={22} color="gold" />
          </View>
        </DateTimeTrigger>
      </View>
      {(today < range.from || today > range.to) && (
        <Button compact variant="quiet" label={t('common.today')} onPress={() => onJump(today)} />
      )}
      <StepButtons view={view} onStep={onStep} />
    </View>
  );
}
