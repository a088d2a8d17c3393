import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { projectPath } from '../../../../../scripts/lib/project';
import { bundleApp } from './bundle-app';
import { BUILD, FILES, LIBRARY, TESTS, WORK } from './paths';
import { prebuild } from './prebuild';

/** Builds targets of rig/Makefile from what prebuild made, so that the tests run what would ship. */
export function make(...targets: string[]) {
  const jobs = process.env.JOBS ?? availableParallelism();
  const paths = [`LIBRARY=${LIBRARY}`, `MODULES=${projectPath('node_modules')}`, `OUT=${BUILD}`];
  execFileSync('make', ['--silent', '--always-make', `--jobs=${jobs}`, ...paths, ...targets], {
    cwd: join(TESTS, 'rig'),
    env: { ...process.env, CCACHE_DIR: join(WORK, 'ccache'), CCACHE_MAXSIZE: '1G' },
    stdio: 'inherit',
  });
}

export default async function prepare() {
  rmSync(FILES, { recursive: true, force: true });
  console.warn('Prebuilding, and compiling the phone host. The first time takes several minutes.');
  prebuild();
  make('plain', 'address', 'thread');
  await bundleApp();
}
