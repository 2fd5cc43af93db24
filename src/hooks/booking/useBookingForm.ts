import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { lastServicesOf, listPriceOf } from '@/rules/booking/services';
import { priceAfterChange } from '@/rules/ledger/bill';
import type { Booking } from '@/types/booking';
import { type ServiceLine, serviceLineSchema } from '@/types/preset';
import { parseMoney } from '@/utils/money';

import { useFormats } from '../useFormats';
import { useSetting } from '../useSalon';
import { useAppStore } from '../useStore';
import { useZodForm } from '../useZodForm';
import { useStableCallback } from './useStableCallback';

export type BookingDraft = Partial<
  Pick<Booking, 'clientId' | 'start' | 'services' | 'price' | 'note'>
>;

export function useBookingForm(draft: BookingDraft) {
  const { t } = useTranslation();
  const { editableMoney } = useFormats();
  const currency = useSetting('currency');
  const store = useAppStore();
  const getLastServices = (clientId: string) => lastServicesOf(store.getState().salon, clientId);
  // Until the user selects services, they default to the selected client's last ones.
  const [hasOwnServices, setHasOwnServices] = useState(draft.services !== undefined);
  const initialServices = draft.services ?? getLastServices(draft.clientId ?? '');

  const form = useZodForm(
    (fields) =>
      z.object({
        clientId: z.string().min(1, t('booking.form.chooseClient')),
        services: z.array(serviceLineSchema).min(1, t('booking.refusal.noServices')),
        price: fields.money(),
        start: z.string().min(1, t('booking.refusal.invalidTime')),
        note: fields.text('note'),
      }),
    {
      clientId: draft.clientId ?? '',
      services: initialServices,
      price: editableMoney(draft.price ?? listPriceOf(initialServices)),
      start: draft.start ?? '',
      note: draft.note ?? '',
    },
  );
  const { control, getValues, setValue, formState } = form;
  const [clientId, services, start] = useWatch({
    control,
    name: ['clientId', 'services', 'start'],
  });
  const editOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function setServices(lines: ServiceLine[]) {
    const current = { services, price: parseMoney(getValues('price'), currency) };
    const price = services.length > 0 ? priceAfterChange(current, lines) : listPriceOf(lines);
    setValue('services', lines, editOptions);
    setValue('price', editableMoney(price), editOptions);
  }

  return {
    form,
    values: { clientId, services, start: start || undefined },
    chooseStart: useStableCallback((newStart: string) => setValue('start', newStart, editOptions)),
    chooseClient: useStableCallback((newClientId: string) => {
      setValue('clientId', newClientId, editOptions);
      if (!hasOwnServices && newClientId !== clientId) setServices(getLastServices(newClientId));
    }),
    chooseServices: useStableCallback((lines: ServiceLine[]) => {
      setHasOwnServices(lines.length > 0);
      setServices(lines);
    }),
  };
}
