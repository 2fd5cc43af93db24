import { initializeKakaoSDK } from '@react-native-kakao/core';
import { isKakaoTalkLoginAvailable, login, logout, unlink } from '@react-native-kakao/user';

import type { KakaoLogin } from '@/services/cloud';

const BACKED_OUT: unknown[] = ['Cancelled', 'AccessDenied'];

const askForToken = (useKakaoAccountLogin: boolean) =>
  login({ useKakaoAccountLogin }).then(
    ({ accessToken }) => accessToken,
    (error: Error & { code?: string }) => {
      if (!BACKED_OUT.includes(error.code)) throw error;
      return undefined;
    },
  );

export function createKakaoLogin(nativeAppKey: string): KakaoLogin {
  // Kakao's SDK is not started for someone who never uses the cloud.
  let started: Promise<void> | undefined;
  const start = () => (started ??= initializeKakaoSDK(nativeAppKey));
  return {
    async logIn() {
      await start();
      try {
        return await askForToken(false);
      } catch (error) {
        // KakaoTalk can be installed and signed out. Kakao's web page still works then.
        if (await isKakaoTalkLoginAvailable()) return askForToken(true);
        throw error;
      }
    },
    logOut: () => start().then(logout),
    unlink: () => start().then(unlink),
  };
}
