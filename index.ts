import '@expo/metro-runtime';

import { createAnalytics } from './adapters/analytics';
import { createCloud } from './adapters/cloud';
import { createPhoneServices } from './adapters/phoneServices';
import { startApp } from './src/startApp';

startApp({ ...createPhoneServices(), cloud: createCloud(), analytics: createAnalytics() });
