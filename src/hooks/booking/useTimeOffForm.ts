import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type TimeOffDetails, timeOffFault } from '@/rules/booking/timeOff';
import type { TimeOff } from '@/types/booking';
import type { Day } from '@/types/primitives';
import { clockTimeOf, minuteOf } from '@/utils/minutes';

import { useZodForm } from '../useZodForm';

export const TIME_OFF_KINDS = ['hours', 'days', 'weekly'] as const;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const LUNCH = { from: '12:00', to: '13:00' };
const WHOLE_DAY = { from: '00:00', to: '23:59' };
const FIELD_AT_FAULT = { lastDayBeforeFirst: 'lastDay', endsBeforeStart: 'to', noDays: 'weekdays' };

const timingSchema = z.object({
  kind: z.enum(TIME_OFF_KINDS),
  firstDay: z.string(),
  lastDay: z.string(),
  hasEnd: z.boolean(),
  weekdays: z.array(z.number()),
  from: z.string(),
  to: z.string(),
});
type Timing = z.infer<typeof timingSchema>;

function timingOf(timeOff: TimeOffDetails): Timing {
  const { firstDay, lastDay, weekdays, hours } = timeOff;
  const isWeekly = weekdays !== undefined || !lastDay || (hours && lastDay !== firstDay);
  return {
    kind: isWeekly ? 'weekly' : hours ? 'hours' : 'days',
    firstDay,
    lastDay: lastDay ?? firstDay,
    hasEnd: !!isWeekly && lastDay !== undefined,
    weekdays: weekdays ?? WEEKDAYS,
    ...(hours ?? (isWeekly ? WHOLE_DAY : LUNCH)),
  };
}

/** The form keeps every field while she tries the kinds; only the chosen kind's are stored. */
function detailsOf(label: string, timing: Timing): TimeOffDetails {
  const { kind, firstDay, lastDay, hasEnd, weekdays, from, to } = timing;
  if (kind === 'days') return { label, firstDay, lastDay };
  if (kind === 'hours') return { label, firstDay, lastDay: firstDay, hours: { from, to } };
  return { label, firstDay, ...(hasEnd && { lastDay }), weekdays, hours: { from, to } };
}

export function useTimeOffForm(day: Day, timeOff?: TimeOff) {
  const { t } = useTranslation();
  const initial = timeOff ?? { label: '', firstDay: day, lastDay: day, hours: LUNCH };
  const form = useZodForm(
    (fields) =>
      z.object({ label: fields.text('tag'), timing: timingSchema }).transform((values, context) => {
        const details = detailsOf(values.label, values.timing);
        const fault = timeOffFault(details);
        if (fault) {
          const path = ['timing', FIELD_AT_FAULT[fault]];
          context.addIssue({ code: 'custom', path, message: t(`timeOff.faults.${fault}`) });
        }
        return details;
      }),
    { label: initial.label, timing: timingOf(initial) },
  );
  const { control, setValue, getValues, trigger, formState } = form;
  const timing = useWatch({ control, name: 'timing' });

  useEffect(() => {
    if (getValues('timing.lastDay') < timing.firstDay) setValue('timing.lastDay', timing.firstDay);
  }, [timing.firstDay, getValues, setValue]);

  // Moving the start past the end moves the end too, to one hour after the start.
  useEffect(() => {
    if (getValues('timing.to') > timing.from) return;
    const endMinute = Math.min(minuteOf(timing.from) + 60, minuteOf(WHOLE_DAY.to));
    setValue('timing.to', clockTimeOf(endMinute));
  }, [timing.from, getValues, setValue]);

  // An error shown on one field can be put right in another.
  useEffect(() => {
    if (formState.isSubmitted) void trigger('timing');
  }, [timing, formState.isSubmitted, trigger]);

  return { form, timing, details: detailsOf('', timing) };
}

export type TimeOffForm = ReturnType<typeof useTimeOffForm>;
