import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '@deck-engine/types';
import type { Track } from '@/domain/models';
import { overviewOnly, type TrackWaveform } from '@/domain/waveform-detail';
import { createAnalysisAttempts } from '@/services/analysis-attempts.service';
import type { Analysis, Analyzer } from '@/services/analyzer.service';
import type { Files } from '@/services/files';
import type { WaveformCache } from '@/services/waveform-cache.service';
import type { AnalysisChange, LibraryStore } from './library.store';

/** One interruption is most likely the user closing the app. Two point to the file. */
const MOST_UNFINISHED_ATTEMPTS = 2;

type WaveformListener = (waveform: TrackWaveform) => void;

export interface AnalysisState {
  /** The track being analysed, or null when there is nothing left to do. */
  runningId: string | null;
  /** Call it once the library has loaded. It starts on pending tracks, and does not wait for them. */
  load: () => Promise<void>;
  /** The loaded track and the next, which go ahead of the rest. */
  prioritise: (trackIds: readonly string[]) => void;
  /** While held, only wanted tracks are started, so that an import has the decoder to itself. */
  holdBackground: (held: boolean) => void;
  /** Gives the listener a track's waveform, and again as it grows. A watched track goes first. */
  watchWaveform: (trackId: string, listener: WaveformListener) => Unsubscribe;
}

export type AnalysisStore = StoreApi<AnalysisState>;

interface AnalysisDeps {
  library: LibraryStore;
  analyzer: Analyzer;
  cache: WaveformCache;
  files: Files;
  reportError: (message: string) => void;
}

interface Job {
  trackId: string;
  controller: AbortController;
  ended: Promise<void>;
}

const changeFrom = (analysis: Analysis): AnalysisChange => ({
  analysisState: 'done',
  durationMs: analysis.durationMs,
  bpmDetected: analysis.bpm,
  firstBeatMs: analysis.firstBeatMs,
  keyDetected: analysis.key,
  waveformPeaks: analysis.waveform.overview,
});

/** Analyses one track at a time: new ones, and those whose waveform has left the cache. */
export function createAnalysisStore(deps: AnalysisDeps): AnalysisStore {
  const { library, analyzer, cache, files, reportError } = deps;
  const attempts = createAnalysisAttempts(files);
  const watchers = new Set<{ trackId: string; listener: WaveformListener }>();
  /** The waveforms of the wanted tracks, and of the one being analysed. */
  const waveforms = new Map<string, TrackWaveform>();
  /** Analysed tracks that are wanted, and whose waveform is not in the cache. */
  const evicted = new Set<string>();
  /** Pending tracks whose result could not be saved. They wait for the next start. */
  const unsaved = new Set<string>();
  let interrupted: ReadonlyMap<string, number> = new Map();
  let priorityIds: readonly string[] = [];
  let job: Job | null = null;
  let started = false;
  let isHeld = false;

  const trackOf = (id: string): Track | undefined => library.getState().byId.get(id);
  const wantedIds = (): string[] => [
    ...[...watchers].map(({ trackId }) => trackId),
    ...priorityIds,
  ];
  const isPending = (track: Track): boolean =>
    track.analysisState === 'pending' && !unsaved.has(track.id);

  function show(trackId: string, waveform: TrackWaveform): void {
    waveforms.set(trackId, waveform);
    for (const watcher of watchers) if (watcher.trackId === trackId) watcher.listener(waveform);
  }

  async function save(trackId: string, change: AnalysisChange): Promise<void> {
    try {
      await library.getState().saveAnalysis(trackId, change);
    } catch {
      if (unsaved.size === 0) reportError('Could not save a track’s analysis. Free some space.');
      unsaved.add(trackId);
    }
  }

  async function analyse(track: Track, signal: AbortSignal): Promise<void> {
    const { id } = track;
    const isNew = track.analysisState === 'pending';
    // While an evicted waveform is rebuilt, its overview is already whole.
    const stored = isNew ? undefined : waveforms.get(id);
    // A file that has been analysed once has shown that it is safe.
    if (isNew) await attempts.begin(id);
    try {
      const analysis = await analyzer.analyze(files.engineUri(track.fileUri), {
        tags: { bpm: track.bpmDetected, key: track.keyDetected },
        signal,
        onWaveform: (waveform) =>
          show(id, { ...waveform, overview: (stored ?? waveform).overview }),
      });
      // With no room to cache it, the waveform is made again whenever it is wanted.
      await cache
        .save(id, analysis.levels, analysis.waveform.fullLevel, wantedIds())
        .catch(console.warn);
      if (isNew) await save(id, changeFrom(analysis));
      evicted.delete(id);
    } catch {
      if (signal.aborted) return;
      if (isNew) await save(id, { analysisState: 'failed' });
      evicted.delete(id);
    } finally {
      await attempts.end(id);
    }
  }

  function nextWanted(): Track | undefined {
    return wantedIds()
      .map(trackOf)
      .find((track) => track && (isPending(track) || evicted.has(track.id)));
  }

  /** A track that was cut short goes last, in case it stops the app again. */
  function nextInLibrary(): Track | undefined {
    const pending = library.getState().tracks.filter(isPending);
    return pending.find(({ id }) => !interrupted.has(id)) ?? pending[0];
  }

  function schedule(): void {
    if (!started) return;
    const wanted = nextWanted();
    if (job) {
      // An hour-long mix in the background must not keep the Deck waiting.
      if (wanted && wanted.id !== job.trackId) job.controller.abort();
      return;
    }
    const track = wanted ?? (isHeld ? undefined : nextInLibrary());
    if (track) {
      const controller = new AbortController();
      const ended = analyse(track, controller.signal).then(() => {
        job = null;
        forgetUnwanted();
        schedule();
      });
      job = { trackId: track.id, controller, ended };
    }
    store.setState({ runningId: track?.id ?? null });
  }

  function forgetUnwanted(): void {
    const kept = new Set([...wantedIds(), job?.trackId]);
    for (const id of waveforms.keys()) if (!kept.has(id)) waveforms.delete(id);
    for (const id of evicted) if (!kept.has(id)) evicted.delete(id);
  }

  /** Shows what is stored of an analysed track, and has the rest rebuilt. */
  async function recall(id: string): Promise<void> {
    const track = trackOf(id);
    const isSettled = (): boolean => {
      const known = waveforms.get(id);
      return job?.trackId === id || (!!known && known.readyPoints === known.pointCount);
    };
    if (!track || track.analysisState === 'pending' || isSettled()) return;
    const [cached, overview] = await Promise.all([
      cache.open(id),
      library.getState().readPeaks(id),
    ]);
    if (!overview || isSettled() || !wantedIds().includes(id)) return;
    show(id, cached ? { ...cached, overview } : overviewOnly(overview, track.durationMs));
    if (!cached && track.analysisState === 'done') evicted.add(id);
    schedule();
  }

  function wantedChanged(): void {
    forgetUnwanted();
    for (const id of new Set(wantedIds())) recall(id).catch(console.warn);
    schedule();
  }

  const store = createStore<AnalysisState>(() => ({
    runningId: null,

    async load() {
      if (started) return;
      interrupted = await attempts.unfinished();
      for (const [id, count] of interrupted) {
        if (trackOf(id)?.analysisState === 'pending') {
          if (count < MOST_UNFINISHED_ATTEMPTS) continue;
          await save(id, { analysisState: 'failed' });
        }
        await attempts.end(id);
      }
      library.subscribe(schedule);
      library.getState().onDeleted(async (ids) => {
        if (!job || !ids.has(job.trackId)) return;
        job.controller.abort();
        await job.ended;
      });
      started = true;
      wantedChanged();
    },

    holdBackground(held) {
      isHeld = held;
      schedule();
    },

    prioritise(trackIds) {
      priorityIds = trackIds;
      wantedChanged();
    },

    watchWaveform(trackId, listener) {
      const watcher = { trackId, listener };
      watchers.add(watcher);
      const known = waveforms.get(trackId);
      if (known) listener(known);
      wantedChanged();
      return () => {
        watchers.delete(watcher);
        forgetUnwanted();
      };
    },
  }));
  return store;
}
