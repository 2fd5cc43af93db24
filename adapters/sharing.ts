import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { Share } from 'react-native';

import type { Sharing } from '@/services/sharing';

import { getFile } from './files';

export const sharing: Sharing = {
  // expo-sharing takes files only.
  shareText: async (message) => (await Share.share({ message })).action !== Share.dismissedAction,
  shareFile: async (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),
  async composeSms(phone, text) {
    if (!(await isAvailableAsync())) return 'unavailable';
    try {
      // Android always answers "unknown".
      return (await sendSMSAsync(phone, text)).result === 'cancelled' ? 'cancelled' : 'opened';
    } catch {
      // A phone can have telephony and still no SMS app.
      return 'unavailable';
    }
  },
  async copyText(text) {
    await setStringAsync(text);
  },
};
