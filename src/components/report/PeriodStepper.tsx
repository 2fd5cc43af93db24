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

import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DateTimeTrigger } from '../form/DateTimeTrigger';

interface PeriodStepperProps {
  period: Period;
  onChange: (period: Period) => void;
  onEditRange?: () => void;
}

/** Previous and next, around the period's name, which jumps to any date. */
export function PeriodStepper({ period, onChange, onEditRange }: PeriodStepperProps) {
  const { t } = useTranslation();
  const today = useToday();
  const name = useRangeName()(period);
  const { unit } = period;
  const title = (
    <View className="min-h-11 justify-center">
      <Text bold size="heading" aria-live="polite" className="text-center">
        {name}
      </Text>
    </View>
  );
  return (
    <View className="flex-row items-center gap-1.5">
      <IconButton
        icon="chevron-left"
        tone="earnings"
        label={t('reports.previous')}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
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
          tone="earnings"
          label={t('reports.backToToday')}
          onPress={() => onChange(periodAround(today, unit))}
        />
      )}
      <IconButton
        icon="chevron-right"
        tone="earnings"
        label={t('reports.next')}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}
