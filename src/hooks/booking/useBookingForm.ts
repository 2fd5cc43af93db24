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
  const firstServices = draft.services ?? getLastServices(draft.clientId ?? '');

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
      services: firstServices,
      price: editableMoney(draft.price ?? listPriceOf(firstServices)),
      start: draft.start ?? '',
      note: draft.note ?? '',
    },
  );
  const { control, getValues, setValue, formState } = form;
  const [clientId, services, start] = useWatch({
    control,
    name: ['clientId', 'services', 'start'],
  });
  const asEdit = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function setServices(lines: ServiceLine[]) {
    const current = { services, price: parseMoney(getValues('price'), currency) };
    const price = services.length > 0 ? priceAfterChange(current, lines) : listPriceOf(lines);
    setValue('services', lines, asEdit);
    setValue('price', editableMoney(price), asEdit);
  }

  return {
    form,
    values: { clientId, services, start: start || undefined },
    chooseStart: (chosen: string) => setValue('start', chosen, asEdit),
    chooseClient(chosenId: string) {
      setValue('clientId', chosenId, asEdit);
      if (!hasOwnServices && chosenId !== clientId) setServices(getLastServices(chosenId));
    },
    chooseServices(lines: ServiceLine[]) {
      setHasOwnServices(lines.length > 0);
      setServices(lines);
    },
  };
}
