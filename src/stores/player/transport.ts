import { soundOf } from '@/domain/deck-state';
import { type Voice, withPassedKeyLock } from '@/domain/mixing';
import type { QueueItem } from '@/domain/models';
import { currentItem, type Queue } from '@/domain/queue';
import { IDLE_PLAYER, type PlayerContext, showVoice } from './context';
import { applyDeck, type DeckMemory } from './deck-memory';

const PREVIOUS_RESTARTS_AFTER_MS = 3000;

interface OpenOptions {
  playing: boolean;
  startMs?: number;
  /** Which way to go on if the track cannot be opened. */
  direction?: 1 | -1;
  /** The track whose key lock stays on the Deck. */
  keyLockFrom?: Voice | null;
}

/** Puts tracks on the Deck and starts and stops them. */
export interface Transport {
  /** Takes this queue and opens its current item, or the nearest one that can be played. */
  open: (queue: Queue, options: OpenOptions) => void;
  /** Moves to the next track that can be played, and stops if there is none. */
  next: () => void;
  previous: () => void;
  play: () => void;
  pause: () => void;
  seek: (positionMs: number) => void;
  /** Also while the track is still opening. */
  positionMs: () => number;
}

export function createTransport(context: PlayerContext, memory: DeckMemory): Transport {
  const { engine, library, files, get, update, adjacent, reportFailure } = context;
  /** Each `open` overtakes those before it. */
  let attempt = 0;
  let startMs = 0;
  /** A play is counted when it is first heard, so not for tracks passed over while paused. */
  let uncountedTrackId: string | null = null;

  const positionMs = (): number =>
    get().status === 'ready' ? engine.position().positionMs : startMs;

  function start(): void {
    engine.play();
    if (uncountedTrackId === get().track?.id) void library.getState().countPlay(uncountedTrackId);
    uncountedTrackId = null;
  }

  function unload(): void {
    attempt++;
    engine.unload();
    update({ status: 'unloaded', playing: false, outgoingTrack: null });
  }

  const openItem = (item: QueueItem, options: OpenOptions): void =>
    open({ ...get().queue, currentId: item.id }, options);

  function passOver({ direction = 1, keyLockFrom = null }: Partial<OpenOptions>): void {
    const other = adjacent(direction) ?? adjacent(1);
    if (other) openItem(other, { playing: get().playing, direction, keyLockFrom });
    else unload();
  }

  async function load(voice: Voice, options: OpenOptions): Promise<void> {
    const thisAttempt = attempt;
    const loadedAtMs = startMs;
    try {
      const uri = files.engineUri(voice.track.fileUri);
      await engine.load(uri, { startMs: loadedAtMs, sound: soundOf(voice.deck) });
    } catch (error) {
      if (thisAttempt !== attempt) return;
      if (reportFailure(voice.track, error)) passOver(options);
      else unload();
      return;
    }
    if (thisAttempt !== attempt) return;
    // The controls were live while the file opened.
    if (get().deckState !== voice.deck) applyDeck(engine, get().deckState);
    if (startMs !== loadedAtMs) engine.seek(startMs);
    if (get().playing) start();
    update({ status: 'ready' });
  }

  function open(queue: Queue, options: OpenOptions): void {
    const track = library.getState().byId.get(currentItem(queue)?.trackId ?? '');
    attempt++;
    startMs = options.startMs ?? 0;
    if (!track) {
      const { repeat, autoMix } = get();
      engine.unload();
      update({ ...IDLE_PLAYER, queue, repeat, autoMix });
      return;
    }
    const own = memory.voiceOf(track);
    const voice = options.keyLockFrom ? withPassedKeyLock(options.keyLockFrom, own) : own;
    uncountedTrackId = startMs === 0 ? track.id : null;
    // A track that is asked for again gets another try: its file may be back.
    const unplayable = new Set(get().unplayable);
    unplayable.delete(track.id);
    const { playing } = options;
    update({
      ...showVoice(voice),
      queue,
      playing,
      unplayable,
      status: 'opening',
      outgoingTrack: null,
    });
    void load(voice, options);
  }

  function seek(toMs: number): void {
    if (get().status === 'ready') engine.seek(toMs);
    else startMs = toMs;
  }

  function pause(): void {
    engine.pause();
    update({ playing: false });
  }

  function play(): void {
    const { status, track, queue } = get();
    if (!track) return;
    if (status === 'unloaded') return open(queue, { playing: true, startMs });
    if (status === 'ready') start();
    update({ playing: true });
  }

  engine.onEnded(() => {
    const { status, repeat, queue } = get();
    const current = currentItem(queue);
    if (status !== 'ready' || !current) return;
    // The engine steps by itself, unless the track ended before the next one had opened.
    const following = repeat === 'one' && context.isPlayable(current) ? current : adjacent(1);
    if (following) return openItem(following, { playing: get().playing });
    uncountedTrackId = current.trackId;
    update({ playing: false });
  });

  engine.onError((error) => {
    const { track, status } = get();
    if (!track || status !== 'ready') return;
    if (reportFailure(track, error)) passOver({});
    else pause();
  });

  return {
    open,
    play,
    pause,
    seek,
    positionMs,

    next() {
      const following = adjacent(1);
      if (following) return openItem(following, { playing: get().playing });
      pause();
      seek(0);
    },

    previous() {
      const preceding = positionMs() > PREVIOUS_RESTARTS_AFTER_MS ? null : adjacent(-1);
      if (preceding) openItem(preceding, { playing: get().playing, direction: -1 });
      else seek(0);
    },
  };
}
