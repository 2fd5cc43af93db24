import { z } from 'zod';

export const signInRequestSchema = z.strictObject({
  // Printable ASCII only, because it is passed on to Kakao in a header.
  accessToken: z.string().regex(/^[!-~]{1,2048}$/),
});

export const sessionSchema = z.object({
  token: z.string().describe('Sent from then on as `Authorization: Bearer <token>`.'),
  expiresAt: z.iso.datetime(),
});
export type Session = z.infer<typeof sessionSchema>;

/** What Kakao sends when someone unlinks the app from her Kakao account. */
export const unlinkNoticeSchema = z.object({
  app_id: z.string(),
  user_id: z.string().regex(/^\d{1,19}$/),
});
