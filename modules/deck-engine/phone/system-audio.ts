import { AppState, Platform } from 'react-native';

import { createEmitter } from '../src/emitter';
import type { RemoteCommand, SystemAudio } from '../src/host';
import type { AudioLibrary } from './audio-library';
import { createLockScreen } from './lock-screen';
import type { NativeHost } from './native-host';
import type { Output } from './output';
import { watchRouteChanges } from './route-changes';

/** The lock screen, calls and headphones, each turned into commands for the player. */
export function createSystemAudio(
  library: AudioLibrary,
  native: NativeHost,
  output: Output,
): SystemAudio {
  const { AudioManager } = library;
  const commands = createEmitter<[RemoteCommand]>();
  let playing = false;
  let resumeAfterInterruption = false;
  let deckVisible = false;

  function command(remote: RemoteCommand): void {
    if (remote.kind === 'pause') resumeAfterInterruption = false;
    commands.emit(remote);
  }

  const pause = (): void => command({ kind: 'pause' });
  const showOnLockScreen = createLockScreen(library, command);
  const routes = watchRouteChanges(library, native, output, pause);
  output.onRefused(pause);

  function beginInterruption(): void {
    resumeAfterInterruption ||= playing;
    commands.emit({ kind: 'pause' });
    output.giveUp();
  }

  async function endInterruption(shouldResume: boolean): Promise<void> {
    const resume = shouldResume && !(await routes.leftWhileClosed()) && resumeAfterInterruption;
    resumeAfterInterruption = false;
    if (resume) commands.emit({ kind: 'play' });
  }

  AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) => {
    if (type === 'began') beginInterruption();
    else void endInterruption(shouldResume);
  });
  // On iOS this only listens. On Android it takes the sound from other apps, so it waits for ours.
  if (Platform.OS === 'ios') AudioManager.observeAudioInterruptions(true);
  native.onActivity((activity) => {
    if (activity === 'sounding') AudioManager.observeAudioInterruptions(true);
  });

  const updateReady = (): void =>
    output.setReady(deckVisible && AppState.currentState !== 'background');
  AppState.addEventListener('change', updateReady);

  return {
    show(nowPlaying) {
      const started = !playing && nowPlaying?.playing;
      playing = nowPlaying?.playing ?? false;
      if (started || !nowPlaying) resumeAfterInterruption = false;
      if (started) output.allow();
      showOnLockScreen(nowPlaying);
    },
    onCommand: commands.on,
    setDeckVisible(visible) {
      deckVisible = visible;
      updateReady();
    },
  };
}
