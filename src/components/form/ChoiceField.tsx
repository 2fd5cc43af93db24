import { type FieldValues, useController } from 'react-hook-form';

import { Chip, ChipWrap } from '../common/Chip';
import type { Option } from '../common/Segments';
import type { FieldProps } from './fieldProps';
import { Labelled } from './Labelled';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<string | number>[];
}

/** One of a few, as chips. */
export function ChoiceField<Values extends FieldValues, Output>(
  props: ChoiceFieldProps<Values, Output>,
) {
  const { control, name, label, hint, options } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <ChipWrap>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={value}
            {...chip}
            selected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipWrap>
    </Labelled>
  );
}
