import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import type { Day } from '@/types/primitives';
import { rangeAround } from '@/utils/days';

import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Segments } from '../common/Segments';
import { Text } from '../common/Text';
import { DateTimeTrigger } from '../form/DateTimeTrigger';

const VIEWS = ['day', 'week'] as const;
export type CalendarView = (typeof VIEWS)[number];

interface CalendarBarProps {
  view: CalendarView;
  day: Day;
  onView: (view: CalendarView) => void;
  onStep: (direction: number) => void;
  onJump: (day: Day) => void;
}

export function CalendarBar({ view, day, onView, onStep, onJump }: CalendarBarProps) {
  const { t } = useTranslation();
  const { longDate, date, dayRange, year } = useFormats();
  const dayTitle = year(useToday()) === year(day) ? longDate(day) : date(day);
  const title = view === 'day' ? dayTitle : dayRange(rangeAround(day, 'week'));
  return (
    <View className="border-b border-line px-4 pb-0.5 pt-3">
      <Segments
        label={t('calendar.view')}
        options={VIEWS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
        value={view}
        onChange={onView}
      />
      <View className="-mx-2 flex-row items-center pt-0.5">
        <IconButton
          icon="chevron-left"
          label={t(`calendar.previous.${view}`)}
          onPress={() => onStep(-1)}
        />
        <View className="flex-1">
          <DateTimeTrigger
            mode="date"
            label={t('calendar.jump')}
            value={day}
            valueText={title}
            onChange={onJump}
          >
            <View className="min-h-11 flex-row items-center justify-center">
              <Text bold className="shrink text-center" maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              <Icon name="menu-down" size={22} color="gold" />
            </View>
          </DateTimeTrigger>
        </View>
        <IconButton
          icon="chevron-right"
          label={t(`calendar.next.${view}`)}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}
