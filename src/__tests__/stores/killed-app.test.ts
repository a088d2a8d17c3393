import { expect, test } from 'vitest';
import { pathsOf } from '@/services/track-files';
import { createWaveformCache } from '@/services/waveform-cache.service';
import { createAnalysisStore } from '@/stores/analysis.store';
import { seededRandom } from '../../../scripts/lib/seeded-random';
import { startIntercepted } from '../support/faults';
import { createTestImport } from '../support/importing';
import { createMemoryFiles } from '../support/memory-files';
import { openTestConnection } from '../support/sqlite';
import { plainPng, taggedMp3 } from '../support/tagged-files';

const KILLS = 50;
const ACTIVITIES = ['import', 'analysis', 'edit', 'delete'] as const;
/** About how many calls to storage and the database each one makes. */
const STEPS = { import: 22, analysis: 12, edit: 3, delete: 5 };
const PEAKS = Float32Array.of(0.25, 0.5, 1);

const analyzer = {
  analyze: async () => ({
    durationMs: 1000,
    bpm: 120,
    firstBeatMs: 0,
    key: '8A',
    levels: new Uint8Array(300),
    waveform: { overview: PEAKS, fullLevel: 255 },
  }),
};

/** An app that can be stopped dead: from a chosen step on, nothing it asks for is ever done. */
async function launch(disk, random: () => number) {
  let stepsLeft = Infinity;
  let onKilled;
  const killed = new Promise((resolve) => (onKilled = resolve));
  const app = await startIntercepted(disk, async ({ name, args, call }) => {
    if (--stepsLeft > 0) return call();
    if (stepsLeft === 0) {
      // The last step is done, half done or not done, and the app never hears which.
      const share = random();
      if (share > 0.4) await call();
      const path = { write: args[0], append: args[0], copyIn: args[1] }[name];
      const written = disk.files.stored.get(path);
      if (written && share > 0.7) disk.files.stored.set(path, written.slice(0, written.length / 2));
      onKilled();
    }
    return new Promise(() => undefined);
  });
  return { ...app, killed, killAfter: (steps: number) => (stepsLeft = steps) };
}

async function analyseAll({ library, files, errors }) {
  const cache = createWaveformCache(files);
  const reportError = (message) => errors.push(message);
  const store = createAnalysisStore({ library, analyzer, cache, files, reportError } as never);
  await store.getState().load();
  if (!store.getState().runningId) return;
  await new Promise((resolve) => store.subscribe(({ runningId }) => runningId ?? resolve(null)));
}

test.each([1, 2, 3])(
  `the library is whole after each of ${KILLS} kills (seed %i)`,
  async (seed) => {
    const random = seededRandom(seed);
    const below = (count: number) => Math.floor(random() * count);
    const disk = { connection: await openTestConnection(), files: createMemoryFiles() };
    /** By file name: the versions that may be found, where null is "not in the library". */
    const allowed = new Map<string, (number | null)[]>();
    const killsDuring = { import: 0, analysis: 0, edit: 0, delete: 0 };
    let lastVersion = 0;

    // A version shows in a track's title, lyrics and artwork, so that a mixture would be seen.
    const artworkOf = (version: number) => new Uint8Array(plainPng(version, 1));
    const fileOf = (version: number) =>
      taggedMp3({ TIT2: `${version}`, USLT: `${version}`, APIC: artworkOf(version) });

    async function change(name: string, version: number | null, work: () => Promise<unknown>) {
      allowed.set(name, [...(allowed.get(name) ?? [null]), version]);
      await work();
      allowed.set(name, [version]);
    }

    function perform(app, activity) {
      const { tracks, editTrack, deleteTrack } = app.library.getState();
      const version = ++lastVersion;
      const text = `${version}`;
      const { id, originalName } = tracks[below(tracks.length)] ?? {};
      const { importFiles } = createTestImport(app);
      return {
        import: () => change(text, version, () => importFiles({ [text]: fileOf(version) })),
        analysis: () => analyseAll(app),
        edit: () =>
          change(originalName, version, () =>
            editTrack(id, { title: text, lyrics: text }, artworkOf(version)),
          ),
        delete: () => change(originalName, null, () => deleteTrack(id)),
      }[activity]();
    }

    async function expectWhole({ library, errors }) {
      const { tracks, readLyrics, readPeaks } = library.getState();
      const { stored } = disk.files;
      for (const [name, versions] of allowed) {
        const track = tracks.find(({ originalName }) => originalName === name);
        const version = track ? Number(track.title) : null;
        expect(versions).toContain(version);
        allowed.set(name, [version]);
        if (!track) continue;
        expect(fileOf(Number(name)).equals(stored.get(track.fileUri))).toBe(true);
        expect(await readLyrics(track.id)).toBe(track.title);
        expect(stored.get(track.artworkUri)).toEqual(artworkOf(version));
        expect(await readPeaks(track.id)).toEqual(track.analysisState === 'done' ? PEAKS : null);
      }
      const owned = tracks.flatMap(pathsOf);
      const kept = [...stored.keys()].filter((path) => /^(audio|artwork|waveforms)\//.test(path));
      expect(owned).toEqual(expect.arrayContaining(kept));
      expect(errors).toEqual([]);
    }

    for (let kills = 0; kills < KILLS;) {
      const app = await launch(disk, random);
      await expectWhole(app);
      await perform(app, 'import');
      const activity = ACTIVITIES[kills % ACTIVITIES.length];
      app.killAfter(1 + below(STEPS[activity]));
      const finished = perform(app, activity).then(() => false);
      if (await Promise.race([app.killed.then(() => true), finished])) {
        kills++;
        killsDuring[activity]++;
      }
      app.killAfter(-1);
    }

    const app = await launch(disk, random);
    await analyseAll(app);
    await expectWhole(app);
    expect(await disk.files.list('attempts')).toEqual([]);
    expect(Math.min(...Object.values(killsDuring))).toBeGreaterThan(10);
    expect(app.library.getState().tracks.map((track) => track.analysisState)).not.toContain(
      'pending',
    );
  },
);
