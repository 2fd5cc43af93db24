import type { Schedule } from '@/rules/booking/availability';

import { useSalonParts } from '../useSalon';

export const useSchedule = (): Schedule => useSalonParts('settings', 'bookings', 'timeOff');
