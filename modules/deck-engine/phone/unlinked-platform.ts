import { EngineError } from '../src/engine-error';
import type { AudioPlatform } from '../src/host';

const HOW_TO_LINK =
  'The audio engine is not in this build, and Expo Go cannot run it. Build the app with "npm run ios" or "npm run android".';

const refuse = (): Promise<never> => Promise.reject(new EngineError('unavailable', HOW_TO_LINK));
const ignore = (): void => {
  'worklet';
};

/** Lets the app load far enough to say what is wrong. */
export const unlinkedPlatform: AudioPlatform = {
  start: refuse,
  host: {
    send: ignore,
    open: refuse,
    close: ignore,
    sfxUri: refuse,
    onReport: () => ignore,
    onFailure: () => ignore,
  },
  inspector: { probe: refuse, openFeatures: refuse },
  system: { show: ignore, onCommand: () => ignore, setDeckVisible: ignore },
};
