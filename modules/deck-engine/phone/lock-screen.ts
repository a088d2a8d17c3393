import { Platform } from 'react-native';
import type { PlaybackControlName } from 'react-native-audio-api';

import type { NowPlaying, RemoteCommand } from '../src/host';
import type { AudioLibrary } from './audio-library';
import { blankArtworkUri } from './bundled-files';
import { pathOf } from './native-host';

/** iOS starts with every control on, and skip buttons hide next and previous. Android has none on. */
const CONTROL_CHANGES: Partial<Record<PlaybackControlName, boolean>> =
  Platform.OS === 'ios'
    ? { skipForward: false, skipBackward: false }
    : { play: true, pause: true, nextTrack: true, previousTrack: true, seekTo: true };

/** Returns the function that says what to show. */
export function createLockScreen(
  { PlaybackNotificationManager: manager }: AudioLibrary,
  onCommand: (command: RemoteCommand) => void,
): (nowPlaying: NowPlaying | null) => void {
  let wanted: NowPlaying | null = null;
  let shown: NowPlaying | null = null;
  let updates = Promise.resolve();

  async function display(track: NowPlaying): Promise<void> {
    // Android decodes artwork each time it is given, and neither system can be told to clear it.
    const artworkChanged = shown?.artworkUrl !== track.artworkUrl;
    const artworkUri = artworkChanged ? (track.artworkUrl ?? (await blankArtworkUri())) : null;
    await manager.show({
      title: track.title,
      artist: track.artist ?? '',
      album: track.album ?? '',
      duration: track.durationMs / 1000,
      elapsedTime: track.positionMs / 1000,
      // iOS reads only this to tell whether the track is moving.
      speed: track.playing ? track.rate : 0,
      state: track.playing ? 'playing' : 'paused',
      ...(artworkUri && { artwork: { uri: pathOf(artworkUri) } }),
    });
    if (shown) return;
    for (const [control, enabled] of Object.entries(CONTROL_CHANGES)) {
      await manager.enableControl(control as PlaybackControlName, enabled);
    }
  }

  async function update(): Promise<void> {
    const track = wanted;
    // Showing starts Android's service, which a track that was only restored has no need of.
    if (track === shown || (!shown && !track?.playing)) return;
    await (track ? display(track) : manager.hide());
    shown = track;
  }

  function show(nowPlaying: NowPlaying | null): void {
    wanted = nowPlaying;
    updates = updates
      .then(update)
      .catch((error: unknown) => console.warn('The lock screen was not updated', error));
  }

  manager.addEventListener('playbackNotificationPlay', () => onCommand({ kind: 'play' }));
  manager.addEventListener('playbackNotificationPause', () => onCommand({ kind: 'pause' }));
  manager.addEventListener('playbackNotificationStop', () => onCommand({ kind: 'pause' }));
  manager.addEventListener('playbackNotificationNextTrack', () => onCommand({ kind: 'next' }));
  manager.addEventListener('playbackNotificationPreviousTrack', () =>
    onCommand({ kind: 'previous' }),
  );
  manager.addEventListener('playbackNotificationSeekTo', ({ value }) =>
    onCommand({ kind: 'seek', positionMs: value * 1000 }),
  );
  // Android 14 lets it be swiped away while playing, and the music still needs the service then.
  manager.addEventListener('playbackNotificationDismissed', () => {
    if (!wanted?.playing) show(null);
  });

  return show;
}
