import { useSchedule } from '@/hooks/booking/useSchedule';
import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useToday } from '@/hooks/useClock';
import { findConflict } from '@/rules/booking/conflicts';
import type { Booking } from '@/types/booking';

import { Banner } from '../../common/Banner';

/** Warns when hours or time off that changed after booking now exclude an upcoming booking. */
export function ConflictBanner({ booking }: { booking: Booking }) {
  const text = useScheduleText();
  const today = useToday();
  const conflict = findConflict(useSchedule(), booking);
  if (!conflict || booking.start < today) return null;
  return <Banner tone="warning" icon="calendar-alert" message={text.refusal(conflict)} />;
}
