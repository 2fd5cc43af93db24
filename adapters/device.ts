import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';

import type { Device } from '@/services/device';

/** On Xiaomi phones `regionCode` is an unvalidated system property, and Intl throws on a bad tag. */
function parseRegionCode(regionCode: string | null | undefined): string | undefined {
  return regionCode?.toUpperCase().match(/^(?:[A-Z]{2}|\d{3})$/)?.[0];
}

export function createDevice(): Device {
  const locales = getLocales();
  return {
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
    region: parseRegionCode(locales[0]?.regionCode),
    uses24HourClock: getCalendars()[0]?.uses24hourClock ?? false,
    decimalMark: locales[0]?.decimalSeparator ?? '.',
    appVersion: Constants.expoConfig?.version ?? '',
    async isOnline() {
      const { isConnected, isInternetReachable } = await getNetworkStateAsync();
      return isConnected !== false && isInternetReachable !== false;
    },
    openSettings,
    // iOS rejects when the user cancels its "Call?" prompt.
    call: (phone) => openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => false),
  };
}
