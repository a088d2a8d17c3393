import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createAnalyzer, type AnalyzeOptions } from '@/services/analyzer.service';
import { createNodeInspector } from '../../../modules/deck-engine/wasm/reader-node';
import { encodeWav, type Sound } from '../../../scripts/lib/wav-file';

/** Runs the real decoder, feature pass and analyzer on a sound saved as a float WAV. */
export async function analyzeSound(sound: Sound, options?: AnalyzeOptions) {
  const folder = mkdtempSync(join(tmpdir(), 'analyzer-'));
  try {
    const path = join(folder, 'sound.wav');
    writeFileSync(path, encodeWav(sound, { float: true }));
    return await createAnalyzer(await createNodeInspector(), async () => {}).analyze(path, options);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
