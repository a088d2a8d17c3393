/** The app's one engine, on the host of the platform that it is bundled for. */
import { createDeckEngine } from './deck-engine';
import { createGestures } from './gestures';
import { platform } from './platform';

export const audioPlatform = platform;
export const deckEngine = createDeckEngine(platform.host);
/** The same calls as `deckEngine`'s, in an object that a worklet can capture. */
export const deckGestures = createGestures(platform.host.send);
