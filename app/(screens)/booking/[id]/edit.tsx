import { useLocalSearchParams } from 'expo-router';

import { EditBookingScreen } from '@/components/booking/form/EditBookingScreen';

export default function EditBookingRoute() {
  return <EditBookingScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
