import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { usePerform } from '@/hooks/usePerform';
import { useSetting } from '@/hooks/useSalon';
import { useZodForm } from '@/hooks/useZodForm';
import { changePreferences } from '@/rules/settings/preferences';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../form/TextField';

export function SalonNameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const { control, handleSubmit, formState } = useZodForm(
    (fields) => z.object({ salonName: fields.text('tag') }),
    { salonName: useSetting('salonName') },
  );
  const save = handleSubmit((values) => perform(changePreferences, values).then(onClose));
  return (
    <Sheet
      title={t('settings.salon')}
      isDirty={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={save} />}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="salonName"
        label={t('settings.salonName.label')}
        autoCapitalize="words"
      />
    </Sheet>
  );
}
