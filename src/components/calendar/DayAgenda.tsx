import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSchedule } from '@/hooks/booking/useSchedule';
import { useFormats } from '@/hooks/useFormats';
import { agendaOn } from '@/rules/booking/agenda';
import { freeSlotsOn } from '@/rules/booking/availability';
import { bookingsOn, holdsTime } from '@/rules/booking/diary';
import { openSpanOn } from '@/rules/hours';
import type { Day, LocalTime } from '@/types/primitives';

import { AppointmentCard } from '../booking/AppointmentCard';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/Rows';
import { Text } from '../common/Text';
import { TimeOffRow } from '../timeOff/TimeOffRow';
import { FreeStretch } from './FreeStretch';

interface DayAgendaProps {
  day: Day;
  durationMin: number;
  onBook: (start: LocalTime) => void;
}

export function DayAgenda(props: DayAgendaProps) {
  const { day, durationMin } = props;
  const { t } = useTranslation();
  const duration = useFormats().duration(durationMin);
  const schedule = useSchedule();
  const entries = useMemo(() => agendaOn(schedule, day), [schedule, day]);
  const slots = freeSlotsOn(schedule, day, durationMin);
  const count = bookingsOn(schedule, day).filter(holdsTime).length;
  const isOpen = !!openSpanOn(schedule.settings.hours, day);
  const free =
    slots.length > 0
      ? t('calendar.slots', { count: slots.length, duration })
      : t('calendar.full', { duration });

  return (
    <View className="gap-2.5 px-4">
      {isOpen && (
        <Text size="caption" color="muted">
          {count > 0 ? `${t('calendar.bookings', { count })} · ${free}` : free}
        </Text>
      )}
      {entries.map((entry) => {
        const { key, span } = entry;
        if (entry.kind === 'booking') return <AppointmentCard key={key} booking={entry.booking} />;
        if (entry.kind === 'free') {
          return <FreeStretch key={key} span={span} slots={slots} {...props} />;
        }
        return (
          <RowGroup key={key}>
            <TimeOffRow timeOff={entry.timeOff} />
          </RowGroup>
        );
      })}
      {!isOpen && (
        <EmptyState icon="store-clock-outline" title={t('calendar.closedDay')}>
          <Button
            compact
            variant="tinted"
            label={t('calendar.editHours')}
            onPress={() => router.push('/hours')}
          />
        </EmptyState>
      )}
    </View>
  );
}
