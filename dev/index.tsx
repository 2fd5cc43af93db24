import '@expo/metro-runtime';

import { Platform } from 'react-native';

import type { Services } from '@/services';
import { startApp } from '@/startApp';

// Required, not imported: the phone's libraries throw as soon as a browser evaluates them.
const { createDevServices }: { createDevServices: () => Services } =
  Platform.OS === 'web' ? require('./browser/services') : require('./phone/services');

startApp(createDevServices());
