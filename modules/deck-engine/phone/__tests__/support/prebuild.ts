import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { projectPath } from '../../../../../scripts/lib/project';
import { LIBRARY, PROJECT } from './paths';

const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'src/theme',
];

/** Runs Expo's command line, offline. */
export function expo(args: string[], cwd: string) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const cli = projectPath('node_modules/expo/bin/cli');
  execFileSync(process.execPath, [cli, ...args], { cwd, env, stdio: 'pipe' });
}

/** Prebuilds a copy of the project that has its own audio library, and links to every other package. */
export function prebuild() {
  rmSync(PROJECT, { recursive: true, force: true });
  mkdirSync(join(PROJECT, 'node_modules'), { recursive: true });
  for (const input of CONFIG_INPUTS) {
    cpSync(projectPath(input), join(PROJECT, input), { recursive: true });
  }
  for (const name of readdirSync(projectPath('node_modules'))) {
    const [from, to] = [projectPath('node_modules', name), join(PROJECT, 'node_modules', name)];
    if (to === LIBRARY) cpSync(from, to, { recursive: true });
    else symlinkSync(from, to);
  }
  expo(['prebuild', '--no-install'], PROJECT);
}
