import { z } from 'zod';

import { idSchema } from './primitives';

export const messageTemplateSchema = z.object({
  id: idSchema,
  kind: z.enum(['revisit', 'birthday', 'general', 'confirmation', 'reminder', 'thanks', 'opening']),
  body: z.string(),
});
export type MessageTemplate = z.infer<typeof messageTemplateSchema>;
export type MessageKind = MessageTemplate['kind'];
