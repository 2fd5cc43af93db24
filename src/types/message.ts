import { z } from 'zod';

import { MESSAGE_KINDS } from '../constants/messages';
import { idSchema } from './primitives';

/** Stored only once she has edited or added it, so a change of language cannot overwrite it. */
export const messageTemplateSchema = z.object({
  /** An edited stock template has its kind as its id. */
  id: idSchema,
  kind: z.enum(MESSAGE_KINDS),
  /** Only a template that she added has one. */
  title: z.string().optional(),
  body: z.string(),
});
export type MessageTemplate = z.infer<typeof messageTemplateSchema>;
export type MessageKind = MessageTemplate['kind'];
