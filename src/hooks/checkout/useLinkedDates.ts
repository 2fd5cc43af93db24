import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { PaymentMethod } from '@/types/ledger';
import type { Day } from '@/types/primitives';

import type { SaleValues } from './saleValues';

type DateFieldName = 'receivedOn' | `split.${PaymentMethod}.date`;

/** Keeps each of `fieldNames` equal to `date`, unless the user has given it a different value. */
export function useLinkedDates(
  { getValues, setValue }: Pick<UseFormReturn<SaleValues>, 'getValues' | 'setValue'>,
  fieldNames: readonly DateFieldName[],
  date: Day,
) {
  const previousDate = useRef(date);
  useEffect(() => {
    if (date === previousDate.current) return;
    for (const name of fieldNames)
      if (getValues(name) === previousDate.current) setValue(name, date);
    previousDate.current = date;
  }, [date, fieldNames, getValues, setValue]);
}
