import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { schemaVersion } from './src/constants/schema.json';

const config: ExpoConfig = {
  name: 'Topcoat',
  slug: 'topcoat',
  scheme: 'topcoat',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: 'app.topcoat.salon' },
  android: { package: 'app.topcoat.salon' },
  plugins: [['expo-router', { sitemap: false }]],
  extra: { schemaVersion },
};

export default config;
