import { useLocalSearchParams } from 'expo-router';

import { BookingScreen } from '@/components/booking/detail/BookingScreen';

export default function BookingRoute() {
  const params = useLocalSearchParams<{ id: string; checkout?: string; new?: string }>();
  return <BookingScreen id={params.id} opensCheckout={!!params.checkout} isNew={!!params.new} />;
}
