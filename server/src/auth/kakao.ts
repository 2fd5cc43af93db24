import { parse } from 'lossless-json';
import { z } from 'zod';

type KakaoVerdict = { kakaoId: string } | 'rejected' | 'unavailable';

export type KakaoVerifier = (accessToken: string) => Promise<KakaoVerdict>;

const digits = z.string().regex(/^\d+$/);
const tokenInfoSchema = z.object({ id: digits, app_id: digits });
const malformedTokenSchema = z.object({ code: z.literal('-2') });

// Numbers stay text: a user's id has 64 bits, and rounding it could open a neighbour's account.
const bodyOf = async (response: Response) => parse(await response.text(), null, String);

export function createKakaoVerifier(
  appId: string,
  { origin = 'https://kapi.kakao.com', timeoutMs = 5000 } = {},
): KakaoVerifier {
  return async (accessToken) => {
    try {
      const response = await fetch(`${origin}/v1/user/access_token_info`, {
        headers: { authorization: `Bearer ${accessToken}` },
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status === 401) return 'rejected';
      const body = await bodyOf(response);
      if (!response.ok)
        return malformedTokenSchema.safeParse(body).success ? 'rejected' : 'unavailable';

      const { id, app_id } = tokenInfoSchema.parse(body);
      // Any other app that she has signed in to holds a token that Kakao calls valid.
      return app_id === appId ? { kakaoId: id } : 'rejected';
    } catch {
      return 'unavailable';
    }
  };
}
