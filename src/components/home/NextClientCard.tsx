import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useRow } from '@/hooks/useSalon';
import { spanOf } from '@/rules/booking/diary';
import { findCurrentBooking } from '@/rules/workday';
import { shadows } from '@/theme/tokens';
import type { Booking } from '@/types/booking';
import { minuteOf } from '@/utils/minutes';

import { Avatar } from '../client/Avatar';
import { BirthdayBadge } from '../client/BirthdayBadge';
import { CautionBand } from '../client/CautionBand';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { LastSetCard } from '../nails/LastSetCard';

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  if (text === '') return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} color="gold" />
      <Text size="caption" color="muted" numberOfLines={2} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** Shows the booking in progress, or else the next one in `bookings`. */
export function NextClientCard({ bookings }: { bookings: readonly Booking[] }) {
  const { t } = useTranslation();
  const { duration, time, timeRange } = useFormats();
  const currentMinute = minuteOf(useNow());
  const booking = findCurrentBooking(bookings, currentMinute);
  const client = useRow('clients', booking?.clientId);
  if (!booking || !client) return null;

  const { start, end } = spanOf(booking);
  const hasStarted = start <= currentMinute;
  const serviceNames = booking.services.map(({ name }) => name).join(' + ');
  const preferences = [...client.styleTags, client.preferences].filter(Boolean).join(' · ');

  function formatTiming(): string {
    if (!hasStarted) return t('home.next.in', { duration: duration(start - currentMinute) });
    if (currentMinute < end) return t('home.next.until', { time: time(end) });
    return t('booking.status.needsCheckout');
  }

  return (
    <View className="rounded-panel border border-gold-line bg-card" style={shadows.card}>
      <View className="flex-row flex-wrap items-center gap-x-1.5 rounded-t-panel bg-gold-wash px-3.5 py-2">
        <Icon
          name={hasStarted ? 'hand-back-right-outline' : 'clock-outline'}
          size={16}
          color="gold"
        />
        <Text bold size="label" color="gold" role="heading" className="grow">
          {t(hasStarted ? 'home.next.now' : 'home.next.title')}
        </Text>
        <Text size="label" color="gold">
          {formatTiming()}
        </Text>
      </View>
      <View className="gap-2.5 p-3.5 pt-3">
        <Touchable
          className="flex-row items-center gap-3"
          onPress={() => router.push(`/client/${client.id}`)}
        >
          <Avatar client={client} size={49} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
              <Text bold size="subtitle" numberOfLines={2} className="shrink">
                {client.name}
              </Text>
              <BirthdayBadge clientId={client.id} />
            </View>
            <View className="flex-row flex-wrap gap-x-2">
              <Text size="label">{timeRange(start, end)}</Text>
              <Text size="label" color="muted" className="shrink">
                {serviceNames}
              </Text>
            </View>
          </View>
          <Icon name="chevron-right" />
        </Touchable>
        <CautionBand client={client} />
        {/* Above the details, which can extend past the bottom of a small screen. */}
        {hasStarted && (
          <Button
            icon="check"
            label={t('home.next.checkOut')}
            onPress={() => router.push(`/booking/${booking.id}?checkout=1`)}
          />
        )}
        <DetailLine icon="note-text-outline" text={booking.note} />
        <DetailLine icon="heart-outline" text={preferences} />
        <LastSetCard clientId={client.id} before={booking} />
      </View>
    </View>
  );
}
