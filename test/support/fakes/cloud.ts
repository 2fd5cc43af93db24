import {
  createMemoryBackend,
  createMemoryServer,
  createMemoryVault,
} from '../../../dev/standIns/memoryBackend';

/** Give two phones the same `cloudServer` and they share an account. */
export function createFakeCloud({ files, cloudServer = createMemoryServer() }) {
  const vault = createMemoryVault();
  return {
    server: cloudServer,
    vault,
    backend: createMemoryBackend(cloudServer, vault, files),
    kakao: {
      logIn: jest.fn(async () => 'test-login-1'),
      logOut: jest.fn(async () => undefined),
      unlink: jest.fn(async () => undefined),
    },
  };
}
