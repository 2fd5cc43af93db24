import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useZodForm } from '@/hooks/useZodForm';
import { MAX_RANGE_YEARS, rangeFault } from '@/rules/report/periods';
import { type DayRange, daySchema } from '@/types/primitives';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { DateTimeField } from '../form/DateTimeField';

interface RangeSheetProps {
  range: DayRange;
  onPick: (range: DayRange) => void;
  onClose: () => void;
}

export function RangeSheet({ range, onPick, onClose }: RangeSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(
    () =>
      z.object({ from: daySchema, to: daySchema }).superRefine((chosen, context) => {
        const fault = rangeFault(chosen);
        if (!fault) return;
        const message = t(`reports.range.${fault}`, { years: MAX_RANGE_YEARS });
        context.addIssue({ code: 'custom', path: ['to'], message });
      }),
    { from: range.from, to: range.to },
  );
  const show = handleSubmit((chosen) => {
    onPick(chosen);
    onClose();
  });
  return (
    <Sheet
      title={t('reports.range.title')}
      onClose={onClose}
      footer={<Button label={t('reports.range.show')} onPress={show} />}
    >
      <DateTimeField mode="date" control={control} name="from" label={t('reports.range.from')} />
      <DateTimeField mode="date" control={control} name="to" label={t('reports.range.to')} />
    </Sheet>
  );
}
