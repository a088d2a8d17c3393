import type { AudioPlatform } from '../src/host';
import { loadAudioLibrary } from './audio-library';
import { createLinkedPlatform } from './linked-platform';
import type { NativeBindings } from './native-host';
import { unlinkedPlatform } from './unlinked-platform';

// Linked on import, not in `start`, because gesture worklets capture `send` as they are made.
const library = loadAudioLibrary();
// Absent if the library was built without a prebuild, which is what puts our sources into it.
const { deckHost } = globalThis as { deckHost?: NativeBindings };

export const platform: AudioPlatform =
  library && deckHost ? createLinkedPlatform(library, deckHost) : unlinkedPlatform;
