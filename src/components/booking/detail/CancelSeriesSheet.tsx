import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBookingActions } from '@/hooks/booking/useBookingActions';
import { useSalon } from '@/hooks/useSalon';
import { laterInSeries } from '@/rules/booking/status';
import type { Booking } from '@/types/booking';

import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';

export function CancelSeriesSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const actions = useBookingActions(booking.id);
  const later = useSalon((salon) => laterInSeries(salon, booking));

  function cancel(extent: { andLater: boolean }) {
    onClose();
    return actions.cancel(extent);
  }

  return (
    <Sheet title={t('booking.actions.cancel')} onClose={onClose}>
      <Text color="muted">{t('booking.series.later', { count: later.length })}</Text>
      {later.some(({ deposit }) => deposit) && (
        <Banner tone="warning" icon="cash-lock" message={t('booking.series.deposits')} />
      )}
      <View className="gap-2">
        <Button
          variant="tinted"
          tone="danger"
          label={t('booking.series.cancelOne')}
          onPress={() => cancel({ andLater: false })}
        />
        <Button
          variant="destructive"
          label={t('booking.series.cancelRest')}
          onPress={() => cancel({ andLater: true })}
        />
      </View>
    </Sheet>
  );
}
