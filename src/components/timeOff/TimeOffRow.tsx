import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import type { TimeOff } from '@/types/booking';

import { ListRow } from '../common/Rows';
import { TimeOffSheet } from './TimeOffSheet';

function useDaysText({ firstDay, lastDay, weekdays }: TimeOff): string {
  const { t } = useTranslation();
  const { date, dayRange, shortWeekday } = useFormats();
  const text = useScheduleText();
  const today = useToday();
  if (lastDay === firstDay) return text.day(firstDay);
  if (lastDay && !weekdays) return dayRange({ from: firstDay, to: lastDay });
  const parts = [
    weekdays && weekdays.length < 7 ? weekdays.map(shortWeekday).join(', ') : t('timeOff.everyDay'),
    firstDay > today && t('timeOff.starting', { date: date(firstDay) }),
    lastDay && t('timeOff.until', { date: date(lastDay) }),
  ];
  return parts.filter(Boolean).join(' · ');
}

interface TimeOffRowProps {
  timeOff: TimeOff;
  showDays?: boolean;
}

/** Opens the time off for editing. */
export const TimeOffRow = memo(function TimeOffRow({ timeOff, showDays }: TimeOffRowProps) {
  const { name, time } = useScheduleText().timeOff(timeOff);
  const days = useDaysText(timeOff);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={timeOff.hours ? 'coffee-outline' : 'beach'}
        tone="neutral"
        title={name}
        detail={showDays ? `${days}\n${time}` : time}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TimeOffSheet
          timeOff={timeOff}
          day={timeOff.firstDay}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
});
