import { useState } from 'react';

import { useAppStore } from '@/hooks/useStore';
import { servicesFor } from '@/rules/booking/services';
import { findRow } from '@/rules/salon/queries';
import { daySchema, localTimeSchema } from '@/types/primitives';

import { BookingForm } from './BookingForm';

/** What a link may fill in. Anything that makes no sense is left for her to choose. */
export type NewBookingParams = Partial<Record<'start' | 'day' | 'clientId' | 'presetIds', string>>;

export function NewBookingScreen({ start, day, clientId, presetIds = '' }: NewBookingParams) {
  const store = useAppStore();
  const [draft] = useState(() => {
    const { salon } = store.getState();
    const services = servicesFor(salon, String(presetIds).split(','));
    return {
      start: localTimeSchema.safeParse(start).data,
      clientId: findRow(salon, 'clients', String(clientId))?.id,
      services: services.length > 0 ? services : undefined,
    };
  });
  return <BookingForm draft={draft} firstDay={daySchema.safeParse(day).data} />;
}
