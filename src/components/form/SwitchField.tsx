import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from '../common/Rows';
import type { FieldProps } from './fieldProps';

/** A row, to be placed in a `RowGroup`. */
export function SwitchField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { control, name, label, hint } = props;
  const { field } = useController({ control, name });
  return <SwitchRow title={label} detail={hint} value={field.value} onChange={field.onChange} />;
}
