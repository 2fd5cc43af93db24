import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CLIENT_LIMITS } from '@/constants/clients';
import { DEFAULT_REVISIT_DAYS, TEXT_LIMITS } from '@/constants/limits';
import { splitTags, uniqueTags } from '@/rules/client/tags';
import { typedPhoneSchema } from '@/rules/phone';
import type { Client } from '@/types/client';

import { useZodForm } from '../useZodForm';

const valuesOf = (client: Partial<Client> = {}) => ({
  name: client.name ?? '',
  reading: client.reading ?? '',
  phone: client.phone ?? '',
  birthday: client.birthday ?? '',
  photoUri: client.photoUri ?? '',
  preferences: client.preferences ?? '',
  notes: client.notes ?? '',
  styleTags: { chosen: client.styleTags ?? [], typed: '' },
  cautionTags: { chosen: client.cautionTags ?? [], typed: '' },
  isVip: client.isVip ?? false,
  doNotPost: client.doNotPost ?? false,
  revisitDays: String(client.revisitDays ?? DEFAULT_REVISIT_DAYS),
  noShowCount: String(client.noShowCount ?? 0),
});

export function useClientForm(client: Client | undefined) {
  const { t } = useTranslation();
  return useZodForm((fields) => {
    // An allergy that she typed but did not add with the button is still saved.
    const tags = z
      .object({ chosen: z.array(z.string()), typed: z.string() })
      .transform(({ chosen, typed }) => uniqueTags([...chosen, ...splitTags(typed)]))
      .refine(
        (all) =>
          all.length <= CLIENT_LIMITS.tags && all.every((tag) => tag.length <= TEXT_LIMITS.tag),
        t('clients.tags.error', { most: CLIENT_LIMITS.tags, max: TEXT_LIMITS.tag }),
      );
    return z.object({
      name: fields.requiredText('name'),
      reading: fields.text('name'),
      phone: typedPhoneSchema(t('clients.form.phoneError')),
      birthday: z.string(),
      photoUri: z.string(),
      preferences: fields.text('note'),
      notes: fields.text('note'),
      styleTags: tags,
      cautionTags: tags,
      isVip: z.boolean(),
      doNotPost: z.boolean(),
      revisitDays: fields.wholeNumber(1, CLIENT_LIMITS.revisitDays),
      noShowCount: fields.wholeNumber(0, CLIENT_LIMITS.noShows),
    });
  }, valuesOf(client));
}

export type ClientFormControl = ReturnType<typeof useClientForm>['control'];
