import { cloudEnvironment, type DevCloudOptions } from '../standIns/cloud';
import { launchOptions } from './launchOptions';

const serverUrl = launchOptions.get('server') ?? cloudEnvironment.serverUrl;

// By server, so that one's token is never sent to another.
const sessionKey = `topcoat-session ${serverUrl}`;

export const cloudOptions: DevCloudOptions = {
  serverUrl,
  behaviour: launchOptions.get('cloud') ?? cloudEnvironment.behaviour,
  account: Number(launchOptions.get('kakao') ?? 1),
  vault: {
    read: async () => localStorage.getItem(sessionKey) ?? undefined,
    write: async (token) => localStorage.setItem(sessionKey, token),
    clear: async () => localStorage.removeItem(sessionKey),
  },
};
