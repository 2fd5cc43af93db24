import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRow } from '@/hooks/useSalon';
import type { Booking } from '@/types/booking';

import { IconButton } from '../../common/IconButton';
import { DoubleTapGuard } from '../../layout/DoubleTapGuard';
import { MissingScreen } from '../../layout/MissingScreen';
import { Screen } from '../../layout/Screen';
import { BookingMoney } from '../../ledger/BookingMoney';
import { BookingNails } from '../../nails/BookingNails';
import { BookingPhotos } from '../../portfolio/BookingPhotos';
import { BookingActions } from './BookingActions';
import { type BookingSheet, BookingSheets } from './BookingSheets';
import { BookingSummary } from './BookingSummary';
import { ConflictBanner } from './ConflictBanner';
import { MainAction } from './MainAction';
import { NextStep } from './NextStep';

interface Arrival {
  /** Opened by a card's Complete button. */
  opensCheckout: boolean;
  /** Opened by saving the booking form. */
  isNew: boolean;
}

function FoundBooking({ booking, opensCheckout, isNew }: Arrival & { booking: Booking }) {
  const { t } = useTranslation();
  const client = useRow('clients', booking.clientId);
  const isBooked = booking.status === 'booked';
  const [wasBookedOnMount] = useState(isBooked);
  const [sheet, setSheet] = useState<BookingSheet | undefined>(
    opensCheckout && isBooked ? { name: 'checkout' } : undefined,
  );
  // Sections below the fold or behind the checkout sheet mount after the first paint.
  const areSectionsMounted = useDeferredValue(true, false);
  const part = { booking, client, onOpen: setSheet };
  const edit = () =>
    isBooked ? router.push(`/booking/${booking.id}/edit`) : setSheet({ name: 'note' });

  return (
    <>
      <Screen
        title={t('booking.title')}
        icon="calendar-check-outline"
        actions={
          <IconButton
            icon="pencil-outline"
            tone="gold"
            label={t(isBooked ? 'booking.editTitle' : 'booking.editNote')}
            onPress={edit}
          />
        }
        footer={(isBooked || client) && <MainAction {...part} />}
      >
        <BookingSummary booking={booking} client={client} />
        {isBooked && <ConflictBanner booking={booking} />}
        {!isBooked && <BookingMoney booking={booking} showsAllDebts={wasBookedOnMount} />}
        <NextStep {...part} isNew={isNew} />
        {(areSectionsMounted || !opensCheckout) && <BookingActions {...part} />}
        {areSectionsMounted && (
          <>
            {isBooked && <BookingMoney booking={booking} />}
            <BookingNails booking={booking} />
            <BookingPhotos booking={booking} />
          </>
        )}
        {sheet && (
          <BookingSheets
            sheet={sheet}
            booking={booking}
            client={client}
            onClose={() => setSheet(undefined)}
          />
        )}
      </Screen>
      {/* A new status puts different buttons in the same positions. */}
      <DoubleTapGuard key={booking.status} />
    </>
  );
}

export function BookingScreen({ id, ...arrival }: Arrival & { id: string }) {
  const booking = useRow('bookings', id);
  return booking ? <FoundBooking key={id} booking={booking} {...arrival} /> : <MissingScreen />;
}
