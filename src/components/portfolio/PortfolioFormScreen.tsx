import { useToday } from '@/hooks/useClock';
import { useRow } from '@/hooks/useSalon';
import { PHOTO_SIDES } from '@/types/portfolio';
import { dayOf } from '@/utils/days';

import { MissingScreen } from '../layout/MissingScreen';
import { PortfolioForm } from './PortfolioForm';

export function NewPhotosScreen({
  clientId,
  bookingId,
}: {
  clientId?: string;
  bookingId?: string;
}) {
  const today = useToday();
  const booking = useRow('bookings', bookingId);
  const client = useRow('clients', booking?.clientId ?? clientId);
  const date = booking && booking.start < today ? dayOf(booking.start) : today;
  return <PortfolioForm draft={{ clientId: client?.id, bookingId, date, caption: '' }} />;
}

export function EditPhotosScreen({ id, pick }: { id: string; pick?: string }) {
  const item = useRow('portfolio', id);
  const initialSide = PHOTO_SIDES.find((side) => side === pick);
  return item ? <PortfolioForm draft={item} initialSide={initialSide} /> : <MissingScreen />;
}
