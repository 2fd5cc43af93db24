import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import {
  CALENDAR_UNITS,
  dayStandingFor,
  type Period,
  periodAround,
  periodOf,
} from '@/rules/report/periods';

import { Chip, ChipRow } from '../common/Chip';
import { PeriodStepper } from './PeriodStepper';
import { RangeSheet } from './RangeSheet';

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const chooseRange = () => setIsChoosingRange(true);
  return (
    <View className="-mt-1.5 gap-1.5">
      <ChipRow>
        {CALENDAR_UNITS.map((unit) => (
          <Chip
            key={unit}
            tone="earnings"
            label={t(`reports.units.${unit}`)}
            selected={period.unit === unit}
            onPress={() => onChange(periodAround(dayStandingFor(period, today), unit))}
          />
        ))}
        <Chip
          tone="earnings"
          label={t('reports.units.range')}
          selected={period.unit === 'range'}
          onPress={chooseRange}
        />
      </ChipRow>
      <PeriodStepper
        tone="earnings"
        period={period}
        onChange={onChange}
        onEditRange={chooseRange}
      />
      {isChoosingRange && (
        <RangeSheet
          range={period}
          onPick={(range) => onChange(periodOf(range))}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </View>
  );
}
