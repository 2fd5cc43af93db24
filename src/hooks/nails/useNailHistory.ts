import { useMemo } from 'react';

import { lastChartOf, lastSetOf, recurringTroubleOf } from '@/rules/nails/history';
import type { Booking } from '@/types/booking';

import { useToday } from '../useClock';
import { useSalonParts } from '../useSalon';

/** What is known of a client's nails today, or going into one of her bookings. */
export function useNailHistory(clientId: string, before?: Booking) {
  const salon = useSalonParts('bookings', 'nailCharts', 'portfolio');
  const today = useToday();
  return useMemo(() => {
    const query = { clientId, today, before };
    return {
      lastSet: lastSetOf(salon, query),
      lastChart: lastChartOf(salon, query),
      recurring: recurringTroubleOf(salon, query),
    };
  }, [salon, clientId, today, before]);
}
