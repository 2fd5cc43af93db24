import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScheduleText } from '@/hooks/booking/useScheduleText';
import { useTimeOffForm } from '@/hooks/booking/useTimeOffForm';
import { useClientName } from '@/hooks/useClientName';
import { useToday } from '@/hooks/useClock';
import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { useSalon } from '@/hooks/useSalon';
import { addTimeOff, bookingsDuring, removeTimeOff } from '@/rules/booking/timeOff';
import type { Booking, TimeOff } from '@/types/booking';
import type { Day } from '@/types/primitives';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TimeOffFields } from './TimeOffFields';

const CLASHES_NAMED = 6;

interface TimeOffSheetProps {
  /** Absent when she is adding some. */
  timeOff?: TimeOff;
  day: Day;
  onClose: () => void;
}

function Clash({ booking }: { booking: Booking }) {
  const when = useScheduleText().moment(booking.start);
  return <Text bold size="caption">{`${when} · ${useClientName(booking.clientId)}`}</Text>;
}

export function TimeOffSheet({ timeOff, day, onClose }: TimeOffSheetProps) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const perform = usePerform();
  const today = useToday();
  const { form, timing, details } = useTimeOffForm(day, timeOff);
  const clashes = useSalon((salon) => bookingsDuring(salon, details, today));

  const save = form.handleSubmit(async (entered) => {
    const outcome = await perform(addTimeOff, { ...entered, id: timeOff?.id });
    if (!outcome.ok) return showError(t(`timeOff.faults.${outcome.refusal.code}`));
    showSuccess(t('common.saved'));
    onClose();
  });

  async function remove(removed: TimeOff) {
    await perform(removeTimeOff, { timeOffId: removed.id });
    const undo = { label: t('common.undo'), onPress: () => perform(addTimeOff, removed) };
    showSuccess(t('timeOff.removed'), undo);
    onClose();
  }

  return (
    <Sheet
      title={t(timeOff ? 'timeOff.edit' : 'timeOff.add')}
      layout="tall"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {clashes.length > 0 && (
            <Text role="alert" bold size="label" color="warning" className="text-center">
              {t('timeOff.clashes', { count: clashes.length })}
            </Text>
          )}
          <View className="flex-row gap-2">
            {timeOff && (
              <Button
                variant="tinted"
                tone="danger"
                label={t('common.delete')}
                onPress={() => remove(timeOff)}
              />
            )}
            <Button
              className="flex-1"
              label={t(clashes.length > 0 ? 'timeOff.saveAnyway' : 'common.save')}
              onPress={save}
            />
          </View>
        </>
      }
    >
      <TimeOffFields form={form} timing={timing} />
      {clashes.length > 0 && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          title={t('timeOff.toMove')}
          message={t('timeOff.toMoveHint')}
        >
          {clashes.slice(0, CLASHES_NAMED).map((booking) => (
            <Clash key={booking.id} booking={booking} />
          ))}
        </Banner>
      )}
    </Sheet>
  );
}
