import { TurboModuleRegistry } from 'react-native';
import type * as Library from 'react-native-audio-api';

export type AudioLibrary = Pick<typeof Library, 'AudioManager' | 'PlaybackNotificationManager'>;

/** Null where its native half is absent, as in Expo Go. Loading it also installs our host. */
export function loadAudioLibrary(): AudioLibrary | null {
  if (!TurboModuleRegistry.get('AudioAPIModule')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would throw in Expo Go
  return require('react-native-audio-api') as AudioLibrary;
}
