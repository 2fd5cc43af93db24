import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { Alert } from 'react-native';

import { defaultSettings } from '@/rules/settings/defaults';
import type { Services } from '@/services';

import { generateSalon, SAMPLE_NAMES, type SampleName } from '../samples/generateSalon';
import { storeSalon } from '../samples/storeSalon';

async function installSample({ device, clock, storage }: Services, name: SampleName) {
  const { language, currency } = defaultSettings(device);
  await storeSalon(storage, await generateSalon({ name, now: clock.now(), language, currency }));
  await reloadAppAsync();
}

export const registerSampleMenu = (services: Services) =>
  registerDevMenuItems(
    SAMPLE_NAMES.map((name) => ({
      name: `Load the "${name}" sample`,
      shouldCollapse: true,
      callback: () =>
        Alert.alert(`Replace all data on this phone with the "${name}" sample?`, undefined, [
          { text: 'Cancel', style: 'cancel' },
          {
            text: 'Replace',
            style: 'destructive',
            onPress: () => void installSample(services, name),
          },
        ]),
    })),
  );
