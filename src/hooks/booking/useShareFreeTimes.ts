import { useTranslation } from 'react-i18next';

import { openingsIn } from '@/rules/booking/availability';
import type { DayRange } from '@/types/primitives';

import { useMessageWording } from '../message/useMessageWording';
import { useFeedback } from '../useFeedback';
import { useServices } from '../useServices';
import { useAppStore } from '../useStore';

/** Each date, then one time to a line, in the language of her messages. */
export function useShareFreeTimes() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showError } = useFeedback();
  const store = useAppStore();
  const formats = useMessageWording()?.formats;

  return async (range: DayRange, durationMin: number) => {
    if (!formats) return;
    const { salon, now } = store.getState();
    const days = openingsIn(salon, range, { now, durationMin }).map(({ day, starts }) =>
      [formats.longDate(day), ...starts.map(formats.time)].join('\n'),
    );
    if (days.length > 0) await sharing.shareText(days.join('\n\n'));
    else showError(t(`calendar.nothingToShare.${range.from === range.to ? 'day' : 'week'}`));
  };
}
