import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CURRENCIES, type Currency } from '@/constants/currencies';
import { TEXT_LIMITS } from '@/constants/limits';
import { normalizeDigits } from '@/utils/digits';
import { minorPerMajor, parseMoney, plainAmount } from '@/utils/money';

import { useSetting } from './useSalon';

/** Schemas from what she types to what is stored, with their errors in her language. */
function fieldSchemas(t: TFunction, currency: Currency) {
  const { gelPrice, mark } = CURRENCIES[currency];
  const example = plainAmount(gelPrice * minorPerMajor(currency), currency, mark);
  const filled = z.string().trim().min(1, t('common.errors.required'));
  const amount = z
    .string()
    .transform((typed) => (typed.trim() === '' ? 0 : parseMoney(typed, currency)))
    .pipe(z.number(t('common.errors.amount', { example })));

  const text = (kind: keyof typeof TEXT_LIMITS) =>
    z
      .string()
      .trim()
      .max(TEXT_LIMITS[kind], t('common.errors.tooLong', { max: TEXT_LIMITS[kind] }));

  return {
    text,
    requiredText: (kind: keyof typeof TEXT_LIMITS) => filled.pipe(text(kind)),
    /** Zero is allowed; blank is not. */
    money: () => filled.pipe(amount),
    /** Blank is zero. */
    optionalMoney: () => amount,
    positiveMoney: () => filled.pipe(amount).pipe(z.number().positive(t('common.errors.zero'))),
    wholeNumber(min: number, max: number) {
      const error = t('common.errors.wholeNumber', { min, max });
      return z
        .string()
        .transform((typed) => normalizeDigits(typed).trim())
        .pipe(z.string().regex(/^\d+$/, error))
        .transform(Number)
        .pipe(z.number(error).min(min, error).max(max, error));
    },
  };
}

export type FieldSchemas = ReturnType<typeof fieldSchemas>;

/** The schema is built only when the form is checked, so it can close over fresh values. */
export function useZodForm<Values extends FieldValues, Output extends FieldValues>(
  buildSchema: (fields: FieldSchemas) => z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  const { t } = useTranslation();
  const currency = useSetting('currency');
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (...submission) => zodResolver(buildSchema(fieldSchemas(t, currency)))(...submission),
  });
}
