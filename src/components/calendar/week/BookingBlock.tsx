import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClientName } from '@/hooks/useClientName';
import { useFormats } from '@/hooks/useFormats';
import { spanOf } from '@/rules/booking/diary';
import type { Span } from '@/rules/slots';
import type { Booking } from '@/types/booking';
import type { Day } from '@/types/primitives';
import { dayOf } from '@/utils/days';

import { statusLookOf } from '../../booking/statusLook';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { FILL, WASH } from '../../common/tones';
import { Touchable } from '../../common/Touchable';
import { frameOf, SMALL_TEXT } from './geometry';

const LINE_HEIGHT = 17;
const PADDING = 6;

interface BookingBlockProps {
  booking: Booking;
  hours: Span;
  today: Day;
}

export function BookingBlock({ booking, hours, today }: BookingBlockProps) {
  const { t } = useTranslation();
  const { weekdayDate, timeRange } = useFormats();
  const name = useClientName(booking.clientId);
  const { tone, icon, labelKey } = statusLookOf(booking, today);
  const span = spanOf(booking);
  const frame = frameOf(span, hours);
  const lines = Math.floor((frame.height - PADDING) / LINE_HEIGHT);
  const when = `${weekdayDate(dayOf(booking.start))} ${timeRange(span.start, span.end)}`;
  return (
    <Touchable
      aria-label={`${name}, ${when}, ${t(labelKey)}`}
      className="absolute inset-x-0 p-px"
      style={frame}
      onPress={() => router.push(`/booking/${booking.id}`)}
    >
      <View
        className={clsx(
          'flex-1 overflow-hidden rounded-bar border pl-1 pt-0.5',
          lines < 2 && 'flex-row items-center',
          WASH[tone],
        )}
      >
        <View className={clsx('absolute inset-y-0 left-0 w-0.5', FILL[tone])} />
        <Icon name={icon} size={12} color={tone} />
        <Text
          {...SMALL_TEXT}
          color={tone}
          className="shrink"
          numberOfLines={Math.max(1, lines - 1)}
        >
          {name}
        </Text>
      </View>
    </Touchable>
  );
}
