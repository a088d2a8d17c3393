import { createEmitter } from '../src/emitter';
import type { NowPlaying, RemoteCommand, SystemAudio } from '../src/host';
import { engineUrl } from './assets';

type MediaSessionControls = Pick<SystemAudio, 'show' | 'onCommand'>;

function describe(session: MediaSession, nowPlaying: NowPlaying): void {
  const { title, artist, album, artworkUrl, durationMs, positionMs, rate, playing } = nowPlaying;
  session.metadata = new MediaMetadata({
    title,
    artist: artist ?? '',
    album: album ?? '',
    artwork: artworkUrl ? [{ src: artworkUrl }] : [],
  });
  session.playbackState = playing ? 'playing' : 'paused';
  session.setPositionState({
    duration: durationMs / 1000,
    position: Math.min(Math.max(positionMs, 0), durationMs) / 1000,
    // It throws on 0, and stops the clock by itself while paused.
    playbackRate: rate || 1,
  });
}

/**
 * Media keys and the system's player. Browsers give those only to a page with a playing media
 * element, and Web Audio does not count, so a silent one plays whenever the deck does.
 */
export function createMediaSession(): MediaSessionControls {
  const commands = createEmitter<[RemoteCommand]>();
  let silence: HTMLAudioElement | null = null;
  let playing = false;

  function connect(session: MediaSession): HTMLAudioElement {
    session.setActionHandler('play', () => commands.emit({ kind: 'play' }));
    session.setActionHandler('pause', () => commands.emit({ kind: 'pause' }));
    session.setActionHandler('stop', () => commands.emit({ kind: 'pause' }));
    session.setActionHandler('nexttrack', () => commands.emit({ kind: 'next' }));
    session.setActionHandler('previoustrack', () => commands.emit({ kind: 'previous' }));
    session.setActionHandler('seekto', ({ seekTime = 0 }) =>
      commands.emit({ kind: 'seek', positionMs: 1000 * seekTime }),
    );
    const element = new Audio(engineUrl('silence'));
    element.loop = true;
    // The system pauses the element itself for a call, or when headphones are unplugged.
    element.onpause = () => {
      if (playing && element.paused) commands.emit({ kind: 'pause' });
    };
    return element;
  }

  function show(nowPlaying: NowPlaying | null): void {
    if (!('mediaSession' in navigator)) return;
    const session = navigator.mediaSession;
    silence ??= connect(session);
    playing = nowPlaying?.playing ?? false;
    // A refusal costs only the media keys, and the next change tries again.
    if (playing) silence.play().catch(() => undefined);
    else silence.pause();
    if (nowPlaying) return describe(session, nowPlaying);
    session.metadata = null;
    session.playbackState = 'none';
    // Unloading the element is what takes the system's player away.
    silence.load();
  }

  return { show, onCommand: commands.on };
}
