import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/useClock';
import { useSalon } from '@/hooks/useSalon';
import { gapLeftBy } from '@/rules/booking/agenda';
import type { Booking } from '@/types/booking';

import { Button } from '../../common/Button';
import type { BookingPartProps } from './BookingSheets';

/** What the client has not yet been told, given what has happened since the screen opened. */
function newsOf(booking: Booking, onArrival: Booking, isNew: boolean) {
  if (booking.status === 'completed')
    return onArrival.status === 'completed' ? undefined : 'thanks';
  const hasNewTime = isNew || booking.start !== onArrival.start;
  return booking.status === 'booked' && hasNewTime ? 'confirmation' : undefined;
}

/** The one thing worth doing after booking, moving, checking out or cancelling. */
export function NextStep(props: BookingPartProps & { isNew: boolean }) {
  const { booking, client, isNew, onOpen } = props;
  const { t } = useTranslation();
  const now = useNow();
  const [onArrival] = useState(booking);
  const span = useSalon((salon) => gapLeftBy(salon, booking, now));
  const kind = newsOf(booking, onArrival, isNew);

  if (span) {
    return (
      <Button
        variant="tinted"
        icon="account-search-outline"
        label={t('calendar.fillGap')}
        onPress={() => onOpen({ name: 'gap', span })}
      />
    );
  }
  if (!kind || !client) return null;
  return (
    <Button
      variant="tinted"
      icon="send-outline"
      label={t(`booking.next.${kind}`)}
      onPress={() => onOpen({ name: 'message', kind })}
    />
  );
}
