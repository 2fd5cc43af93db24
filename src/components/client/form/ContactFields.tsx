import { type FieldValues, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSalon } from '@/hooks/useSalon';
import { clientsWithPhone } from '@/rules/client/samePhone';

import { Banner } from '../../common/Banner';
import type { FieldProps } from '../../form/fieldProps';
import { TextField } from '../../form/TextField';

const MOST_NAMES_SHOWN = 3;

// Autofill would offer the technician's own name and number.
const AS_TYPED = { autoComplete: 'off', autoCorrect: false } as const;

export function NameField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  return <TextField autoCapitalize="words" {...AS_TYPED} {...props} />;
}

/** A number in use is only a warning, as a mother and daughter may share one. */
export function PhoneField<Values extends FieldValues, Output>({
  ownerId,
  ...field
}: FieldProps<Values, Output> & { ownerId?: string }) {
  const { t } = useTranslation();
  const typed: string = useWatch({ control: field.control, name: field.name });
  // Once a new client is saved the number is in use, by her.
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control: field.control });
  const names = useSalon(({ clients }) =>
    clientsWithPhone(clients, typed)
      .filter(({ id }) => id !== ownerId)
      .slice(0, MOST_NAMES_SHOWN)
      .map(({ name }) => name)
      .join(', '),
  );
  return (
    <View className="gap-2">
      <TextField inputMode="tel" {...AS_TYPED} {...field} />
      {names !== '' && !isSubmitting && !isSubmitSuccessful && (
        <Banner
          isAlert
          tone="warning"
          icon="account-multiple-outline"
          message={t('clients.form.phoneInUse', { names })}
        />
      )}
    </View>
  );
}
