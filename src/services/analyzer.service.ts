import type { FileInspector } from '@deck-engine/host';
import { createSlicer } from '@/domain/analysis/sliced-work';
import {
  TrackFeatures,
  type MusicalFacts,
  type MusicalTags,
} from '@/domain/analysis/track-features';
import type { TrackWaveform } from '@/domain/waveform-detail';
import { nextTask } from '@/lib/next-task';

/** Often enough to watch the waveform fill in, and seldom enough to redraw it each time. */
const PROGRESS_INTERVAL_MS = 250;
const NO_TAGS: MusicalTags = { bpm: null, key: null };

export interface Analysis extends MusicalFacts {
  durationMs: number;
  waveform: TrackWaveform;
  /** Every point of the waveform. */
  levels: Uint8Array;
}

export interface AnalyzeOptions {
  tags?: MusicalTags;
  signal?: AbortSignal;
  /** Given the waveform so far, and all of it before the tempo is worked out. */
  onWaveform?: (waveform: TrackWaveform) => void;
}

export interface Analyzer {
  /** Rejects if the file cannot be read, or soon after `signal` aborts. */
  analyze(uri: string, options?: AnalyzeOptions): Promise<Analysis>;
}

/** `pause` gives the rest of the app a turn. */
export function createAnalyzer(
  inspector: Pick<FileInspector, 'openFeatures'>,
  pause: () => Promise<void> = nextTask,
): Analyzer {
  return {
    async analyze(uri, { tags = NO_TAGS, signal, onWaveform } = {}) {
      const run = createSlicer(pause, signal);
      const stream = await inspector.openFeatures(uri);
      try {
        const durationMs = (stream.frames * 1000) / stream.sampleRate;
        const features = new TrackFeatures(durationMs);
        let shownAtMs = -Infinity;
        for (let bytes = await stream.next(); bytes; bytes = await stream.next()) {
          await run(features.add(bytes));
          if (bytes.length > 0 && performance.now() - shownAtMs >= PROGRESS_INTERVAL_MS) {
            shownAtMs = performance.now();
            onWaveform?.(features.waveform.snapshot());
          }
        }
        features.waveform.finish();
        const waveform = features.waveform.snapshot();
        onWaveform?.(waveform);
        const facts = await run(features.conclude(tags));
        const { levels } = features.waveform;
        return { ...facts, durationMs: Math.round(durationMs), waveform, levels };
      } finally {
        stream.close();
      }
    },
  };
}
