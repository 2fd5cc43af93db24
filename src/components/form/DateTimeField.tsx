import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import { minuteOf } from '@/utils/minutes';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { DateTimeTrigger } from './DateTimeTrigger';
import type { FieldProps } from './fieldProps';
import { inputBox } from './Input';
import { Labelled } from './Labelled';

/** Always holds a value: `2027-03-28` or `09:00`. An optional date goes behind a switch. */
export function DateTimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { mode: 'date' | 'time' },
) {
  const { control, name, label, hint, mode } = props;
  const { field, fieldState } = useController({ control, name });
  const { date, time } = useFormats();
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <DateTimeTrigger mode={mode} label={label} value={field.value} onChange={field.onChange}>
        <View className={inputBox(fieldState.invalid ? 'border-danger-fill' : undefined)}>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'clock-outline'} color="gold" />
          <Text className="flex-1">
            {mode === 'date' ? date(field.value) : time(minuteOf(field.value))}
          </Text>
        </View>
      </DateTimeTrigger>
    </Labelled>
  );
}
