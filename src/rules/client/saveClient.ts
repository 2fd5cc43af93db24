import { z } from 'zod';

import { CLIENT_LIMITS } from '@/constants/clients';
import { TEXT_LIMITS } from '@/constants/limits';
import { birthdaySchema, type Client, clientSchema } from '@/types/client';
import { photoNameSchema } from '@/types/primitives';

import { newClient } from '../newClient';
import { cleanPhone, typedPhoneSchema } from '../phone';
import { addRow, updateRow } from '../salon/changes';
import { findRow } from '../salon/queries';
import { accept, refuse, type Rule } from '../salon/rule';
import { uniqueTags } from './tags';

const text = (kind: keyof typeof TEXT_LIMITS) => z.string().trim().max(TEXT_LIMITS[kind]);
const tags = z.array(text('tag')).max(CLIENT_LIMITS.tags).transform(uniqueTags);

const orBlank = (schema: z.ZodString) =>
  z.union([z.literal(''), schema]).transform((value) => value || undefined);

const detailsSchema = clientSchema
  .pick({ isVip: true, doNotPost: true })
  .extend({
    reading: orBlank(text('name')),
    birthday: orBlank(birthdaySchema),
    photoUri: orBlank(photoNameSchema),
    phone: typedPhoneSchema().transform((typed) => cleanPhone(typed) || undefined),
    preferences: text('note'),
    notes: text('note'),
    styleTags: tags,
    cautionTags: tags,
    revisitDays: z.int().min(1).max(CLIENT_LIMITS.revisitDays),
    noShowCount: z.int().min(0).max(CLIENT_LIMITS.noShows),
  })
  .partial()
  .extend({
    name: text('name')
      .min(1)
      .overwrite((name) => name.replace(/\s{2,}/g, ' ')),
  });

/** With an id it edits that client: a field left out stays as it is, and a blank one is cleared. */
export type ClientDetails = z.input<typeof detailsSchema> & { id?: string };

type SaveRefusal = { code: 'missing' } | { code: 'invalid'; field: string };

export const saveClient: Rule<ClientDetails, Client, SaveRefusal> = (salon, input, context) => {
  const given = Object.entries(input).filter(([, value]) => value !== undefined);
  const { data: details, error } = detailsSchema.safeParse(Object.fromEntries(given));
  if (error) return refuse({ code: 'invalid', field: String(error.issues[0]?.path[0]) });

  if (input.id === undefined) {
    const client = newClient(details, context);
    return accept('clientAdded', [addRow('clients', client)], client);
  }
  const client = findRow(salon, 'clients', input.id);
  if (!client) return refuse({ code: 'missing' });
  const patch = { ...details, updatedAt: context.now };
  return accept('clientEdited', [updateRow('clients', client, patch)], { ...client, ...patch });
};
