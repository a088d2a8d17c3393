import { playbackRate } from '@/domain/deck-state';
import type { PlayerContext } from './context';
import type { Transport } from './transport';

/** The system runs the position on by itself. Further off than this, the track has jumped. */
const JUMP_MS = 1000;

/** Keeps the lock screen showing the current track, and obeys its controls. */
export function connectLockScreen(context: PlayerContext, transport: Transport): void {
  const { engine, system, files, get } = context;
  let artwork: { uri: string | null; url: string | null } = { uri: null, url: null };
  let shown = { positionMs: 0, rate: 0, atMs: 0 };

  function findArtwork(uri: string | null): void {
    const wanted = (artwork = { uri, url: null });
    if (!uri) return;
    files.imageUrl(uri).then(
      (url) => {
        if (artwork !== wanted) return;
        artwork = { uri, url };
        show();
      },
      // The lock screen does without a picture that has gone missing.
      () => undefined,
    );
  }

  function show(atMs = performance.now()): void {
    const { track, playing, deckState } = get();
    if (!track) return system.show(null);
    if (track.artworkUri !== artwork.uri) findArtwork(track.artworkUri);
    const { title, artist, album, durationMs } = track;
    const positionMs = transport.positionMs();
    const rate = playbackRate(deckState);
    shown = { positionMs, rate: playing ? rate : 0, atMs };
    const artworkUrl = artwork.url;
    system.show({ title, artist, album, artworkUrl, durationMs, positionMs, rate, playing });
  }

  context.subscribe((now, before) => {
    if (
      now.track !== before.track ||
      now.playing !== before.playing ||
      now.deckState.tempoPct !== before.deckState.tempoPct
    ) {
      show();
    }
  });

  engine.onPosition(({ positionMs, heardAtMs, motion }) => {
    if (motion !== 'motor' || get().status !== 'ready') return;
    const expectedMs = shown.positionMs + (heardAtMs - shown.atMs) * shown.rate;
    if (Math.abs(positionMs - expectedMs) > JUMP_MS) show(heardAtMs);
  });

  system.onCommand((command) => {
    if (command.kind === 'seek') transport.seek(command.positionMs);
    else transport[command.kind]();
  });
}
