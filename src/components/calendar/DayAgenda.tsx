import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useSchedule } from '@/hooks/booking/useSchedule';
import { useStableCallback } from '@/hooks/booking/useStableCallback';
import { useNow } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { type AgendaEntry, canStillFill, getAgenda } from '@/rules/booking/agenda';
import { hasElapsed } from '@/rules/booking/availability';
import { bookingsOn, holdsTime } from '@/rules/booking/diary';
import { openSpanOn } from '@/rules/hours';
import type { Day, LocalTime } from '@/types/primitives';
import { dayOf } from '@/utils/days';
import { localTimeOf } from '@/utils/minutes';

import { AppointmentCard } from '../booking/AppointmentCard';
import { SLOT_GRID, SLOT_GRID_ROW, SlotChip } from '../booking/time/SlotChip';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/Rows';
import { Text } from '../common/Text';
import { TimeOffRow } from '../timeOff/TimeOffRow';
import { FreeTimeHeading } from './FreeTimeHeading';

interface DayAgendaProps {
  day: Day;
  durationMin: number;
  onBook: (start: LocalTime) => void;
}

export function DayAgenda({ day, durationMin, onBook }: DayAgendaProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const duration = useFormats().duration(durationMin);
  // Deferred, so a calendar behind the booking form does not delay its save.
  const schedule = useDeferredValue(useSchedule());
  const now = useNow();
  const bookMinute = useStableCallback((minute: number) => onBook(localTimeOf(day, minute)));
  const entries = getAgenda(schedule, day, durationMin);
  const isOpen = !!openSpanOn(schedule.settings.hours, day);

  function formatSummary(): string {
    const bookingCount = bookingsOn(schedule, day).filter(holdsTime).length;
    const bookingsText = t('calendar.bookings', { count: bookingCount });
    if (day < dayOf(now)) return bookingsText;
    const slotCount = entries.filter(
      ({ kind, span }) => kind === 'slot' && !hasElapsed(day, span.start, now),
    ).length;
    const slotsText =
      slotCount > 0
        ? t('calendar.slots', { count: slotCount, duration })
        : t('calendar.full', { duration });
    return bookingCount > 0 ? `${bookingsText} · ${slotsText}` : slotsText;
  }

  function renderEntry(entry: AgendaEntry) {
    const { key, span } = entry;
    if (entry.kind === 'slot') {
      return (
        <SlotChip
          key={key}
          role="button"
          startMinute={span.start}
          durationMin={durationMin}
          state={hasElapsed(day, span.start, now) ? 'elapsed' : 'free'}
          fontScale={fontScale}
          onPress={bookMinute}
        />
      );
    }
    return (
      <View key={key} className={SLOT_GRID_ROW}>
        {entry.kind === 'booking' && <AppointmentCard booking={entry.booking} />}
        {entry.kind === 'timeOff' && (
          <RowGroup>
            <TimeOffRow timeOff={entry.timeOff} />
          </RowGroup>
        )}
        {entry.kind === 'free' && (
          <FreeTimeHeading
            {...span}
            day={day}
            hasSlots={entry.hasSlots}
            canFill={canStillFill(day, span, now)}
            onBook={bookMinute}
          />
        )}
      </View>
    );
  }

  return (
    <View className="gap-2.5 px-4">
      {isOpen && (
        <Text size="caption" color="muted">
          {formatSummary()}
        </Text>
      )}
      <View className={SLOT_GRID}>{entries.map(renderEntry)}</View>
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
