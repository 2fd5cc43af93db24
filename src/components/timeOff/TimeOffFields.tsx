import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TIME_OFF_KINDS, type TimeOffForm, WEEKDAYS } from '@/hooks/booking/useTimeOffForm';
import { useFormats } from '@/hooks/useFormats';
import { toggled } from '@/utils/toggled';

import { Chip, ChipWrap } from '../common/Chip';
import { RowGroup } from '../common/Rows';
import { Segments } from '../common/Segments';
import { DateTimeField } from '../form/DateTimeField';
import { Labelled } from '../form/Labelled';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';

export function TimeOffFields({ form, timing }: Pick<TimeOffForm, 'form' | 'timing'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { control, setValue, formState } = form;
  const { kind, weekdays, hasEnd } = timing;

  const half = (
    name: 'firstDay' | 'lastDay' | 'from' | 'to',
    label: string = t(`timeOff.${name}`),
  ) => (
    <View className="flex-1">
      <DateTimeField
        control={control}
        name={`timing.${name}`}
        mode={name === 'from' || name === 'to' ? 'time' : 'date'}
        label={label}
      />
    </View>
  );
  const toggle = (weekday: number) =>
    setValue('timing.weekdays', toggled(weekdays, weekday).sort(), { shouldDirty: true });

  return (
    <>
      <Segments
        label={t('timeOff.kind')}
        options={TIME_OFF_KINDS.map((value) => ({ value, label: t(`timeOff.kinds.${value}`) }))}
        value={kind}
        onChange={(chosen) => setValue('timing.kind', chosen)}
      />
      <TextField
        control={control}
        name="label"
        label={t('timeOff.label')}
        placeholder={t(`timeOff.examples.${kind}`)}
      />
      {kind === 'weekly' && (
        <Labelled label={t('timeOff.weekdays')} error={formState.errors.timing?.weekdays?.message}>
          <ChipWrap>
            {WEEKDAYS.map((weekday) => (
              <Chip
                key={weekday}
                role="checkbox"
                label={formats.shortWeekday(weekday)}
                selected={weekdays.includes(weekday)}
                onPress={() => toggle(weekday)}
              />
            ))}
          </ChipWrap>
        </Labelled>
      )}
      {kind !== 'days' && (
        <View className="flex-row gap-2">
          {half('from')}
          {half('to')}
        </View>
      )}
      <View className="flex-row gap-2">
        {half('firstDay', kind === 'hours' ? t('common.date') : undefined)}
        {(kind === 'days' || (kind === 'weekly' && hasEnd)) && half('lastDay')}
      </View>
      {kind === 'weekly' && (
        <RowGroup>
          <SwitchField control={control} name="timing.hasEnd" label={t('timeOff.ends')} />
        </RowGroup>
      )}
    </>
  );
}
