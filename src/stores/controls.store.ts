import type { ColorKind, DeckEngine, SfxId } from '@deck-engine/types';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MarksRepository } from '@/db/marks.repository';
import { cuePositionMs } from '@/domain/cues';
import { beatLoop, beatsOf, manualLoop, type LoopSpan } from '@/domain/loops';
import type { CuePoint, SavedLoop, Track } from '@/domain/models';
import { effectiveBpm } from '@/domain/track';
import { messageFor } from '@/domain/user-error';
import { newId } from '@/lib/id';
import type { PlayerStore } from './player.store';

interface ControlsValues {
  cues: readonly CuePoint[];
  savedLoop: SavedLoop | null;
  /** The loop that the engine is playing, with its length if that is a number of beats. */
  activeLoop: (LoopSpan & { beats: number | null }) | null;
  /** Loop In has been pressed here, and waits for Loop Out. */
  loopInMs: number | null;
  colorKind: ColorKind;
  colorWet: number;
}

/** The current track's cues and loop, the colour effect and the pads. Positions are as heard. */
export interface ControlsState extends ControlsValues {
  setCue: (slot: number, positionMs: number) => void;
  clearCue: (slot: number) => void;
  /** Resizes the active loop if there is one, and switches it off if it has this length. */
  loopBeats: (beats: number, positionMs: number) => void;
  loopIn: (positionMs: number) => void;
  loopOut: (positionMs: number) => void;
  toggleLoop: () => void;
  setColor: (kind: ColorKind, wet: number) => void;
  prepareSfx: () => void;
  fireSfx: (id: SfxId) => void;
}

interface ControlsDeps {
  engine: DeckEngine;
  player: PlayerStore;
  repository: MarksRepository;
  reportError: (message: string) => void;
}

const NO_MARKS = { cues: [], savedLoop: null, loopInMs: null };

export function createControlsStore(deps: ControlsDeps): StoreApi<ControlsState> {
  const { engine, player, repository, reportError } = deps;

  return createStore<ControlsState>((set, get) => {
    const currentTrack = (): Track | null => player.getState().track;
    const keepCuesReady = (): void => engine.setCues(get().cues.map((cue) => cue.positionMs));
    let reads = 0;

    /** Shows what is stored, so the screen never claims a cue or loop that a restart would lose. */
    async function readMarks(): Promise<void> {
      const [track, turn] = [currentTrack(), ++reads];
      if (!track) return;
      const marks = await repository.read(track.id).catch(() => null);
      if (turn !== reads) return;
      if (!marks) return reportError('This track’s cues and loop could not be read');
      set(marks);
      keepCuesReady();
    }

    function save(what: string, write: Promise<void>): void {
      reads++;
      void write.catch(() => reportError(`The ${what} could not be saved`)).then(readMarks);
    }

    function startLoop(spanOf: (track: Track) => LoopSpan): void {
      const track = currentTrack();
      if (!track) return;
      try {
        const savedLoop = { id: newId(), trackId: track.id, ...spanOf(track) };
        engine.startLoop(savedLoop.startMs, savedLoop.endMs);
        set({ savedLoop, loopInMs: null });
        save('loop', repository.saveLoop(savedLoop));
      } catch (error) {
        reportError(messageFor(error, 'The loop could not be set'));
      }
    }

    function showActiveLoop(): void {
      const [{ loop }, track, shown] = [engine.position(), currentTrack(), get().activeLoop];
      const next = loop && track && { ...loop, beats: beatsOf(loop, effectiveBpm(track)) };
      const same = (['startMs', 'endMs', 'beats'] as const).every(
        (key) => next?.[key] === shown?.[key],
      );
      if (!same) set({ activeLoop: next });
    }

    /** The engine drops its cues and its colour with each track that it starts, even the same one. */
    function onTrackStarted(): void {
      set({ colorWet: 0, loopInMs: null });
      keepCuesReady();
    }

    engine.onPosition(showActiveLoop);
    engine.onAdvanced(onTrackStarted);
    player.subscribe(({ track, status }, before) => {
      if (track?.id !== before.track?.id) {
        set(NO_MARKS);
        void readMarks();
      }
      if (status !== before.status) onTrackStarted();
    });
    void readMarks();

    return {
      ...NO_MARKS,
      activeLoop: null,
      colorKind: 'echo',
      colorWet: 0,

      setCue(slot, heardMs) {
        const track = currentTrack();
        if (!track) return;
        const positionMs = cuePositionMs(heardMs, track.durationMs);
        const cue = { id: newId(), trackId: track.id, slot, positionMs };
        set({ cues: [...get().cues.filter((other) => other.slot !== slot), cue] });
        save('cue', repository.saveCue(cue));
      },
      clearCue(slot) {
        const track = currentTrack();
        if (!track) return;
        set({ cues: get().cues.filter((cue) => cue.slot !== slot) });
        save('change', repository.removeCue(track.id, slot));
      },

      loopBeats(beats, positionMs) {
        const [{ activeLoop }, track] = [get(), currentTrack()];
        const bpm = track && effectiveBpm(track);
        if (bpm === null) return;
        if (activeLoop?.beats === beats) return engine.stopLoop();
        const fromMs = activeLoop?.startMs ?? positionMs;
        startLoop(({ durationMs }) => beatLoop(fromMs, beats, bpm, durationMs));
      },
      loopIn(positionMs) {
        engine.stopLoop();
        set({ loopInMs: positionMs });
      },
      loopOut(positionMs) {
        const inMs = get().loopInMs;
        if (inMs !== null) startLoop(({ durationMs }) => manualLoop(inMs, positionMs, durationMs));
      },
      toggleLoop() {
        const { activeLoop, savedLoop } = get();
        if (activeLoop) engine.stopLoop();
        else if (savedLoop) engine.startLoop(savedLoop.startMs, savedLoop.endMs);
      },

      setColor(colorKind, colorWet) {
        engine.setColor(colorKind, colorWet);
        set({ colorKind, colorWet });
      },
      prepareSfx() {
        engine.prepareSfx().catch(() => reportError('The sound pads could not be loaded'));
      },
      fireSfx: (id) => engine.fireSfx(id),
    };
  });
}
