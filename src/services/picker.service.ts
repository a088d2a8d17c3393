import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { AudioPicker, PickedFile } from './files';

/** Android types some Ogg files as applications, and a browser goes by what the system knows. */
const AUDIO_TYPES = Platform.select({
  android: ['audio/*', 'application/ogg', 'application/x-flac'],
  web: ['audio/*', '.m4a', '.m4b', '.aac', '.flac', '.ogg', '.oga', '.opus', '.aif', '.aiff'],
  default: ['audio/*'],
});

let showing: Promise<PickedFile[]> | undefined;

async function show(): Promise<PickedFile[]> {
  // The picker's own copy to the cache would take the space twice, before any check or progress.
  const { assets } = await getDocumentAsync({
    type: AUDIO_TYPES,
    multiple: true,
    copyToCacheDirectory: false,
    // Otherwise a browser reads every chosen file into memory, whole and at once.
    base64: false,
  });
  return (assets ?? []).map(({ name, size, uri }) => ({ name, sizeBytes: size ?? null, uri }));
}

export const audioPicker: AudioPicker = {
  pick() {
    // A browser may never say that its picker was left. A phone refuses to show a second.
    if (Platform.OS === 'web') return show();
    return (showing ??= show().finally(() => (showing = undefined)));
  },

  release({ uri }) {
    if (Platform.OS === 'web') URL.revokeObjectURL(uri);
    // Only iOS hands over a temporary copy. On Android this is the user's own file.
    if (Platform.OS !== 'ios') return;
    try {
      new File(uri).delete();
    } catch {
      // iOS empties its temporary folder in time.
    }
  },
};
