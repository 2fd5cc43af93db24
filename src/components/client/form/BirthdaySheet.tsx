import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { A_LEAP_YEAR } from '@/types/client';
import type { Day } from '@/types/primitives';
import { addMonths, daysIn, monthOf, rangeAround } from '@/utils/days';

import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { Tile } from '../../common/Tile';
import { Labelled } from '../../form/Labelled';

const MONTHS = Array.from({ length: 12 }, (_, at) => addMonths(`${A_LEAP_YEAR}-01-01`, at));

interface DayGridProps {
  label: string;
  days: readonly Day[];
  columnWidth: `${number}%`;
  textOf: (day: Day) => string;
  value: Day;
  onChange: (day: Day) => void;
}

function DayGrid({ label, days, columnWidth, textOf, value, onChange }: DayGridProps) {
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} className="-m-px flex-row flex-wrap">
        {days.map((day) => (
          <View key={day} className="p-px" style={{ width: columnWidth }}>
            <Tile
              selected={day === value}
              className="items-center justify-center"
              onPress={() => onChange(day)}
            >
              <Text size="label" bold={day === value} maxFontSizeMultiplier={1.4}>
                {textOf(day)}
              </Text>
            </Tile>
          </View>
        ))}
      </View>
    </Labelled>
  );
}

interface BirthdaySheetProps {
  /** `03-14`, or blank. */
  value: string;
  onPick: (monthDay: string) => void;
  onClose: () => void;
}

/** The system's date picker insists on a year, which she would rather not ask for. */
export function BirthdaySheet({ value, onPick, onClose }: BirthdaySheetProps) {
  const { t } = useTranslation();
  const { shortMonth } = useFormats();
  const today = useToday();
  const [month, setMonth] = useState(`${monthOf(`${A_LEAP_YEAR}-${value || today.slice(5)}`)}-01`);
  return (
    <Sheet title={t('clients.birthday.label')} onClose={onClose}>
      <DayGrid
        label={t('clients.birthday.month')}
        days={MONTHS}
        columnWidth="25%"
        textOf={shortMonth}
        value={month}
        onChange={setMonth}
      />
      <DayGrid
        label={t('clients.birthday.day')}
        days={daysIn(rangeAround(month, 'month'))}
        columnWidth="14.28%"
        textOf={(day) => String(Number(day.slice(8)))}
        value={`${A_LEAP_YEAR}-${value}`}
        onChange={(day) => onPick(day.slice(5))}
      />
    </Sheet>
  );
}
