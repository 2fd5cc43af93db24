import { useLocalSearchParams } from 'expo-router';

import {
  type NewBookingParams,
  NewBookingScreen,
} from '@/components/booking/form/NewBookingScreen';

export default function NewBookingRoute() {
  return <NewBookingScreen {...useLocalSearchParams<NewBookingParams>()} />;
}
