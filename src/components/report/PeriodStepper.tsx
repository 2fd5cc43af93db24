import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRangeName } from '@/hooks/report/useRangeName';
import { useToday } from '@/hooks/useClock';
import {
  dayStandingFor,
  includesDay,
  type Period,
  periodAround,
  shiftPeriod,
} from '@/rules/report/periods';
import type { Tone } from '@/theme/palette';

import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DateTimeTrigger } from '../form/DateTimeTrigger';

interface PeriodStepperProps {
  period: Period;
  tone: Tone;
  onChange: (period: Period) => void;
  onEditRange?: () => void;
}

/** The period's name, which opens a date picker, and the today, previous and next buttons. */
export function PeriodStepper({ period, tone, onChange, onEditRange }: PeriodStepperProps) {
  const { t } = useTranslation();
  const today = useToday();
  const name = useRangeName()(period);
  const { unit } = period;
  const title = (
    <View className="min-h-11 flex-row items-center">
      <Text bold size="heading" aria-live="polite" className="shrink">
        {name.charAt(0).toUpperCase() + name.slice(1)}
      </Text>
      <Icon name="menu-down" />
    </View>
  );
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-1">
        {unit === 'range' ? (
          <Touchable onPress={onEditRange}>{title}</Touchable>
        ) : (
          <DateTimeTrigger
            mode="date"
            label={t('reports.goToDate')}
            value={dayStandingFor(period, today)}
            valueText={name}
            onChange={(day) => onChange(periodAround(day, unit))}
          >
            {title}
          </DateTimeTrigger>
        )}
      </View>
      {unit !== 'range' && !includesDay(period, today) && (
        <IconButton
          icon="calendar-today"
          label={t('reports.backToToday')}
          onPress={() => onChange(periodAround(today, unit))}
        />
      )}
      <IconButton
        icon="chevron-left"
        tone={tone}
        label={t('reports.previous')}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <IconButton
        icon="chevron-right"
        tone={tone}
        label={t('reports.next')}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}
