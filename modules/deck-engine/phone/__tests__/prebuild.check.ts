import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, relative } from 'node:path';
import { describe, expect, it } from 'vitest';

import { filesUnder, projectPath } from '../../../../scripts/lib/project';
import { LIBRARY, PROJECT } from './support/paths';
import { make } from './support/prepare';

const ENGINE = projectPath('modules/deck-engine');
const PLACED = join(LIBRARY, 'common/cpp/audioapi/dsp/deck-engine');
const generated = (path: string) => readFileSync(join(PROJECT, path), 'utf8');

function linkedPackages(platform: string): { root: string }[] {
  const cli = projectPath('node_modules/expo/bin/autolinking');
  const args = [cli, 'react-native-config', '--json', '--platform', platform];
  const output = execFileSync(process.execPath, args, { cwd: projectPath(), encoding: 'utf8' });
  return Object.values(JSON.parse(output).dependencies);
}

/** The permissions that these manifests leave when the build merges them. */
function permissionsOf(manifests: string[]) {
  const uses = manifests.join().match(/<uses-permission[^>]*>/g) ?? [];
  const nameOf = (use: string) => /android:name="(?:android\.permission\.)?(.*?)"/.exec(use)![1];
  const removed = uses.filter((use) => use.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(uses.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

describe('Android', () => {
  const manifest = (build: string) => generated(`android/app/src/${build}/AndroidManifest.xml`);
  const ofLibraries = filesUnder(
    projectPath('node_modules'),
    /(?<!react-native\/.*)android\/src\/main\/AndroidManifest\.xml$/,
  ).map((path) => readFileSync(path, 'utf8'));

  it('asks in a release only for playback in the background and for haptics', () => {
    expect(permissionsOf([manifest('release'), manifest('main'), ...ofLibraries])).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'VIBRATE',
    ]);
  });

  it('can still reach Metro in a debug build', () => {
    expect(permissionsOf([manifest('debug'), manifest('main')])).toContain('INTERNET');
  });

  it('has the playback service, is upright, and makes no cloud backup', () => {
    expect(manifest('main')).toMatch(/<service [^>]*foregroundServiceType="mediaPlayback"/);
    expect(manifest('main')).toContain('android:screenOrientation="portrait"');
    expect(manifest('main')).toContain('android:allowBackup="false"');
  });
});

it('iOS plays in the background, and asks only for photos', () => {
  const plist = generated('ios/LocalDJ/Info.plist').replace(/\s/g, '');
  expect(plist).toContain('<key>UIBackgroundModes</key><array><string>audio</string></array>');
  expect(plist.match(/\w+UsageDescription/g)).toEqual(['NSPhotoLibraryUsageDescription']);
});

it.each(['ios', 'android'])('%s links the audio library once', (platform) => {
  const packageOf = (root: string) => JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const copies = linkedPackages(platform).filter(
    ({ root }) => packageOf(root).name === 'react-native-audio-api',
  );
  expect(copies.map(({ root }) => basename(root))).toEqual(['react-native-audio-api']);
});

describe('the engine in the audio library', () => {
  it('is every native source for phones, and nothing else', () => {
    const ours = filesUnder(ENGINE, /\.(h|cpp)$/)
      .map((path) => relative(ENGINE, path))
      .filter((path) => !/^wasm|__tests__/.test(path));
    expect(filesUnder(PLACED).map((path) => relative(PLACED, path))).toEqual(ours);
  });

  it("has no header that Xcode's flat, case-blind header map would take for another", () => {
    const names = (paths: string[]) => paths.map((path) => basename(path).toLowerCase());
    const theirs = filesUnder(join(LIBRARY, 'common/cpp'), /(?<!deck-engine\/.*)\.h$/);
    const taken = [...names(theirs), ...names(readdirSync('/usr/include')), 'block.h'];
    const ours = names(filesUnder(PLACED, /\.h$/));
    expect(
      ours.filter((name, index) => [...taken, ...ours.slice(0, index)].includes(name)),
    ).toEqual([]);
  });

  it("compiles with no warning under clang and libc++, against the phones' own headers", () => {
    expect(() => make('warnings')).not.toThrow();
  });
});
