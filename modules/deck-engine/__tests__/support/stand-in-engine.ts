import { createEmitter } from '../../src/emitter';
import { EngineError } from '../../src/engine-error';
import { AT_REST } from '../../src/position-feed';
import type { DeckEngine, DeckPosition, NextTrack } from '../../src/types';

export interface StandInEngine extends DeckEngine {
  /** Every `DeckEngine` call so far, as its name and arguments. */
  calls: [string, ...unknown[]][];
  /** Moves the fake clock. */
  advance(ms: number): void;
  /** The track on the deck, and the one that would follow it. */
  currentUri(): string | null;
  nextTrack(): NextTrack | null;
  fail(error: Error): void;
}

const TICK_MS = 50;

/**
 * A `DeckEngine` for store tests: a position counter on a fake clock, with no sound.
 * A name that holds "corrupt" is unsupported, and one that holds "missing" is not found.
 */
export function createStandInEngine(
  durationMsOf: (uri: string) => number = () => 180_000,
): StandInEngine {
  const positions = createEmitter<[DeckPosition]>();
  const advanced = createEmitter<[string]>();
  const ended = createEmitter();
  const errors = createEmitter<[Error]>();
  const calls: StandInEngine['calls'] = [];
  let state = AT_REST;
  let uri: string | null = null;
  let next: NextTrack | null = null;
  let [tempo, spin, anchorMs, mixMs, loads, nexts, steps] = [1, 0, 0, 0, 0, 0, 0];

  const durationMs = () => (uri === null ? 0 : durationMsOf(uri));
  const clamp = (ms: number) => Math.min(Math.max(ms, 0), durationMs());
  const ignore = () => undefined;

  function change(patch: Partial<DeckPosition>) {
    state = { ...state, ...patch };
    state.rate = state.playing && state.motion === 'motor' ? tempo : 0;
    positions.emit(state);
  }

  async function open(name: string) {
    await Promise.resolve();
    if (name.includes('corrupt')) throw new EngineError('unsupported');
    if (name.includes('missing')) throw new EngineError('not-found');
    durationMsOf(name);
  }

  function replace(name: string | null, rate: number, patch: Partial<DeckPosition>) {
    [uri, next, tempo] = [name, null, rate];
    change({ ...AT_REST, scrubId: state.scrubId, ...patch });
  }

  function stepTo(track: NextTrack) {
    mixMs = Math.min(1000 * track.mixSeconds, (durationMs() - state.positionMs) / tempo);
    replace(track.uri, track.sound.rate, { playing: true, mix: mixMs > 0 ? 0 : null });
    steps++;
    advanced.emit(track.tag);
  }

  function seek(ms: number) {
    const { loop } = state;
    const inside = loop && ms >= loop.startMs && ms < loop.endMs;
    anchorMs += ms - state.positionMs;
    change({ positionMs: clamp(ms), loop: inside ? loop : null, mix: null });
  }

  function tick(ms: number) {
    if (state.motion === 'held') change({ positionMs: clamp(state.positionMs + spin * ms) });
    if (!state.playing || state.motion !== 'motor') return;
    const { loop } = state;
    let positionMs = state.positionMs + tempo * ms;
    if (loop && positionMs >= loop.endMs) positionMs -= loop.endMs - loop.startMs;
    const mix = state.mix === null ? 1 : state.mix + ms / mixMs;
    change({ positionMs: clamp(positionMs), mix: mix < 1 ? mix : null });
    const leftMs = (durationMs() - state.positionMs) / tempo;
    if (loop || (state.mix !== null && leftMs > 0)) return;
    if (next && leftMs <= 1000 * next.mixSeconds) stepTo(next);
    else if (leftMs <= 0) {
      change({ playing: false });
      ended.emit();
    }
  }

  const commands: Omit<DeckEngine, 'position' | `on${string}`> = {
    async load(name, { startMs = 0, sound } = {}) {
      const turn = ++loads;
      await open(name);
      if (turn !== loads) return;
      nexts++;
      replace(name, sound?.rate ?? 1, { positionMs: Math.min(startMs, durationMsOf(name)) });
    },
    unload() {
      loads++;
      nexts++;
      replace(null, 1, {});
    },
    async setNext(track) {
      const turn = ++nexts;
      next = null;
      if (track) await open(track.uri);
      if (turn === nexts) next = track;
    },
    async startTransition(name, mixSeconds, options) {
      const [turn, from] = [loads, steps];
      await open(name);
      if (turn !== loads || from !== steps) return;
      const sound = options?.sound ?? ({ rate: 1 } as NextTrack['sound']);
      stepTo({ uri: name, tag: options?.tag ?? name, sound, mixSeconds });
    },
    play() {
      const over = !next && state.motion === 'motor' && state.positionMs >= durationMs();
      change({ playing: uri !== null, positionMs: over ? 0 : state.positionMs });
    },
    pause: () => change({ playing: false, mix: null }),
    seek(ms) {
      seek(ms);
      if (state.motion === 'scrubbed') change({ motion: 'motor' });
    },
    setRate(rate) {
      tempo = rate;
      change({});
    },
    startLoop: (startMs, endMs) =>
      change({
        loop: { startMs, endMs },
        positionMs: state.positionMs < endMs ? state.positionMs : startMs,
      }),
    stopLoop: () => change({ loop: null }),
    beginScratch() {
      [anchorMs, spin] = [state.positionMs, 0];
      change({ motion: 'held', mix: null });
    },
    moveScratch: (ms) => state.motion === 'held' && change({ positionMs: clamp(anchorMs + ms) }),
    scratch: (velocity) => void (spin = velocity),
    endScratch: () => state.motion === 'held' && change({ motion: 'motor' }),
    beginScrub: () => change({ motion: 'scrubbed', mix: null }),
    moveScrub: (ms) => state.motion === 'scrubbed' && seek(ms),
    endScrub(ms, scrubId) {
      if (state.motion !== 'scrubbed') return change({ scrubId });
      seek(ms);
      change({ motion: 'motor', scrubId });
    },
    prepareSfx: () => Promise.resolve(),
    setPitchSemitones: ignore,
    setEq: ignore,
    setFilter: ignore,
    setColor: ignore,
    setSlip: ignore,
    setCut: ignore,
    setCues: ignore,
    fireSfx: ignore,
  };

  const recorded = Object.entries(commands).map(([name, command]) => [
    name,
    (...args: unknown[]) => {
      calls.push([name, ...args]);
      return (command as (...args: unknown[]) => unknown)(...args);
    },
  ]);

  return {
    ...(Object.fromEntries(recorded) as typeof commands),
    position: () => state,
    onPosition: positions.on,
    onAdvanced: advanced.on,
    onEnded: ended.on,
    onError: errors.on,
    calls,
    advance(ms) {
      for (let left = ms; left > 0; left -= TICK_MS) tick(Math.min(left, TICK_MS));
    },
    currentUri: () => uri,
    nextTrack: () => next,
    fail: errors.emit,
  };
}
