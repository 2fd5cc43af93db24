import { useTranslation } from 'react-i18next';

import { spanOf } from '@/rules/booking/diary';
import type { BookingRefusal } from '@/rules/booking/refusal';
import { timeOffSpan } from '@/rules/booking/timeOff';
import { findRow } from '@/rules/salon/queries';
import type { Span } from '@/rules/slots';
import type { TimeOff } from '@/types/booking';
import type { Day, DayRange, LocalTime } from '@/types/primitives';
import { dayOf } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import { useToday } from '../useClock';
import { useFormats } from '../useFormats';
import { useAppStore } from '../useStore';

const preventLineBreaks = (text: string) => text.replace(/\s/g, '\u00A0');

/** Localised text for dates, time ranges and booking refusals. */
export function useScheduleText() {
  const { t } = useTranslation();
  const formats = useFormats();
  const store = useAppStore();
  const thisYear = useToday().slice(0, 4);

  const day = (when: Day) => formats[when.startsWith(thisYear) ? 'weekdayDate' : 'date'](when);
  const formatDayRange = ({ from, to }: DayRange) =>
    from.startsWith(thisYear) && to.startsWith(thisYear)
      ? [from, to].map((each) => preventLineBreaks(formats.shortDate(each))).join(' – ')
      : formats.dayRange({ from, to });
  const span = ({ start, end }: Span) => formats.timeRange(start, end);
  // Within a sentence, a range wraps as a whole instead of between `5:00` and `PM`.
  const formatInlineSpan = (range: Span) => preventLineBreaks(span(range));
  const timeOff = (off: TimeOff) => ({
    name: off.label || t('timeOff.unnamed'),
    time: off.hours ? span(timeOffSpan(off)) : t('timeOff.allDay'),
  });

  function refusal(refused: BookingRefusal): string {
    switch (refused.code) {
      case 'outsideHours':
        return t('booking.refusal.outsideHours', { time: formatInlineSpan(refused.open) });
      case 'timeOff':
        return t('booking.refusal.timeOff', timeOff(refused.timeOff));
      case 'overlap': {
        const client = findRow(store.getState().salon, 'clients', refused.booking.clientId);
        const name = client?.name ?? t('common.deletedClient');
        return t('booking.refusal.overlap', {
          name,
          time: formatInlineSpan(spanOf(refused.booking)),
        });
      }
      default:
        return t(`booking.refusal.${refused.code}`);
    }
  }

  const moment = (when: LocalTime) => `${day(dayOf(when))} · ${formats.time(minuteOf(when))}`;
  return { day, formatDayRange, span, moment, timeOff, refusal };
}
