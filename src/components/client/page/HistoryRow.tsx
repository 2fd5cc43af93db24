import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { isTimed } from '@/rules/booking/diary';
import type { Booking } from '@/types/booking';
import { dayOf } from '@/utils/days';
import { minuteOf } from '@/utils/minutes';

import { statusLookOf } from '../../booking/statusLook';
import { Badge } from '../../common/Badge';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { VisitThumbnail } from '../../portfolio/VisitThumbnail';

/** Only what was not an ordinary visit carries a badge, so that a no-show stands out. */
export const HistoryRow = memo(function HistoryRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { money, time } = useFormats();
  const { day } = useScheduleText();
  const { labelKey, ...look } = statusLookOf(booking, useToday());
  const isOrdinary = booking.status === 'completed' && isTimed(booking);
  const services = booking.services.map(({ name }) => name).join(' + ');
  return (
    <Touchable
      className="min-h-14 flex-row items-center gap-2 px-3.5 py-2.5"
      onPress={() => router.push(`/booking/${booking.id}`)}
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text bold size="label">
            {day(dayOf(booking.start))}
            {booking.status === 'booked' && ` · ${time(minuteOf(booking.start))}`}
          </Text>
          {!isOrdinary && <Badge {...look} label={t(labelKey)} />}
        </View>
        {services !== '' && (
          <Text size="caption" color="muted">
            {`${services} · ${money(booking.price)}`}
          </Text>
        )}
        {booking.note !== '' && (
          <Text size="caption" numberOfLines={2}>
            {booking.note}
          </Text>
        )}
      </View>
      <VisitThumbnail booking={booking} />
      <Icon name="chevron-right" />
    </Touchable>
  );
});
