/** Accepted by the in-memory backend and by dev/server.ts, and by nothing that ships. */
export const KAKAO_TEST_LOGINS = [
  { name: 'Test account 1', accessToken: 'test-login-1' },
  { name: 'Test account 2', accessToken: 'test-login-2' },
] as const;

/** Any `test-login-<digits>` is the test user with that id. */
export const kakaoIdOfTestLogin = (accessToken: string): string | undefined =>
  /^test-login-(\d{1,19})$/.exec(accessToken)?.[1];
