// Lets this file import the app's own TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { LANGUAGES } from './src/constants/languages';
import { schemaVersion } from './src/constants/schema.json';
import permissionTexts from './src/i18n/permissionTexts.json';
import { palettes } from './src/theme/palette';

const APP_ID = 'app.topcoat.salon';

const apiUrl = process.env.TOPCOAT_API_URL?.replace(/\/+$/, '') || undefined;
const kakaoNativeAppKey = process.env.KAKAO_NATIVE_APP_KEY || undefined;

if (apiUrl && !apiUrl.startsWith('https://')) {
  throw new Error('TOPCOAT_API_URL must start with https://, since backups travel to it.');
}

// Libraries ask for these, and Topcoat uses none of them.
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_FULL_SCREEN_INTENT',
  'WRITE_CONTACTS',
];

// The plugin throws without a key.
const kakaoPlugins: ExpoConfig['plugins'] = kakaoNativeAppKey
  ? [
      [
        '@react-native-kakao/core',
        {
          nativeAppKey: kakaoNativeAppKey,
          android: { authCodeHandlerActivity: true },
          ios: { handleKakaoOpenUrl: true },
        },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: 'Topcoat',
  slug: 'topcoat',
  scheme: 'topcoat',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, { ios: permissionTexts[code] }])),
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { ...permissionTexts.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.navy,
    },
    permissions: ['CAMERA', 'POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    // Without `supportsRTL: false`, an Arabic or Hebrew system language mirrors every Android screen.
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-contacts',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: palettes.light.screen,
        dark: { image: './assets/splash.png', backgroundColor: palettes.dark.screen },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Kakao's library is linked with or without a key, so its repository is always needed.
          extraMavenRepos: [
            '../../node_modules/@notifee/react-native/android/libs',
            'https://devrepo.kakao.com/nexus/content/groups/public/',
          ],
        },
      },
    ],
    './plugins/withNotificationIcon',
    ...kakaoPlugins,
  ],
  extra: { schemaVersion, apiUrl, kakaoNativeAppKey },
};

export default config;
