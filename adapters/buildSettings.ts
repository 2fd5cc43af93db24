import Constants from 'expo-constants';

interface BuildSettings {
  apiUrl?: string;
  kakaoNativeAppKey?: string;
  schemaVersion: number;
}

/** What app.config.ts put into this build. */
export const buildSettings = () => Constants.expoConfig?.extra as BuildSettings;
