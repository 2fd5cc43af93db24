import { SCHEMA_VERSION as schemaVersion } from '@/rules/salon/document';
import type { Cloud, KakaoLogin, SessionVault } from '@/services/cloud';
import type { Files } from '@/services/files';

import type { Transfers } from '../../adapters/http';
import { createHttpBackend } from '../../adapters/httpBackend';
import { KAKAO_TEST_LOGINS } from './kakaoLogins';
import { createMemoryBackend, createMemoryServer, createMemoryVault } from './memoryBackend';

export interface DevCloudOptions {
  /** Of a running dev/server.ts. Without one the backend is in memory, and empty at each launch. */
  serverUrl?: string;
  /** For the in-memory backend: `timeout` or `refuse`. `off` is a build with no cloud at all. */
  behaviour?: string;
  /** Which test login Kakao answers with, from 1. */
  account?: number;
  /** For a real server's session. */
  vault: SessionVault;
}

export const cloudEnvironment = {
  serverUrl: process.env.EXPO_PUBLIC_DEV_SERVER_URL,
  behaviour: process.env.EXPO_PUBLIC_DEV_CLOUD,
};

export function createDevCloud(
  files: Files,
  transfers: Transfers,
  options: DevCloudOptions,
): Cloud {
  const { serverUrl: apiUrl, behaviour, account = 1 } = options;
  if (behaviour === 'off') return undefined;

  const kakao: KakaoLogin = {
    logIn: async () => KAKAO_TEST_LOGINS[account - 1]?.accessToken,
    logOut: async () => undefined,
    unlink: async () => undefined,
  };
  const isReal = apiUrl && !behaviour;
  const vault = isReal ? options.vault : createMemoryVault();
  const backend = isReal
    ? createHttpBackend({ apiUrl, schemaVersion, vault, transfers })
    : createMemoryBackend(createMemoryServer(behaviour), vault, files);
  return { backend, kakao, vault };
}
