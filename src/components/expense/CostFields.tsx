import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EXPENSE_CATEGORIES } from '@/constants/money';
import type { FieldSchemas } from '@/hooks/useZodForm';
import type { Cost } from '@/types/expense';

import { MoneyField, TextField } from '../form/TextField';
import { CategoryField } from './CategoryField';

export const costFormSchema = (fields: FieldSchemas) =>
  z.object({
    amount: fields.positiveMoney(),
    category: z.enum(EXPENSE_CATEGORIES),
    note: fields.text('line'),
  });

interface CostFieldsProps<Values extends Record<keyof Cost, string>, Output> {
  control: Control<Values, unknown, Output>;
  autoFocus?: boolean;
}

export function CostFields<Values extends Record<keyof Cost, string>, Output>({
  control,
  autoFocus,
}: CostFieldsProps<Values, Output>) {
  const { t } = useTranslation();
  const field = (name: keyof Cost) => ({ control, name: name as FieldPath<Values> });
  return (
    <>
      <MoneyField {...field('amount')} label={t('common.amount')} autoFocus={autoFocus} />
      <CategoryField {...field('category')} label={t('expenses.category')} />
      <TextField
        {...field('note')}
        label={t('common.note')}
        placeholder={t('expenses.noteExample')}
      />
    </>
  );
}
