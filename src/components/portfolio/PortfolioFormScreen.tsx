import { useToday } from '@/hooks/useClock';
import { useRow } from '@/hooks/useSalon';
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

export function EditPhotosScreen({ id }: { id: string }) {
  const item = useRow('portfolio', id);
  return item ? <PortfolioForm draft={item} /> : <MissingScreen />;
}
