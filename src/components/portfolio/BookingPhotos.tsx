import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useRow, useSalon } from '@/hooks/useSalon';
import { hasTakenPlace } from '@/rules/nails/history';
import { photosOfBooking } from '@/rules/portfolio/queries';
import type { Booking } from '@/types/booking';

import { Button } from '../common/Button';
import { PhotosSection } from './PhotosSection';

/** Offered from the booking's day, since the before photo is taken ahead of any checkout. */
export function BookingPhotos({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const today = useToday();
  const client = useRow('clients', booking.clientId);
  const items = useSalon((salon) => photosOfBooking(salon, booking));
  if (!client || !hasTakenPlace(booking, today)) return null;
  const unfinished = items.find(({ afterUri }) => !afterUri);
  return (
    <PhotosSection items={items} shows="caption" addHref={`/portfolio/new?bookingId=${booking.id}`}>
      {unfinished && (
        <Button
          compact
          variant="tinted"
          icon="camera-outline"
          label={t('portfolio.addAfter')}
          onPress={() => router.push(`/portfolio/${unfinished.id}/edit?pick=after`)}
        />
      )}
    </PhotosSection>
  );
}
