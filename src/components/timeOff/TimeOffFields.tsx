import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TIME_OFF_KINDS, type TimeOffForm } from '@/hooks/booking/useTimeOffForm';

import { RowGroup } from '../common/Rows';
import { Segments } from '../common/Segments';
import { DateTimeField } from '../form/DateTimeField';
import { Labelled } from '../form/Labelled';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { WeekdayPicker } from './WeekdayPicker';

const FIELD_MODES = { firstDay: 'date', lastDay: 'date', from: 'time', to: 'time' } as const;

export function TimeOffFields({ form, timing }: Pick<TimeOffForm, 'form' | 'timing'>) {
  const { t } = useTranslation();
  const { control, setValue, formState } = form;
  const { kind, weekdays, hasEnd } = timing;

  const renderField = (name: keyof typeof FIELD_MODES, label: string = t(`timeOff.${name}`)) => (
    <DateTimeField
      control={control}
      name={`timing.${name}`}
      mode={FIELD_MODES[name]}
      label={label}
    />
  );
  const timeFields = (
    <View className="flex-row gap-2">
      <View className="flex-1">{renderField('from')}</View>
      <View className="flex-1">{renderField('to')}</View>
    </View>
  );

  return (
    <>
      <Segments
        label={t('timeOff.kind')}
        options={TIME_OFF_KINDS.map((value) => ({ value, label: t(`timeOff.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => setValue('timing.kind', value)}
      />
      <TextField
        control={control}
        name="label"
        label={t('timeOff.label')}
        placeholder={t(`timeOff.examples.${kind}`)}
      />
      {kind === 'hours' && (
        <>
          {renderField('firstDay', t('common.date'))}
          {timeFields}
        </>
      )}
      {kind === 'days' && (
        <>
          {renderField('firstDay')}
          {renderField('lastDay')}
        </>
      )}
      {kind === 'weekly' && (
        <>
          <Labelled
            label={t('timeOff.weekdays')}
            error={formState.errors.timing?.weekdays?.message}
          >
            <WeekdayPicker
              value={weekdays}
              onChange={(value) => setValue('timing.weekdays', value, { shouldDirty: true })}
            />
          </Labelled>
          {timeFields}
          {renderField('firstDay')}
          <RowGroup>
            <SwitchField control={control} name="timing.hasEnd" label={t('timeOff.ends')} />
          </RowGroup>
          {hasEnd && renderField('lastDay')}
        </>
      )}
    </>
  );
}
