import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

import { filesUnder, projectPath } from '../../../../scripts/lib/project';
import { scratchFile, WORK } from './support/paths';
import { expo } from './support/prebuild';
import { findSourceFaults } from './support/source-faults';

const EXPORT = join(WORK, 'export');
const BROWSER_ONLY =
  /^\/(app|src|modules)\/.*\.web\.tsx?$|deck-engine\/(web|wasm|node)\/|node_modules\/(mediabunny|react-native-web|react-dom|signalsmith-stretch-headers)\//;

const bundlesOf = (os: string) => filesUnder(join(EXPORT, '_expo/static/js', os), /\.js$/);
const sourcesOf = (os: string): string[] =>
  bundlesOf(os).flatMap((path) => JSON.parse(readFileSync(`${path}.map`, 'utf8')).sources);

beforeAll(() => {
  const flags = '-p ios -p android --no-bytecode --no-minify --source-maps --max-workers 2';
  expo(['export', ...flags.split(' '), '--output-dir', EXPORT], projectPath());
});

describe.each(['ios', 'android'])('the %s bundle', (os) => {
  it('has the phone host, and no code that is for the browser or for tests', () => {
    const sources = sourcesOf(os);
    expect(sources).toContain('/modules/deck-engine/phone/platform.ts');
    expect(sources.filter((path) => BROWSER_ONLY.test(path))).toEqual([]);
    expect(sources.filter((path) => /^\/(src|modules)\/.*__tests__/.test(path))).toEqual([]);
  });

  // npm has the compiler for this processor only.
  it.runIf(process.arch === 'x64')('compiles for Hermes', () => {
    const hermesc = projectPath('node_modules/hermes-compiler/hermesc/linux64-bin/hermesc');
    for (const bundle of bundlesOf(os)) {
      const out = scratchFile(`${os}.hbc`);
      execFileSync(hermesc, ['-w', '-O0', '-emit-binary', '-out', out, bundle]);
      expect(readFileSync(out).length).toBeGreaterThan(0);
    }
  });
});

it('uses nothing that Hermes lacks, and its worklets call only worklets', () => {
  const sources = new Set([...sourcesOf('ios'), ...sourcesOf('android')]);
  const ours = [...sources].filter((path) => /^\/(app|src|modules)\/.*\.tsx?$/.test(path));
  expect(findSourceFaults(ours.map((path) => projectPath(path)))).toEqual([]);
});

it('would notice such faults', () => {
  const path = scratchFile('faulty.ts');
  writeFileSync(
    path,
    `const plain = () => 1;
    export function moved(by = plain) { 'worklet'; return plain() + LATER + Math.abs(by.length); }
    const LATER = document.title;
    export const sorted = [LATER].toSorted();`,
  );
  expect(findSourceFaults([path])).toEqual(
    ['default argument', 'calls plain', 'captures LATER', 'document', 'title', 'toSorted'].map(
      (words) => expect.stringContaining(words),
    ),
  );
});
