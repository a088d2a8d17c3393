// Expo compiles only this file. This lets it import the project's other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withDeckEngine } from './plugins/with-deck-engine';
import { withOfflineRelease } from './plugins/with-offline-release';
import { colors } from './src/theme';

const APP_ID = 'app.localdj.player';

const config: ExpoConfig = {
  name: 'Local DJ',
  slug: 'local-dj',
  scheme: 'localdj',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.page },
    allowBackup: false,
    // Libraries ask for these. The system's pickers hand over files and photos without them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // The Deck and the sheets close through BackHandler, which predictive back would bypass.
    predictiveBackGestureEnabled: false,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/logo.png' },
  plugins: [
    'expo-router',
    // Its defaults are the ones wanted: background audio, and a media playback service.
    'react-native-audio-api',
    [
      'expo-image-picker',
      {
        photosPermission: 'Local DJ uses the photo that you choose as a track’s artwork.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 160, backgroundColor: colors.page },
    ],
  ],
};

export default withOfflineRelease(withDeckEngine(config));
