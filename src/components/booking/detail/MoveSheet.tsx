import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingActions } from '@/hooks/booking/useBookingActions';
import { useSalon } from '@/hooks/useSalon';
import { findPlacementConflict } from '@/rules/booking/book';
import type { Booking } from '@/types/booking';

import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { ChosenTime } from '../time/ChosenTime';
import { TimePicker } from '../time/TimePicker';

/** Also finds a new time for a cancelled or missed booking whose own has been taken. */
export function MoveSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const { move, reinstate } = useBookingActions(booking.id);
  const [start, setStart] = useState(booking.start);
  const [isBooked] = useState(booking.status === 'booked');
  const { durationMin } = booking;
  const isFree = useSalon(
    (salon) => !findPlacementConflict(salon, { start, durationMin }, booking),
  );
  const choice = { start, durationMin, booking, bookingId: booking.id, onChange: setStart };

  async function saveStart() {
    const isSaved = isBooked ? await move(start) : await reinstate(start);
    if (isSaved) onClose();
  }

  return (
    <Sheet
      title={t('booking.move.title')}
      layout="tall"
      onClose={onClose}
      footer={
        <>
          <ChosenTime {...choice} />
          <Button
            label={t(isBooked ? 'booking.move.confirm' : 'booking.actions.reinstate')}
            disabled={!isFree || (isBooked && start === booking.start)}
            onPress={saveStart}
          />
        </>
      }
    >
      <TimePicker {...choice} />
    </Sheet>
  );
}
