// Runs the app's analyzer on audio files, and prints one line of JSON for each.
import { resolve } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { createNodeInspector } from '../modules/deck-engine/wasm/reader-node';
import { createAnalyzer } from '../src/services/analyzer.service';

const UNKNOWN = { durationMs: null, bpm: null, firstBeatMs: null, key: null };

async function main(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s analyze -- FILE... (MP3, WAV, AIFF or FLAC)');
    process.exitCode = 2;
    return;
  }
  const analyzer = createAnalyzer(await createNodeInspector(), setImmediate);
  for (const file of files) {
    // npm runs scripts from the project's root, wherever it was called.
    const path = resolve(process.env.INIT_CWD ?? '', file);
    const { durationMs, bpm, firstBeatMs, key } = await analyzer
      .analyze(path)
      .catch((error: Error) => {
        console.error(`${file}: ${error.message}`);
        process.exitCode = 1;
        return UNKNOWN;
      });
    console.log(JSON.stringify({ file, durationMs, bpm, firstBeatMs, key }));
  }
}

void main(process.argv.slice(2));
