import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { projectPath } from '../../../../../scripts/lib/project';

export const TESTS = projectPath('modules/deck-engine/phone/__tests__');
export const WORK = projectPath('.cache/phone');
/** A project that prebuild may change, in place of the real one. */
export const PROJECT = join(WORK, 'project');
export const LIBRARY = join(PROJECT, 'node_modules/react-native-audio-api');
export const BUILD = join(WORK, 'build');
export const APP_BUNDLE = join(BUILD, 'app.js');
export const FILES = join(WORK, 'files');

export function scratchFile(name: string) {
  mkdirSync(FILES, { recursive: true });
  return join(FILES, name);
}
