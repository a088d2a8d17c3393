// Plays each script named on the command line through the real engine, into a float WAV file.
import { readFileSync, writeFileSync } from 'node:fs';
import { z } from 'zod';

import { playScript } from '../modules/deck-engine/node/play-script';
import { openAudioFile } from '../modules/deck-engine/wasm/reader-node';
import { encodeWav } from './lib/wav-file';

const scriptSchema = z.object({
  file: z.string(),
  out: z.string(),
  sampleRate: z.int().min(8000).max(192000).default(48000),
  blockFrames: z.int().positive().default(128),
  durationMs: z.number().positive(),
  calls: z.array(
    z.object({ atMs: z.number(), call: z.string(), args: z.array(z.unknown()).default([]) }),
  ),
});

async function render(path: string): Promise<void> {
  const script = scriptSchema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!script.success) throw new Error(z.prettifyError(script.error));
  const heard = await playScript(script.data, openAudioFile);
  writeFileSync(script.data.out, encodeWav(heard, { float: true }));
}

async function main(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    console.error('Usage: npm run -s render -- SCRIPT.json ...');
    process.exitCode = 2;
  }
  for (const path of paths) {
    await render(path).catch((error: Error) => {
      console.error(`${path}: ${error.message}`);
      process.exitCode = 1;
    });
  }
}

void main(process.argv.slice(2));
