import { useDeferredValue, useMemo } from 'react';

import { type FollowUps, followUpsOn } from '@/rules/followUp/followUps';

import { useToday } from '../useClock';
import { useSalonParts } from '../useSalon';

/** Looks at every client, so after a change it waits until the change itself has been drawn. */
export function useFollowUps(): FollowUps {
  const salon = useDeferredValue(useSalonParts('clients', 'bookings'));
  const today = useToday();
  return useMemo(() => followUpsOn(salon, today), [salon, today]);
}
