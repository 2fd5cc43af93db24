import type { Cloud } from '@/services/cloud';

import { buildSettings } from './buildSettings';
import { createHttpBackend } from './httpBackend';
import { createKakaoLogin } from './kakaoLogin';
import { keychainVault as vault } from './keychainVault';
import { transfers } from './transfers';

export function createCloud(): Cloud {
  const { apiUrl, kakaoNativeAppKey, schemaVersion } = buildSettings();
  if (!apiUrl || !kakaoNativeAppKey) return undefined;
  return {
    backend: createHttpBackend({ apiUrl, schemaVersion, vault, transfers }),
    kakao: createKakaoLogin(kakaoNativeAppKey),
    vault,
  };
}
