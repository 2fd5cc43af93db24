import { CLIENT_LIMITS } from '@/constants/clients';
import type { Client } from '@/types/client';
import type { Tables } from '@/types/salon';

import { visitsOf } from '../visits';
import { usualIntervalOf } from './habits';

const LEAST_DIFFERENCE = { days: 3, share: 0.1 };

/** How often she really comes, where that is steady and clearly not her revisit interval. */
export function suggestedInterval(salon: Tables<'bookings'>, client: Client): number | undefined {
  const usual = usualIntervalOf(visitsOf(salon, client.id));
  if (usual === undefined || usual > CLIENT_LIMITS.revisitDays) return undefined;
  const noticeable = Math.max(LEAST_DIFFERENCE.days, client.revisitDays * LEAST_DIFFERENCE.share);
  return Math.abs(usual - client.revisitDays) >= noticeable ? usual : undefined;
}
