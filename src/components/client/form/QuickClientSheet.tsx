import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSaveClient } from '@/hooks/client/useSaveClient';
import { useZodForm } from '@/hooks/useZodForm';
import { looksLikePhone, typedPhoneSchema } from '@/rules/phone';
import type { Client } from '@/types/client';

import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { NameField, PhoneField } from './ContactFields';

interface QuickClientSheetProps {
  /** What she searched for: a name or a number. */
  typed: string;
  onAdded: (client: Client) => void;
  onClose: () => void;
}

/** Adds a client in the middle of something else. The rest of her details can wait. */
export function QuickClientSheet({ typed, onAdded, onClose }: QuickClientSheetProps) {
  const { t } = useTranslation();
  const saveClient = useSaveClient();
  const { control, handleSubmit, formState } = useZodForm(
    (fields) =>
      z.object({
        name: fields.requiredText('name'),
        phone: typedPhoneSchema(t('clients.form.phoneError')),
      }),
    looksLikePhone(typed) ? { name: '', phone: typed } : { name: typed, phone: '' },
  );
  const add = handleSubmit(async (details) => {
    const client = await saveClient(details);
    if (client) onAdded(client);
  });
  return (
    <Sheet
      title={t('clients.form.newTitle')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('clients.add')} onPress={add} />}
    >
      <NameField control={control} name="name" label={t('clients.form.name')} />
      <PhoneField control={control} name="phone" label={t('clients.form.phone')} />
    </Sheet>
  );
}
