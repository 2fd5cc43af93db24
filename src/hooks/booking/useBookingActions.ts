import { useTranslation } from 'react-i18next';

import { moveBooking, undoMove } from '@/rules/booking/book';
import type { BookingRefusal } from '@/rules/booking/refusal';
import { cancelBooking, markNoShow, reinstateBooking, undoRelease } from '@/rules/booking/status';
import type { Rule } from '@/rules/salon/rule';
import type { LocalTime } from '@/types/primitives';

import { useFeedback } from '../useFeedback';
import { usePerform } from '../usePerform';
import { useScheduleText } from './useScheduleText';

/** Runs one of the booking rules, and tells her why if it refuses. */
export function useBookingRule() {
  const perform = usePerform();
  const { showError } = useFeedback();
  const text = useScheduleText();
  return async <Input, Value>(rule: Rule<Input, Value, BookingRefusal>, input: NoInfer<Input>) => {
    const outcome = await perform(rule, input);
    if (!outcome.ok) showError(text.refusal(outcome.refusal));
    return outcome;
  };
}

export function useBookingActions(bookingId: string) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const text = useScheduleText();
  const run = useBookingRule();
  const offerUndo = (message: string, onPress: () => unknown) =>
    showSuccess(message, { label: t('common.undo'), onPress });

  return {
    async markNoShow() {
      if (!(await run(markNoShow, { bookingId })).ok) return;
      offerUndo(t('booking.done.noShow'), () => run(undoRelease, { bookingIds: [bookingId] }));
    },
    async cancel({ andLater }: { andLater: boolean }) {
      const outcome = await run(cancelBooking, { bookingId, andLater });
      if (!outcome.ok) return;
      const bookingIds = outcome.value;
      const message = t('booking.done.cancelled', { count: bookingIds.length });
      offerUndo(message, () => run(undoRelease, { bookingIds }));
    },
    async move(start: LocalTime): Promise<boolean> {
      const outcome = await run(moveBooking, { bookingId, start });
      const message = t('booking.done.moved', { when: text.moment(start) });
      if (outcome.ok) offerUndo(message, () => run(undoMove, outcome.value));
      return outcome.ok;
    },
    async reinstate(start?: LocalTime): Promise<boolean> {
      const { ok } = await run(reinstateBooking, { bookingId, start });
      if (ok) showSuccess(t('booking.done.reinstated'));
      return ok;
    },
  };
}
