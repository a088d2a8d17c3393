/** The bytes of the core's feature pass (core/analysis/FeaturePass.h): one block a second. */
import { BAND_COUNT, POINTS_PER_SECOND } from '../waveform-detail';

export const FLUX_FRAMES_PER_SECOND = 100;
export const FLUX_VALUES_PER_FRAME = 3;
export const CHROMA_BINS = 36;
const CHROMA_FRAMES_PER_SECOND = 4;

const FLUX_FLOATS = FLUX_FRAMES_PER_SECOND * FLUX_VALUES_PER_FRAME;
const FLOAT_BYTES =
  (FLUX_FLOATS + CHROMA_FRAMES_PER_SECOND * CHROMA_BINS) * Float32Array.BYTES_PER_ELEMENT;
const BLOCK_BYTES = FLOAT_BYTES + POINTS_PER_SECOND * BAND_COUNT;

export interface FeatureBlock {
  /** For each frame, the new sound as loudness, the same as amplitude, and the whole loudness. */
  flux: Float32Array;
  /** For each frame, the strength of every third of a semitone from C. */
  chroma: Float32Array;
  /** Points of the waveform. */
  levels: Uint8Array;
}

export function* featureBlocks(bytes: Uint8Array): Generator<FeatureBlock> {
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
    // A copy, because floats can only be read from an aligned offset.
    const floats = new Float32Array(
      new Uint8Array(bytes.subarray(start, start + FLOAT_BYTES)).buffer,
    );
    yield {
      flux: floats.subarray(0, FLUX_FLOATS),
      chroma: floats.subarray(FLUX_FLOATS),
      levels: bytes.subarray(start + FLOAT_BYTES, start + BLOCK_BYTES),
    };
  }
}
