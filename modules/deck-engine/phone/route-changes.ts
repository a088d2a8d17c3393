import { Platform } from 'react-native';

import type { AudioLibrary } from './audio-library';
import type { NativeHost } from './native-host';
import type { Output } from './output';

/** As the library names them: 14, 18, 24 and 25 are FM, telephony, safe speaker and submix. */
const BUILT_IN_ON_ANDROID = /^(Built-in|Other \((14|18|24|25)\))/;

export interface RouteChanges {
  /** Android tells a closed device nothing, so this asks whether headphones left meanwhile. */
  leftWhileClosed(): Promise<boolean>;
}

/** Calls `onLost` when headphones leave, before anything can be heard on the speaker. */
export function watchRouteChanges(
  { AudioManager }: AudioLibrary,
  native: NativeHost,
  output: Output,
  onLost: () => void,
): RouteChanges {
  let known = Promise.resolve<string[]>([]);

  /** The ids of Android's external outputs when last listed, and now. */
  function listAgain(): Promise<[before: string[], now: string[]]> {
    const before = known;
    if (Platform.OS === 'android') {
      known = AudioManager.getDevicesInfo().then(({ availableOutputs }) =>
        availableOutputs
          .filter(({ category }) => !BUILT_IN_ON_ANDROID.test(category))
          .map(({ id }) => id),
      );
    }
    return Promise.all([before, known]);
  }

  /** The list can lag behind the stream, so with headphones on, only an arrival is harmless. */
  async function brokenStreamMayBeLoss(): Promise<boolean> {
    const [before, now] = await listAgain();
    const onlyArrivals = now.length > before.length && before.every((id) => now.includes(id));
    return before.length > 0 && !onlyArrivals;
  }

  async function endHold(lost: boolean): Promise<void> {
    if (lost) {
      onLost();
      await output.silence();
    }
    native.releaseOutput();
  }

  output.onOpened(() => void listAgain());
  // OutputHold.cpp has silenced the output for each of these two reasons.
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') void endHold(true);
    if (reason === 'Unknown') void brokenStreamMayBeLoss().then(endHold);
  });

  return {
    async leftWhileClosed() {
      const [before, now] = await listAgain();
      return before.some((id) => !now.includes(id));
    },
  };
}
