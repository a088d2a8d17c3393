import {
  cpSync,
  existsSync,
  linkSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { filesUnder, projectPath } from '../../scripts/lib/project';
import { installEngine } from '../install-engine';
import { LIBRARY_EDITS } from '../library-edits';

const PLACED = 'common/cpp/audioapi/dsp/deck-engine';
const INSTALLER = 'common/cpp/audioapi/AudioAPIModuleInstaller.h';

/** A small engine, and the real library's files that the plugin reads. */
function setUp() {
  const root = mkdtempSync(join(tmpdir(), 'install-engine-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const [engine, library] = [join(root, 'engine'), join(root, 'library')];
  for (const file of ['package.json', ...LIBRARY_EDITS.map((edit) => edit.file)]) {
    cpSync(projectPath('node_modules/react-native-audio-api', file), join(library, file));
  }
  for (const file of ['core/Old.cpp', 'phone/Host.h', 'phone/__tests__/main.cpp']) {
    mkdirSync(dirname(join(engine, file)), { recursive: true });
    writeFileSync(join(engine, file), file);
  }
  const stretcher = projectPath('node_modules/signalsmith-stretch-headers');
  return { root, engine, library, install: () => installEngine({ engine, library, stretcher }) };
}

it('touches nothing the second time, so that the native build stays incremental', () => {
  const { library, install } = setUp();
  const stamps = () => filesUnder(library).map((path) => statSync(path, { bigint: true }).ctimeNs);
  install();
  const first = stamps();
  install();
  expect(stamps()).toEqual(first);
  expect(readFileSync(join(library, INSTALLER), 'utf8').match(/installHost/g)).toHaveLength(1);
});

it('leaves out tests, and removes a source that the engine no longer has', () => {
  const { engine, library, install } = setUp();
  install();
  rmSync(join(engine, 'core/Old.cpp'));
  install();
  expect(filesUnder(join(library, PLACED))).toEqual([join(library, PLACED, 'phone/Host.h')]);
});

it("does not change another project's hard link to the library", () => {
  const { root, library, install } = setUp();
  writeFileSync(
    join(library, INSTALLER),
    'namespace audioapi { auto audioEventHandlerRegistryHostObject =',
  );
  linkSync(join(library, INSTALLER), join(root, 'shared.h'));
  install();
  expect(readFileSync(join(root, 'shared.h'), 'utf8')).not.toContain('deck');
});

it.each([
  ['another version', 'package.json', '{"version":"0.14.0"}', /0\.13\.6, but 0\.14\.0/],
  ['a changed file', LIBRARY_EDITS.at(-1).file, '', /PlaybackNotificationReceiver\.kt/],
])('refuses %s of the library, and says which', (_, file, content, message) => {
  const { library, install } = setUp();
  writeFileSync(join(library, file), content);
  expect(install).toThrow(message);
  expect(existsSync(join(library, PLACED))).toBe(false);
});
