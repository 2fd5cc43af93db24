import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useClientForm } from '@/hooks/client/useClientForm';
import { useSaveClient } from '@/hooks/client/useSaveClient';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import type { Client } from '@/types/client';

import { Button } from '../../common/Button';
import { RowGroup } from '../../common/Rows';
import { SwitchField } from '../../form/SwitchField';
import { TextField } from '../../form/TextField';
import { ContactPickButton } from '../../importer/ContactPickButton';
import { goBack } from '../../layout/goBack';
import { Screen } from '../../layout/Screen';
import { BirthdayField } from './BirthdayField';
import { NameField, PhoneField } from './ContactFields';
import { PortraitField } from './PortraitField';
import { TagsField } from './TagsField';

const CONTACT_FIELDS = ['name', 'reading', 'phone', 'birthday'] as const;

export function ClientFormScreen({ client }: { client?: Client }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const saveClient = useSaveClient();
  const { control, handleSubmit, setValue, formState } = useClientForm(client);
  const markSaved = useDiscardGuard(formState.isDirty);

  const save = handleSubmit(async (details) => {
    const saved = await saveClient({ ...details, id: client?.id });
    if (!saved) return;
    markSaved();
    showSuccess(t('common.saved'));
    if (client) goBack();
    else router.replace(`/client/${saved.id}`);
  });

  function fillFrom(contact: Pick<Client, (typeof CONTACT_FIELDS)[number]>) {
    for (const name of CONTACT_FIELDS) {
      const value = contact[name];
      if (value) setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Screen
      title={t(client ? 'clients.form.editTitle' : 'clients.form.newTitle')}
      icon={client ? 'account-edit-outline' : 'account-plus-outline'}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <PortraitField control={control} clientId={client?.id} />
      {!client && <ContactPickButton onPicked={fillFrom} />}
      <NameField control={control} name="name" label={t('clients.form.name')} />
      <NameField control={control} name="reading" label={t('clients.form.reading')} />
      <PhoneField
        control={control}
        name="phone"
        label={t('clients.form.phone')}
        ownerId={client?.id}
      />
      <BirthdayField control={control} />
      <TagsField control={control} kind="cautionTags" />
      <TagsField control={control} kind="styleTags" />
      <TextField
        multiline
        control={control}
        name="preferences"
        label={t('clients.preferences')}
        placeholder={t('clients.form.preferencesExample')}
      />
      <TextField multiline control={control} name="notes" label={t('clients.notes')} />
      <TextField
        control={control}
        name="revisitDays"
        inputMode="numeric"
        selectTextOnFocus
        label={t('clients.form.revisitDays')}
        hint={t('clients.form.revisitHint')}
      />
      <TextField
        control={control}
        name="noShowCount"
        inputMode="numeric"
        selectTextOnFocus
        label={t('clients.form.noShows')}
        hint={t('clients.form.noShowsHint')}
      />
      <RowGroup>
        <SwitchField control={control} name="isVip" label={t('clients.vip')} />
        <SwitchField
          control={control}
          name="doNotPost"
          label={t('clients.doNotPost')}
          hint={t('clients.form.doNotPostHint')}
        />
      </RowGroup>
    </Screen>
  );
}
