import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBookingRule } from '@/hooks/booking/useBookingActions';
import { useZodForm } from '@/hooks/useZodForm';
import { changeBookingNote } from '@/rules/booking/book';
import type { Booking } from '@/types/booking';

import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../form/TextField';

export function NoteSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const run = useBookingRule();
  const { control, formState, handleSubmit } = useZodForm(
    (fields) => z.object({ note: fields.text('note') }),
    { note: booking.note },
  );
  const save = handleSubmit(async ({ note }) => {
    if ((await run(changeBookingNote, { bookingId: booking.id, note })).ok) onClose();
  });
  return (
    <Sheet
      title={t('booking.editNote')}
      isDirty={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={save} />}
      onClose={onClose}
    >
      <TextField control={control} name="note" label={t('common.note')} multiline />
    </Sheet>
  );
}
