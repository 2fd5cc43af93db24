import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import release from '../app.config';

const config: ExpoConfig = {
  name: release.name,
  slug: release.slug,
  scheme: release.scheme,
  version: release.version,
  userInterfaceStyle: release.userInterfaceStyle,
  extra: release.extra,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
