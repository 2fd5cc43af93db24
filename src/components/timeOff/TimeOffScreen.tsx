import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useSalonParts } from '@/hooks/useSalon';
import { timeOffOverview } from '@/rules/booking/timeOff';
import type { TimeOff } from '@/types/booking';
import type { Day } from '@/types/primitives';

import { AppointmentCard } from '../booking/AppointmentCard';
import { Button } from '../common/Button';
import { Disclosure } from '../common/Disclosure';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { Screen } from '../layout/Screen';
import { TimeOffRow } from './TimeOffRow';
import { TimeOffSheet } from './TimeOffSheet';

/** Older time off is still on its own days in the calendar. */
const PAST_SHOWN = 20;

const rowsOf = (entries: TimeOff[]) => (
  <RowGroup>
    {entries.map((timeOff) => (
      <TimeOffRow key={timeOff.id} timeOff={timeOff} showDays />
    ))}
  </RowGroup>
);

/** `day` is the one that she was looking at in the calendar. */
export function TimeOffScreen({ day }: { day?: Day }) {
  const { t } = useTranslation();
  const today = useToday();
  const salon = useSalonParts('timeOff', 'bookings');
  const { ahead, past, clashes } = useMemo(() => timeOffOverview(salon, today), [salon, today]);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title={t('timeOff.title')}
      icon="coffee-outline"
      footer={<Button icon="plus" label={t('timeOff.add')} onPress={() => setIsAdding(true)} />}
    >
      {ahead.length > 0 ? (
        rowsOf(ahead)
      ) : (
        <EmptyState
          icon="coffee-outline"
          title={t('timeOff.empty')}
          message={t('timeOff.emptyHint')}
        />
      )}
      {clashes.length > 0 && (
        <Section title={t('timeOff.toMove')} caption={t('timeOff.toMoveHint')}>
          {clashes.map((booking) => (
            <AppointmentCard key={booking.id} booking={booking} showDate />
          ))}
        </Section>
      )}
      {past.length > 0 && (
        <Disclosure title={t('timeOff.past')}>{rowsOf(past.slice(0, PAST_SHOWN))}</Disclosure>
      )}
      {isAdding && <TimeOffSheet day={day ?? today} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
