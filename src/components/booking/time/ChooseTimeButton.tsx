import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { TimePicker } from './TimePicker';

/** Opens the time picker in a sheet. The caller unmounts it once `start` is set. */
export function ChooseTimeButton(pickerProps: ComponentProps<typeof TimePicker>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="tinted"
        icon="clock-outline"
        label={t('booking.form.chooseTime')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('booking.form.when')} layout="tall" onClose={() => setIsOpen(false)}>
          <TimePicker {...pickerProps} />
        </Sheet>
      )}
    </>
  );
}
