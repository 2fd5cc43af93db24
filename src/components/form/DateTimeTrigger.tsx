import { useTranslation } from 'react-i18next';

import { useAppearance } from '@/hooks/useAppearance';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import type { DateTimeEntryProps } from '@/services/dateTimeEntry';
import { minuteOf } from '@/utils/minutes';

type DateTimeTriggerProps = Pick<
  DateTimeEntryProps,
  'mode' | 'value' | 'onChange' | 'label' | 'children'
> & { valueText?: string };

/** Makes its children, which must not be pressable themselves, open a date or time picker. */
export function DateTimeTrigger(props: DateTimeTriggerProps) {
  const { t } = useTranslation();
  const { DateTimeEntry } = useServices();
  const { colors, scheme } = useAppearance();
  const { locale, date, time } = useFormats();
  const { mode, value, valueText } = props;
  return (
    <DateTimeEntry
      {...props}
      valueText={valueText ?? (mode === 'date' ? date(value) : time(minuteOf(value)))}
      doneLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      locale={locale}
      appearance={{ scheme, surface: colors.card, accent: colors.gold, scrim: colors.scrim }}
    />
  );
}
