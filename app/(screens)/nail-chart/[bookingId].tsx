import { useLocalSearchParams } from 'expo-router';

import { NailChartScreen } from '@/components/nails/NailChartScreen';

export default function NailChartRoute() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  return <NailChartScreen bookingId={bookingId} />;
}
