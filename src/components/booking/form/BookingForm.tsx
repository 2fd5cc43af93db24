import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBookingRule } from '@/hooks/booking/useBookingActions';
import { type BookingDraft, useBookingForm } from '@/hooks/booking/useBookingForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { createBooking, editBooking } from '@/rules/booking/book';
import { durationOf, listPriceOf, serviceKeyOf } from '@/rules/booking/services';
import type { Booking } from '@/types/booking';
import type { Day } from '@/types/primitives';
import { dayOf } from '@/utils/days';

import { Button } from '../../common/Button';
import { Section } from '../../common/Section';
import { Text } from '../../common/Text';
import { MoneyField, TextField } from '../../form/TextField';
import { DoubleTapGuard } from '../../layout/DoubleTapGuard';
import { goBack } from '../../layout/goBack';
import { Screen } from '../../layout/Screen';
import { ServiceTiles } from '../ServiceTiles';
import { ChooseTimeButton } from '../time/ChooseTimeButton';
import { ChosenTime } from '../time/ChosenTime';
import { TimePicker } from '../time/TimePicker';
import { ClientChoice } from './ClientChoice';

interface BookingFormProps {
  draft: BookingDraft;
  /** The day to show while no time is chosen. */
  firstDay?: Day;
  /** Absent for a new booking. */
  booking?: Booking;
}

function FieldError({ error }: { error?: { message?: string } }) {
  if (!error) return null;
  return (
    <Text size="caption" color="danger">
      {error.message}
    </Text>
  );
}

export function BookingForm({ draft, firstDay, booking }: BookingFormProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { showError, showSuccess } = useFeedback();
  const run = useBookingRule();
  const { form, values, chooseClient, chooseServices, chooseStart } = useBookingForm(draft);
  const { errors, isDirty } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const { clientId, services, start } = values;
  // Known before saving, or the form would report an overlap with the booking that it just saved.
  const [newBookingId] = useState(useServices().newId);
  // The time picker starts below the fold, so it mounts after the first paint.
  const isTimePickerMounted = useDeferredValue(true, false);
  const time = {
    start,
    bookingId: booking?.id ?? newBookingId,
    booking,
    durationMin: durationOf(services),
    onChange: chooseStart,
  };

  const save = form.handleSubmit(
    async ({ services: lines, ...entered }) => {
      const request = { ...entered, presetIds: lines.map(serviceKeyOf) };
      const outcome = booking
        ? await run(editBooking, { ...request, bookingId: booking.id })
        : await run(createBooking, { ...request, newBookingId });
      if (!outcome.ok) return;
      allowLeaving();
      showSuccess(t('common.saved'));
      if (outcome.value) router.replace(`/booking/${outcome.value.id}?new=1`);
      else goBack();
    },
    // These three are no text fields, so nothing would scroll to their errors.
    (found) => {
      const message = (found.clientId ?? found.services ?? found.start)?.message;
      if (message) showError(message);
    },
  );

  return (
    <>
      <Screen
        title={t(booking ? 'booking.editTitle' : 'common.dial.booking')}
        icon={booking ? 'calendar-edit' : 'calendar-plus'}
        footer={
          <>
            {start ? <ChosenTime {...time} /> : <ChooseTimeButton {...time} firstDay={firstDay} />}
            <Button label={t('common.save')} onPress={save} />
          </>
        }
      >
        <Section title={t('booking.form.client')}>
          <FieldError error={errors.clientId} />
          <ClientChoice
            clientId={clientId}
            day={start ? dayOf(start) : firstDay}
            bookingId={time.bookingId}
            onChange={chooseClient}
          />
        </Section>
        <Section
          title={t('booking.form.services')}
          trailing={
            services.length > 0 && (
              <Text bold color="gold">
                {money(listPriceOf(services))}
              </Text>
            )
          }
        >
          <FieldError error={errors.services} />
          <ServiceTiles value={services} booked={booking?.services} onChange={chooseServices} />
        </Section>
        <MoneyField control={form.control} name="price" label={t('booking.form.price')} />
        <Section title={t('booking.form.when')}>
          <FieldError error={errors.start} />
          {isTimePickerMounted && <TimePicker {...time} firstDay={firstDay} />}
        </Section>
        <TextField control={form.control} name="note" label={t('common.note')} multiline />
      </Screen>
      {/* Selecting a client or a first start time can reveal a service tile at the tap position. */}
      <DoubleTapGuard key={`${clientId}:${start !== undefined}`} />
    </>
  );
}
