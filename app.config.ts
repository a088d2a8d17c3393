import type { ExpoConfig } from 'expo/config';

const PAGE_COLOR = '#030305';
const APP_ID = 'app.localdj.player';

const config: ExpoConfig = {
  name: 'Local DJ',
  slug: 'local-dj',
  scheme: 'localdj',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
};

export default config;
