import { View } from 'react-native';

import { useSalon } from '@/hooks/useSalon';
import { coverOf, photosOfBooking } from '@/rules/portfolio/queries';
import type { Booking } from '@/types/booking';

import { Photo } from '../photo/Photo';

/** For a row of her history. Nothing, unless the booking is a visit with a photo. */
export function VisitThumbnail({ booking }: { booking: Booking }) {
  const cover = useSalon((salon) => photosOfBooking(salon, booking).map(coverOf)[0]);
  if (!cover || booking.status !== 'completed') return null;
  return (
    <View className="h-11 w-11 overflow-hidden rounded-small bg-line">
      <Photo name={cover} />
    </View>
  );
}
