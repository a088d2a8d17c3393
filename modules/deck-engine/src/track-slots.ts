import { createEmitter } from './emitter';
import type { EngineHost } from './host';
import { AT_REST, type PositionFeed } from './position-feed';
import { COMMAND, REPORT, reportSourceId, trackArguments, type Source } from './protocol';
import type { DeckEngine, NextTrack, TrackSound } from './types';

export const NEUTRAL: TrackSound = {
  rate: 1,
  pitchSemitones: 0,
  eqLowDb: 0,
  eqMidDb: 0,
  eqHighDb: 0,
  filter: 0,
};

type TrackCalls = Pick<
  DeckEngine,
  'load' | 'unload' | 'setNext' | 'startTransition' | 'seek' | 'onAdvanced' | 'onEnded' | 'onError'
>;

/** The calls that depend on which files are on the deck. The core says when it is done with each. */
export function createTrackSlots(
  host: EngineHost,
  feed: PositionFeed,
  open: (uri: string) => Promise<Source>,
): TrackCalls {
  const advanced = createEmitter<[string]>();
  const ended = createEmitter();
  const errors = createEmitter<[Error]>();
  /** Files that the core may step to by itself. */
  const waiting = new Map<number, { source: Source; tag: string }>();
  /** Counts the calls for each slot, so that a slow open can tell that it was overtaken. */
  const turns = { current: 0, next: 0, mix: 0 };
  let current: Source | null = null;
  let next: { source: Source; uri: string; tag: string } | null = null;

  async function openFor(slot: keyof typeof turns, uri: string): Promise<Source | null> {
    const turn = ++turns[slot];
    const source = await open(uri);
    if (turn === turns[slot]) return source;
    host.close(source.id);
    return null;
  }

  function withinTrack(positionMs: number): number {
    const durationMs = current ? (1000 * current.frames) / current.sampleRate : 0;
    return Math.min(Math.max(positionMs, 0), durationMs);
  }

  function replaceCurrent(source: Source | null, startMs: number): void {
    current = source;
    next = null;
    waiting.clear();
    turns.next++;
    turns.mix++;
    feed.foresee({ ...AT_REST, positionMs: withinTrack(startMs), scrubId: feed.latest().scrubId });
  }

  async function setNext(track: NextTrack | null): Promise<void> {
    if (track && next?.uri === track.uri && next.tag === track.tag) {
      const args = trackArguments(next.source, track.sound, track.mixSeconds);
      return host.send([COMMAND.retuneNext, ...args]);
    }
    next = null;
    turns.next++;
    host.send([COMMAND.setNext]);
    const source = track && (await openFor('next', track.uri));
    if (!track || !source) return;
    next = { source, uri: track.uri, tag: track.tag };
    waiting.set(source.id, next);
    host.send([COMMAND.setNext, ...trackArguments(source, track.sound, track.mixSeconds)]);
  }

  host.onReport((report) => {
    if (report[0] === REPORT.position) return;
    const id = reportSourceId(report);
    const arrived = waiting.get(id);
    waiting.delete(id);
    if (next?.source.id === id) next = null;
    if (report[0] === REPORT.released) host.close(id);
    if (report[0] === REPORT.ended && id === current?.id) ended.emit();
    if (report[0] === REPORT.advanced && arrived) {
      current = arrived.source;
      // A mix that was asked for out of the old track must not start out of this one.
      turns.mix++;
      advanced.emit(arrived.tag);
    }
  });

  host.onFailure((error, sourceId) => {
    if (sourceId === null || sourceId === current?.id) errors.emit(error);
    // The track then ends with none to follow, and opening this one again reports why.
    else if (sourceId === next?.source.id) void setNext(null);
  });

  return {
    async load(uri, { startMs = 0, sound = NEUTRAL } = {}) {
      const source = await openFor('current', uri);
      if (!source) return;
      const fromMs = Number.isFinite(startMs) ? startMs : 0;
      host.send([COMMAND.load, ...trackArguments(source, sound, fromMs)]);
      replaceCurrent(source, fromMs);
    },
    unload() {
      turns.current++;
      host.send([COMMAND.unload]);
      replaceCurrent(null, 0);
    },
    setNext,
    async startTransition(nextUri, seconds, { tag, sound } = { tag: nextUri, sound: NEUTRAL }) {
      const source = await openFor('mix', nextUri);
      if (!source) return;
      waiting.set(source.id, { source, tag });
      host.send([COMMAND.mixNow, ...trackArguments(source, sound, seconds)]);
    },
    seek(positionMs) {
      if (!Number.isFinite(positionMs)) return;
      host.send([COMMAND.seek, positionMs]);
      feed.foresee({ positionMs: withinTrack(positionMs), rate: 0, heardAtMs: performance.now() });
    },
    onAdvanced: advanced.on,
    onEnded: ended.on,
    onError: errors.on,
  };
}
