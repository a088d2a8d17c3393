import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { files } from '@/services/files.service';
import { createImporter } from '@/services/import.service';
import { pickArtwork } from '@/services/photos.service';
import { audioPicker } from '@/services/picker.service';
import { removeSharedCopy, shareTrack } from '@/services/sharing.service';
import { createImportStore, statusText } from '@/stores/import.store';
import { phone } from '../support/expo-file-system';
import { createTestLibrary } from '../support/library';
import { taggedMp3 } from '../support/tagged-files';

vi.mock('expo-file-system', () => import('../support/expo-file-system'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('react-native', () => ({ Platform: { OS: 'ios', select: (values) => values.default } }));
vi.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: vi.fn(),
  requestMediaLibraryPermissionsAsync: vi.fn(),
}));
vi.mock('expo-image', () => ({ Image: { loadAsync: async () => ({ release() {} }) } }));
vi.mock('expo-image-manipulator', () => {
  const saveAsync = async () => ({ uri: placeFile('Caches/small.jpg', Buffer.from('jpeg')) });
  const renderAsync = async () => ({ saveAsync, release() {} });
  return {
    SaveFormat: {},
    ImageManipulator: { manipulate: () => ({ renderAsync, release() {} }) },
  };
});

const SONG = taggedMp3({ TIT2: '100% #1 [Live]', TPE1: 'AC/DC' });
const listed = (folder: string) => fs.readdirSync(join(phone.root, folder));

function placeFile(path: string, bytes: Uint8Array) {
  fs.writeFileSync(join(phone.root, path), bytes);
  return pathToFileURL(join(phone.root, path)).href;
}

async function startImport(uri: string, { taps = 1 } = {}) {
  const app = await createTestLibrary([], { files } as never);
  const probe = async () => ({ format: 'mp3', sampleRate: 44100, frames: 44100 });
  const library = app.library.getState();
  const store = createImportStore({
    picker: audioPicker,
    importFile: createImporter({ files, inspector: { probe }, library, makeArtwork: vi.fn() }),
    inform: vi.fn(),
    reportError: vi.fn(),
  });
  const assets = [{ uri, name: 'song.mp3', size: SONG.length }];
  vi.mocked(getDocumentAsync).mockResolvedValue({ assets } as never);
  const ended = Promise.all(Array.from({ length: taps }, store.getState().start));
  return { ...app, store, status: ended.then(() => statusText(store.getState().items[0])) };
}

async function importedTrack() {
  const app = await startImport(placeFile('tmp/my song #1.mp3', SONG));
  expect(await app.status).toBe('Added');
  return app.library.getState().tracks[0];
}

beforeEach(() => {
  Platform.OS = 'ios';
  phone.root = fs.mkdtempSync(join(tmpdir(), 'local dj '));
  for (const folder of ['Documents', 'Caches', 'tmp']) fs.mkdirSync(join(phone.root, folder));
});

afterEach(() => {
  vi.resetAllMocks();
  fs.rmSync(phone.root, { recursive: true });
});

test('on iOS the picker’s copy is removed, and the track outlives a move of storage', async () => {
  const track = await importedTrack();
  expect(track.artist).toBe('AC/DC');
  expect(listed('tmp')).toEqual([]);

  fs.renameSync(phone.root, (phone.root += ' updated'));
  expect(fs.readFileSync(fileURLToPath(files.engineUri(track.fileUri)))).toEqual(SONG);
});

test('a double tap on Import opens one picker, and imports its files once', async () => {
  const app = await startImport(placeFile('tmp/song.mp3', SONG), { taps: 2 });
  expect(await app.status).toBe('Added');
  expect(getDocumentAsync).toHaveBeenCalledOnce();
  expect(app.library.getState().tracks).toHaveLength(1);
});

test('a file written in pieces is read back by range', async () => {
  await files.append('waveforms/a', Uint8Array.of(1, 2));
  await files.append('waveforms/a', Uint8Array.of(3, 4));
  expect(await files.read('waveforms/a', 1, 10)).toEqual(Uint8Array.of(2, 3, 4));
  expect(await files.list('waveforms')).toEqual(['waveforms/a']);
});

test('on Android the user’s own file is never removed', async () => {
  Platform.OS = 'android';
  await importedTrack();
  expect(listed('tmp')).toEqual(['my song #1.mp3']);
});

test('a slow cloud file shows progress, and Cancel answers at once and leaves nothing', async () => {
  Platform.OS = 'android';
  let endDownload;
  phone.providers.set('content://drive/1', async (target) => {
    fs.writeFileSync(target, SONG.subarray(0, SONG.length / 2));
    await new Promise((resolve) => (endDownload = resolve));
    fs.writeFileSync(target, SONG);
  });
  const app = await startImport('content://drive/1');
  app.store.subscribe(({ items, cancel }) => items[0]?.percent === 50 && cancel());

  expect(await app.status).toBe('Not imported');
  endDownload();
  await new Promise(setImmediate);
  expect(listed('Documents/audio')).toEqual([]);
});

test('a cloud file that breaks off adds nothing', async () => {
  Platform.OS = 'android';
  phone.providers.set('content://drive/2', async (target) => {
    fs.writeFileSync(target, 'ID3');
    throw new Error('java.io.IOException');
  });
  expect(await (await startImport('content://drive/2')).status).toContain('check your connection');
  expect(listed('Documents/audio')).toEqual([]);
});

test('a track is shared byte for byte under a readable name, with its type', async () => {
  const track = await importedTrack();
  await shareTrack(track);
  await shareTrack(track);

  const [uri, options] = vi.mocked(shareAsync).mock.lastCall;
  expect(basename(fileURLToPath(uri))).toBe('AC_DC - 100% #1 (Live).mp3');
  expect(fs.readFileSync(fileURLToPath(uri))).toEqual(SONG);
  expect(options).toMatchObject({ mimeType: 'audio/mpeg', UTI: 'public.mp3' });
  removeSharedCopy();
  expect(listed('Caches')).toEqual([]);

  await files.remove(track.fileUri);
  await expect(shareTrack(track)).rejects.toThrow('File not found');
});

test('a denied photo permission is explained, and no picker opens', async () => {
  vi.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false } as never);
  await expect(pickArtwork()).rejects.toThrow('the artwork is unchanged');
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('on Android a photo is chosen with no permission, and no copy of it stays', async () => {
  Platform.OS = 'android';
  const assets = [{ uri: placeFile('Caches/photo.heic', Buffer.from('photo')) }];
  vi.mocked(launchImageLibraryAsync).mockResolvedValue({ assets } as never);

  expect(Buffer.from(await pickArtwork()).toString()).toBe('jpeg');
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(listed('Caches')).toEqual([]);
});
