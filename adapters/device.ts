import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';

import type { Device } from '@/services/device';

export function createDevice(): Device {
  const locales = getLocales();
  return {
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
    region: locales[0]?.regionCode ?? undefined,
    uses24HourClock: getCalendars()[0]?.uses24hourClock ?? false,
    decimalMark: locales[0]?.decimalSeparator ?? '.',
    appVersion: Constants.expoConfig?.version ?? '',
    async isOnline() {
      const { isConnected, isInternetReachable } = await getNetworkStateAsync();
      return isConnected !== false && isInternetReachable !== false;
    },
    openSettings,
    // iOS rejects when she cancels its "Call?" prompt.
    call: (phone) => openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => false),
  };
}
