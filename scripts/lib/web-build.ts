import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildWebEngine } from './build-web-engine';
import { filesUnder, hashOfFiles, projectPath } from './project';

const OUTPUT = projectPath('dist');
const STAMP = join(OUTPUT, 'source-hash.txt');
const SOURCE_FOLDERS = ['app', 'src', 'assets', 'modules', 'scripts/lib'];
const SOURCE_FILES = [
  'app.config.ts',
  'metro.config.js',
  'package.json',
  'package-lock.json',
  'public/index.html',
  'tsconfig.json',
];
const NOT_BUNDLED = /__tests__|\.md$/;

function sourceHash(): string {
  const sources = SOURCE_FOLDERS.flatMap((folder) => filesUnder(projectPath(folder)));
  return hashOfFiles([
    ...sources.filter((path) => !NOT_BUNDLED.test(path)),
    ...SOURCE_FILES.map((name) => projectPath(name)),
  ]);
}

/** Writes the browser app to dist/, unless it is there already for these sources. */
export async function buildWeb(): Promise<string> {
  const hash = sourceHash();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash) return OUTPUT;

  console.error('Building the browser app. The first build takes a minute or two.');
  await buildWebEngine();
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: projectPath(),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // Its errors go to stderr. The rest is a list of every file.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(STAMP, hash);
  return OUTPUT;
}
