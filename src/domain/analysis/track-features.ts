/** Everything that the feature pass says about one track, and what follows from it. */
import { MS_PER_POINT } from '../waveform-detail';
import {
  CHROMA_BINS,
  featureBlocks,
  FLUX_FRAMES_PER_SECOND,
  FLUX_VALUES_PER_FRAME,
} from './feature-blocks';
import { addChroma, estimateKey, hasSteadyPitches } from './key';
import { findRhythm, type Rhythm } from './rhythm';
import type { Work } from './sliced-work';
import { WaveformBuilder } from './waveform-builder';

/** What a file's tags say, which is trusted over an estimate. */
export interface MusicalTags {
  bpm: number | null;
  key: string | null;
}

export interface MusicalFacts extends Rhythm {
  key: string | null;
}

/** It holds under 3 KB for each second of the track. */
export class TrackFeatures {
  readonly waveform: WaveformBuilder;
  private readonly flux: Float32Array;
  private fluxLength = 0;
  private readonly chroma = new Array<number>(CHROMA_BINS).fill(0);

  constructor(durationMs: number) {
    this.waveform = new WaveformBuilder(Math.ceil(durationMs / MS_PER_POINT));
    const frames = Math.floor((durationMs / 1000) * FLUX_FRAMES_PER_SECOND);
    this.flux = new Float32Array(frames * FLUX_VALUES_PER_FRAME);
  }

  *add(bytes: Uint8Array): Work<void> {
    for (const { levels, flux, chroma } of featureBlocks(bytes)) {
      this.waveform.append(levels);
      const fitting = flux.subarray(0, this.flux.length - this.fluxLength);
      this.flux.set(fitting, this.fluxLength);
      this.fluxLength += fitting.length;
      addChroma(this.chroma, chroma);
      yield;
    }
  }

  *conclude(tags: MusicalTags): Work<MusicalFacts> {
    const rhythm = yield* findRhythm(this.flux, tags.bpm);
    yield;
    // Drums can bury the notes of dance music, so a beat is also a sign that there is a key.
    const isMusic = rhythm.bpm !== null || hasSteadyPitches(this.chroma);
    return { ...rhythm, key: tags.key ?? (isMusic ? estimateKey(this.chroma) : null) };
  }
}
