import { useRow } from '@/hooks/useSalon';
import { isChartable } from '@/rules/nails/history';

import { MissingScreen } from '../layout/MissingScreen';
import { NailChartEditor } from './NailChartEditor';

export function NailChartScreen({ bookingId }: { bookingId: string }) {
  const booking = useRow('bookings', bookingId);
  const client = useRow('clients', booking?.clientId);
  if (!booking || !client || !isChartable(booking)) return <MissingScreen />;
  return <NailChartEditor key={booking.id} booking={booking} client={client} />;
}
