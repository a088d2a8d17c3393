import type { Files } from './files';

const SAMPLE_COUNT = 8;
const SAMPLE_BYTES = 4096;
const COMPARE_BYTES = 256 * 1024;
const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * An FNV-1a hash of samples from start to end, which stands for a file after it has gone missing.
 * It is stored with each track, so it must never change.
 */
export async function fingerprintOf(
  files: Files,
  path: string,
  sizeBytes: number,
): Promise<number> {
  const lastOffset = Math.max(0, sizeBytes - SAMPLE_BYTES);
  let hash = FNV_OFFSET;
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    const offset = Math.floor((lastOffset * sample) / (SAMPLE_COUNT - 1));
    for (const byte of await files.read(path, offset, SAMPLE_BYTES)) {
      hash = Math.imul(hash ^ byte, FNV_PRIME);
    }
  }
  return hash;
}

export async function haveSameBytes(
  files: Files,
  [firstPath, secondPath]: [string, string],
  signal: AbortSignal,
): Promise<boolean> {
  for (let offset = 0; !signal.aborted; offset += COMPARE_BYTES) {
    const first = await files.read(firstPath, offset, COMPARE_BYTES);
    const second = await files.read(secondPath, offset, COMPARE_BYTES);
    if (first.length !== second.length) return false;
    if (first.length === 0) return true;
    for (let index = 0; index < first.length; index++) {
      if (first[index] !== second[index]) return false;
    }
  }
  throw new Error('The comparison was cancelled');
}
