// Builds what the browser host fetches at run time. Metro can bundle neither a worklet nor C++.
import { build } from 'esbuild';
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { ENGINE_FILES, ENGINE_FOLDER } from '../../modules/deck-engine/web/assets';
import { buildWasm } from './build-wasm';
import { ENGINE_WASM } from './engine-wasm';
import { filesUnder, projectPath } from './project';
import { READER_WASM } from './reader-wasm';
import { encodeWav } from './wav-file';

/** Chrome gives media keys only to media that lasts over 5 seconds. */
const SILENCE_SECONDS = 10;
const SILENCE_SAMPLE_RATE = 8000;

function bundle(name: string, outdir: string, splitting: boolean): Promise<unknown> {
  const entry = projectPath('modules', 'deck-engine', 'web', name.replace(/js$/, 'ts'));
  return build({
    entryPoints: [entry],
    outdir,
    splitting,
    bundle: true,
    format: 'esm',
    target: 'es2022',
    minify: true,
  });
}

export async function buildWebEngine(): Promise<void> {
  const folder = projectPath('public', ENGINE_FOLDER);
  const core = await buildWasm(ENGINE_WASM);
  const reader = await buildWasm(READER_WASM);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  copyFileSync(core, join(folder, ENGINE_FILES.core));
  copyFileSync(reader, join(folder, ENGINE_FILES.reader));
  for (const sound of filesUnder(projectPath('assets', 'sfx'))) {
    copyFileSync(sound, join(folder, basename(sound)));
  }

  const silence = new Float32Array(SILENCE_SECONDS * SILENCE_SAMPLE_RATE);
  const sound = { sampleRate: SILENCE_SAMPLE_RATE, left: silence, right: silence };
  writeFileSync(join(folder, ENGINE_FILES.silence), encodeWav(sound, { mono: true }));
  await Promise.all([
    bundle(ENGINE_FILES.worklet, folder, false),
    bundle(ENGINE_FILES.worker, folder, true),
  ]);
}
