import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import { holdsTime, isTimed, spanOf } from '@/rules/booking/diary';
import { isStandingSale, paymentsOfBooking } from '@/rules/ledger/payments';
import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import { dayOf } from '@/utils/days';

import { Avatar } from '../../client/Avatar';
import { CautionBand } from '../../client/CautionBand';
import { AmountRow } from '../../common/AmountRow';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Icon, type IconName } from '../../common/Icon';
import { ListRow } from '../../common/Rows';
import { Text } from '../../common/Text';
import { WASH } from '../../common/tones';
import { Touchable } from '../../common/Touchable';
import { BookedClient } from '../BookedClient';
import { statusLookOf } from '../statusLook';

function Pill({ icon, caption, value }: { icon: IconName; caption: string; value: string }) {
  return (
    <View className="max-w-full grow gap-0.5 rounded-button bg-deep px-2.5 py-2">
      <View className="flex-row items-center gap-1">
        <Icon name={icon} size={16} color="gold" />
        <Text size="caption" color="muted">
          {caption}
        </Text>
      </View>
      <Text bold size="label">
        {value}
      </Text>
    </View>
  );
}

function BookedServices({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <>
      <View className="flex-row flex-wrap gap-1.5">
        {booking.services.map(({ name, price }, index) => (
          <View key={index} className="max-w-full rounded-button bg-deep px-2.5 py-1.5">
            <Text bold size="caption">
              {`${name}  `}
              <Text bold size="caption" color="success">
                {money(price)}
              </Text>
            </Text>
          </View>
        ))}
      </View>
      <AmountRow
        label={t('common.total')}
        amount={booking.price}
        tone={holdsTime(booking) ? 'success' : 'neutral'}
      />
    </>
  );
}

/** The full appointment card: status, when, who, what and how much. */
export function BookingSummary({ booking, client }: { booking: Booking; client?: Client }) {
  const { t } = useTranslation();
  const { duration } = useFormats();
  const text = useScheduleText();
  const { tone, icon, labelKey } = statusLookOf(booking, useToday());
  // After checkout the payment section lists the services and the total.
  const isPaid = useSalon((salon) => paymentsOfBooking(salon, booking).some(isStandingSale));
  return (
    <Card className="gap-2.5">
      <View
        className={clsx('flex-row items-center gap-1.5 rounded-button px-2.5 py-2', WASH[tone])}
      >
        <Icon name={icon} size={18} color={tone} />
        <Text bold size="label" color={tone} className="flex-1">
          {t(labelKey)}
        </Text>
        {!!booking.seriesId && <Badge tone={tone} icon="repeat" label={t('booking.repeats')} />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Pill
          icon="calendar-outline"
          caption={t('common.date')}
          value={text.day(dayOf(booking.start))}
        />
        {isTimed(booking) && (
          <Pill
            icon="clock-outline"
            caption={duration(booking.durationMin)}
            value={text.span(spanOf(booking))}
          />
        )}
      </View>
      <View className="rounded-row border border-line bg-inset">
        {client ? (
          <Touchable onPress={() => router.push(`/client/${client.id}`)}>
            <BookedClient
              client={client}
              detail={client.phone}
              trailing={<Icon name="chevron-right" />}
            />
          </Touchable>
        ) : (
          <ListRow leading={<Avatar />} title={t('common.deletedClient')} />
        )}
      </View>
      {client && <CautionBand client={client} />}
      {isTimed(booking) && !isPaid && <BookedServices booking={booking} />}
      {!isTimed(booking) && (
        <Text size="label" color="muted">
          {t('booking.importedHint')}
        </Text>
      )}
      {!!booking.note && (
        <View className="flex-row gap-2">
          <Icon name="note-text-outline" size={18} />
          <Text selectable size="label" className="flex-1">
            {booking.note}
          </Text>
        </View>
      )}
    </Card>
  );
}
