import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBookingRule } from '@/hooks/booking/useBookingActions';
import { useSchedule } from '@/hooks/booking/useSchedule';
import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useNow } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { useRow } from '@/hooks/useSalon';
import {
  MAX_REPEAT_COUNT,
  MAX_REPEAT_WEEKS,
  type Occurrence,
  planRepeat,
  repeatBooking,
  usualPatternOf,
} from '@/rules/booking/repeat';
import type { Booking } from '@/types/booking';

import { Badge } from '../../common/Badge';
import { Button } from '../../common/Button';
import { ListRow, RowGroup, SwitchRow } from '../../common/Rows';
import { Sheet } from '../../common/Sheet';
import { CountStepper } from './CountStepper';

const RESULT_BADGES = {
  free: { tone: 'success', icon: 'check' },
  shifted: { tone: 'warning', icon: 'swap-vertical' },
  skipped: { tone: 'danger', icon: 'close' },
} as const;

function OccurrenceRow({ requestedStart, conflict, start }: Occurrence) {
  const { t } = useTranslation();
  const text = useScheduleText();
  const result = conflict ? (start ? 'shifted' : 'skipped') : 'free';
  return (
    <ListRow
      title={text.moment(start ?? requestedStart)}
      detail={conflict && text.refusal(conflict)}
      trailing={<Badge {...RESULT_BADGES[result]} label={t(`booking.repeat.${result}`)} />}
    />
  );
}

export function RepeatSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const run = useBookingRule();
  const now = useNow();
  // Fixed as the sheet opens, or the new bookings would clash with themselves while they are saved.
  const [schedule] = useState(useSchedule());
  const [pattern, setPattern] = useState(usualPatternOf(useRow('clients', booking.clientId)));
  const plan = useMemo(
    () => planRepeat(schedule, booking, pattern, now),
    [schedule, booking, pattern, now],
  );
  const count = plan.filter(({ start }) => start).length;

  async function confirm() {
    const outcome = await run(repeatBooking, { bookingId: booking.id, ...pattern });
    if (!outcome.ok) return;
    showSuccess(t('booking.done.repeated', { count: outcome.value.length }));
    onClose();
  }

  return (
    <Sheet
      title={t('booking.repeat.title')}
      layout="tall"
      onClose={onClose}
      footer={
        <Button
          label={t('booking.repeat.confirm', { count })}
          disabled={count === 0}
          onPress={confirm}
        />
      }
    >
      <View className="gap-2">
        <CountStepper
          label={t('booking.repeat.every', { count: pattern.everyWeeks })}
          lessLabel={t('booking.repeat.sooner')}
          moreLabel={t('booking.repeat.later')}
          value={pattern.everyWeeks}
          max={MAX_REPEAT_WEEKS}
          onChange={(everyWeeks) => setPattern({ ...pattern, everyWeeks })}
        />
        <CountStepper
          label={t('booking.repeat.times', { count: pattern.count })}
          lessLabel={t('booking.repeat.fewer')}
          moreLabel={t('booking.repeat.more')}
          value={pattern.count}
          max={MAX_REPEAT_COUNT}
          onChange={(times) => setPattern({ ...pattern, count: times })}
        />
      </View>
      {plan.some(({ conflict }) => conflict) && (
        <RowGroup>
          <SwitchRow
            title={t('booking.repeat.shift')}
            value={!!pattern.shiftsClashes}
            onChange={(shiftsClashes) => setPattern({ ...pattern, shiftsClashes })}
          />
        </RowGroup>
      )}
      <RowGroup>
        {plan.map((occurrence) => (
          <OccurrenceRow key={occurrence.requestedStart} {...occurrence} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
