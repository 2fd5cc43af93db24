import { type FieldValues, useController } from 'react-hook-form';

import { CURRENCIES } from '@/constants/currencies';
import { useFormats } from '@/hooks/useFormats';
import { useSetting } from '@/hooks/useSalon';

import { Text } from '../common/Text';
import type { FieldProps } from './fieldProps';
import { Input, type InputProps } from './Input';
import { Labelled } from './Labelled';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>;

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { control, name, label, hint, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...input}
      />
    </Labelled>
  );
}

/** Holds the text as she types it; `fields.money()` turns that into minor units. */
export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { currencySign } = useFormats();
  const { decimals } = CURRENCIES[useSetting('currency')];
  return (
    <TextField
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      selectTextOnFocus
      leading={<Text color="muted">{currencySign}</Text>}
      {...props}
    />
  );
}
