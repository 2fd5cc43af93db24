import { z } from 'zod';

/** The body of every answer with a status of 400 or above. */
export const refusalSchema = z.object({
  code: z.string().describe('Stable, for programs.'),
  message: z.string().describe('In English, for people.'),
});
