import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRow } from '@/hooks/useSalon';
import { isTimed, spanOf } from '@/rules/booking/diary';
import { shadows } from '@/theme/tokens';
import type { Booking } from '@/types/booking';
import { dayOf } from '@/utils/days';

import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { FILL } from '../common/tones';
import { Touchable } from '../common/Touchable';
import { statusLookOf } from './statusLook';

interface AppointmentCardProps {
  booking: Booking;
  /** Omits the name and cautions, for a list on the client's own page. */
  hidesClient?: boolean;
  /** For a list that spans several days. */
  showDate?: boolean;
}

/** A booking in a list. Every status but upcoming has a badge. */
export const AppointmentCard = memo(function AppointmentCard(props: AppointmentCardProps) {
  const { booking, showDate, hidesClient } = props;
  const { t } = useTranslation();
  const { money } = useFormats();
  const text = useScheduleText();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const client = useRow('clients', booking.clientId);
  const { tone, icon, labelKey } = statusLookOf(booking, today);
  const name = client?.name ?? t('common.deletedClient');
  const day = dayOf(booking.start);
  const isBooked = booking.status === 'booked';
  const isUpcoming = isBooked && day >= today;
  const canComplete = isBooked && day <= today;

  return (
    <View
      className="flex-row items-center overflow-hidden rounded-card border border-line bg-card"
      style={shadows.card}
    >
      <View className={clsx('w-1 self-stretch', FILL[tone])} />
      <View className={clsx('flex-1', !isLargeText && 'flex-row items-center')}>
        <Touchable
          className={clsx('flex-row items-center gap-1 px-3 py-2.5', !isLargeText && 'flex-1')}
          onPress={() => router.push(`/booking/${booking.id}`)}
        >
          <View className="flex-1 items-start gap-1">
            <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
              {(showDate || !isTimed(booking)) && (
                <Text bold size="label" color={tone}>
                  {text.day(day)}
                </Text>
              )}
              {isTimed(booking) && (
                <Text bold={!showDate} size="label" color={tone} className="shrink">
                  {text.span(spanOf(booking))}
                </Text>
              )}
              {!isUpcoming && <Badge tone={tone} icon={icon} label={t(labelKey)} />}
            </View>
            {!hidesClient && (
              <Text bold color={client ? 'main' : 'muted'} numberOfLines={2}>
                {name}
              </Text>
            )}
            {booking.services.length > 0 && (
              <Text size="caption" color="muted">
                {`${booking.services.map((line) => line.name).join(' + ')} · `}
                <Text bold size="caption" color="gold">
                  {money(booking.price)}
                </Text>
              </Text>
            )}
            {!hidesClient && isBooked && !!client?.cautionTags.length && (
              <Badge tone="danger" icon="alert" label={client.cautionTags.join(' · ')} />
            )}
          </View>
          {!canComplete && <Icon name="chevron-right" />}
        </Touchable>
        {canComplete && (
          <Button
            compact
            variant="tinted"
            tone="success"
            className={isLargeText ? 'mx-3 mb-3' : 'mr-3 max-w-[40%]'}
            label={t('booking.actions.complete')}
            accessibilityHint={name}
            onPress={() => router.push(`/booking/${booking.id}?checkout=1`)}
          />
        )}
      </View>
    </View>
  );
});
