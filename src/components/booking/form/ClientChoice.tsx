import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useToday } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRow, useSalon, useSalonParts } from '@/hooks/useSalon';
import { isDue, suggestClients } from '@/rules/booking/suggestions';
import { futureBookingsOf, lastVisitOf } from '@/rules/visits';
import type { Client } from '@/types/client';
import type { Day } from '@/types/primitives';
import { dayOf } from '@/utils/days';

import { Avatar } from '../../client/Avatar';
import { CautionBand } from '../../client/CautionBand';
import { ClientPickerSheet } from '../../client/ClientPickerSheet';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { BookedClient } from '../BookedClient';

interface ClientChoiceProps {
  clientId: string;
  /** The day being booked, which decides who is due. */
  day?: Day;
  /** The form's own booking. */
  bookingId?: string;
  onChange: (clientId: string) => void;
}

function Suggestions({ day, onChange }: Pick<ClientChoiceProps, 'day' | 'onChange'>) {
  const { t } = useTranslation();
  const today = useToday();
  const salon = useSalonParts('clients', 'bookings');
  const suggestions = useMemo(
    () => suggestClients(salon, { day: day ?? today, today }),
    [salon, day, today],
  );
  if (suggestions.length === 0) return null;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {suggestions.map((suggestion) => (
        <View key={suggestion.client.id} className="w-1/2 grow p-1">
          <Touchable
            className="grow flex-row items-center gap-2 rounded-row border border-line bg-card p-2"
            onPress={() => onChange(suggestion.client.id)}
          >
            <Avatar client={suggestion.client} size={36} />
            <View className="flex-1">
              <Text bold size="label" numberOfLines={2}>
                {suggestion.client.name}
              </Text>
              {isDue(suggestion) && (
                <Text size="caption" color="gold">
                  {t('booking.form.due')}
                </Text>
              )}
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

/** Shows the client's next booking, to prevent an accidental second one. */
function ChosenClient(props: { client: Client; bookingId?: string; onChange: () => void }) {
  const { client, bookingId, onChange } = props;
  const { t } = useTranslation();
  const text = useScheduleText();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const detail = useSalon((salon) => {
    const next = futureBookingsOf(salon, client.id, today).find(({ id }) => id !== bookingId);
    if (next) return t('booking.nextBooking', { when: text.moment(next.start) });
    const last = lastVisitOf(salon, client.id);
    return last
      ? t('clients.lastVisitOn', { date: text.day(dayOf(last.start)) })
      : t('clients.noVisits');
  });
  const label = t('booking.form.changeClient');
  return (
    <>
      <View className="rounded-row border border-line bg-card">
        <BookedClient
          client={client}
          detail={detail}
          trailing={
            isLargeText ? (
              <IconButton
                icon="account-switch-outline"
                tone="gold"
                label={label}
                onPress={onChange}
              />
            ) : (
              <Button compact variant="quiet" label={label} onPress={onChange} />
            )
          }
        />
      </View>
      <CautionBand client={client} />
    </>
  );
}

export const ClientChoice = memo(function ClientChoice(props: ClientChoiceProps) {
  const { clientId, day, bookingId, onChange } = props;
  const { t } = useTranslation();
  const client = useRow('clients', clientId);
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = () => setIsPicking(true);
  return (
    <>
      {client ? (
        <ChosenClient client={client} bookingId={bookingId} onChange={openPicker} />
      ) : (
        <>
          <Suggestions day={day} onChange={onChange} />
          <Button
            compact
            variant="tinted"
            icon="account-search-outline"
            label={t('booking.form.findClient')}
            onPress={openPicker}
          />
        </>
      )}
      {isPicking && (
        <ClientPickerSheet
          canCreate
          onPick={({ id }) => {
            setIsPicking(false);
            onChange(id);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
});
