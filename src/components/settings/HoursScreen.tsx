import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { useSalon, useSetting } from '@/hooks/useSalon';
import { bookingsOutside, changeHours } from '@/rules/settings/hours';

import { AppointmentCard } from '../booking/AppointmentCard';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { goBack } from '../layout/goBack';
import { Screen } from '../layout/Screen';
import { HoursEditor, useShowHoursRefusal } from './HoursEditor';

export function HoursScreen() {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const perform = usePerform();
  const showRefusal = useShowHoursRefusal();
  const today = useToday();
  const saved = useSetting('hours');
  const outside = useSalon((salon) => bookingsOutside(salon, saved, today));
  const [hours, setHours] = useState(saved);
  const [isListingOutside, setIsListingOutside] = useState(false);
  const allowLeaving = useDiscardGuard(hours.some((own, day) => !shallowEqual(own, saved[day])));
  const outsideTitle = t('settings.hours.outside', { count: outside.length });

  async function save() {
    const outcome = await perform(changeHours, hours);
    if (!outcome.ok) return showRefusal(outcome.refusal);
    showSuccess(t('common.saved'));
    if (outcome.value.length > 0) return setIsListingOutside(true);
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      title={t('settings.links.hours')}
      icon="clock-outline"
      tone="warning"
      footer={
        <>
          {outside.length > 0 && (
            <Button
              compact
              variant="tinted"
              tone="warning"
              icon="calendar-alert"
              label={outsideTitle}
              onPress={() => setIsListingOutside(true)}
            />
          )}
          <Button label={t('common.save')} onPress={save} />
        </>
      }
    >
      <HoursEditor value={hours} onChange={setHours} />
      {isListingOutside && (
        <Sheet title={outsideTitle} onClose={() => setIsListingOutside(false)}>
          <Text color="muted">{t('settings.hours.outsideKept')}</Text>
          {outside.map((booking) => (
            <AppointmentCard key={booking.id} booking={booking} showDate />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
