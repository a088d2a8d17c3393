import { describe, expect, it, vi } from 'vitest';
import { WaveformBuilder } from '@/domain/analysis/waveform-builder';
import type { Track } from '@/domain/models';
import type { TrackWaveform } from '@/domain/waveform-detail';
import type { Analysis, AnalyzeOptions } from '@/services/analyzer.service';
import { waveformPath } from '@/services/track-files';
import { createWaveformCache } from '@/services/waveform-cache.service';
import { createAnalysisStore } from '@/stores/analysis.store';
import { createTestLibrary, makeTrack } from '../support/library';

const pending = (...ids: string[]) => ids.map((id) => makeTrack(id, { analysisState: 'pending' }));

/** Values in the order they come, whether they are awaited before or after. */
function channel<Value>() {
  let controller: ReadableStreamDefaultController<Value>;
  const reader = new ReadableStream<Value>({ start: (it) => void (controller = it) }).getReader();
  return {
    send: (value: Value) => controller.enqueue(value),
    next: async () => (await reader.read()).value,
  };
}

/** The app with an analyzer that shows half a waveform, then waits to be told how to end. */
async function startApp(tracks: Track[], storage?: Parameters<typeof createTestLibrary>[1]) {
  const app = await createTestLibrary(tracks, storage);
  const runs = channel<{
    id: string;
    tags: unknown;
    finish: (bpm?: number) => void;
    fail: () => void;
  }>();
  const analyze = (uri: string, { tags, signal, onWaveform }: AnalyzeOptions) =>
    new Promise<Analysis>((resolve, reject) => {
      const fail = () => reject(new Error('Stopped'));
      if (signal.aborted) return fail();
      signal.addEventListener('abort', fail);
      const builder = new WaveformBuilder(10);
      const addHalf = () => {
        builder.append(new Uint8Array(15).fill(100));
        onWaveform(builder.snapshot());
      };
      function finish(bpm = 124) {
        addHalf();
        resolve({
          bpm,
          firstBeatMs: 30,
          key: '8A',
          durationMs: 20,
          waveform: builder.snapshot(),
          levels: builder.levels,
        });
      }
      addHalf();
      runs.send({ id: uri.split('/').pop(), tags, finish, fail });
    });
  const store = createAnalysisStore({
    ...app,
    analyzer: { analyze },
    cache: createWaveformCache(app.files),
    reportError: (message) => app.errors.push(message),
  });
  await store.getState().load();

  return {
    ...app,
    ...store.getState(),
    nextRun: runs.next,
    track: (id: string) => app.library.getState().byId.get(id),
    restart: () => startApp([], app),
    idle: () =>
      new Promise<void>((resolve) => {
        const check = () => store.getState().runningId === null && resolve();
        store.subscribe(check);
        check();
      }),
    watch(id: string) {
      const seen = channel<TrackWaveform>();
      store.getState().watchWaveform(id, seen.send);
      return seen.next;
    },
    async finishNext(count: number) {
      let order = '';
      while (order.length < count) {
        const run = await runs.next();
        order += run.id;
        run.finish();
      }
      await this.idle();
      return order;
    },
  };
}

describe('background analysis', () => {
  it('works through pending tracks at start, and through each new import', async () => {
    const app = await startApp([makeTrack('x'), ...pending('a', 'b')]);
    expect(await app.finishNext(2)).toBe('ab');
    await app.library.getState().addTrack(pending('c')[0], { fingerprint: 0, lyrics: null });
    expect(await app.finishNext(1)).toBe('c');
    expect((await app.restart()).track('c')).toMatchObject({
      analysisState: 'done',
      bpmDetected: 124,
      firstBeatMs: 30,
      keyDetected: '8A',
    });
  });

  it('puts aside other work for the loaded track and the next, then returns to it', async () => {
    const app = await startApp(pending('a', 'b', 'c', 'd'));
    await app.nextRun();
    app.prioritise(['d', 'c']);
    expect(await app.finishNext(4)).toBe('dcab');
    expect(app.track('a').analysisState).toBe('done');
  });

  it('marks an unreadable track failed, keeps its tags and goes on', async () => {
    const tagged = makeTrack('a', { analysisState: 'pending', bpmDetected: 90, keyDetected: '2B' });
    const app = await startApp([tagged, ...pending('b')]);
    const run = await app.nextRun();
    run.fail();
    expect(run.tags).toEqual({ bpm: 90, key: '2B' });
    expect(await app.finishNext(1)).toBe('b');
    expect(app.track('a')).toEqual({ ...tagged, analysisState: 'failed' });
  });

  it('keeps an edit made while it runs', async () => {
    const app = await startApp(pending('a'));
    const run = await app.nextRun();
    await app.library.getState().editTrack('a', { title: 'Mine', bpmOverride: 99 });
    run.finish();
    await app.idle();
    expect((await app.restart()).track('a')).toMatchObject({
      title: 'Mine',
      bpmOverride: 99,
      bpmDetected: 124,
    });
  });

  it.each(['during', 'at the end of'])(
    'leaves nothing of a track deleted %s its analysis',
    async (when) => {
      const app = await startApp(pending('a', 'b'));
      const run = await app.nextRun();
      const deleted = app.library.getState().deleteTrack('a');
      if (when !== 'during') run.finish();
      await deleted;
      expect(await app.finishNext(1)).toBe('b');
      expect([...app.files.stored.keys()].filter((path) => path.endsWith('/a'))).toEqual([]);
      expect(app.errors).toEqual([]);
    },
  );

  it('returns last to a track that was cut short, and gives up on one that stops the app twice', async () => {
    const first = await startApp(pending('a', 'b'));
    await first.nextRun();
    const second = await first.restart();
    (await second.nextRun()).finish();
    expect((await second.nextRun()).id).toBe('a');
    const third = await second.restart();
    await third.idle();
    expect(['a', 'b'].map((id) => third.track(id).analysisState)).toEqual(['failed', 'done']);
  });

  it('says once that results cannot be saved, and does not go round again', async () => {
    const app = await startApp(pending('a', 'b'));
    vi.spyOn(app.repository, 'update').mockRejectedValue(new Error('Disk full'));
    expect(await app.finishNext(2)).toBe('ab');
    expect(app.errors).toHaveLength(1);
  });
});

describe('the waveform on the Deck', () => {
  it('fills in during analysis, and comes from the cache after a restart', async () => {
    const app = await startApp(pending('a'));
    const run = await app.nextRun();
    const next = app.watch('a');
    expect((await next()).readyPoints).toBe(5);
    run.finish();
    const { overview } = await next();
    await app.idle();

    const cached = await (await app.restart()).watch('a')();
    expect(cached).toMatchObject({ readyPoints: 10, overview });
    expect([...(await cached.read(9, 1))]).toEqual([100, 100, 100]);
  });

  it('is rebuilt behind its overview once it has left the cache, without changing the BPM', async () => {
    const first = await startApp(pending('a'));
    await first.finishNext(1);
    await first.files.remove(waveformPath('a'));
    const app = await first.restart();
    const next = app.watch('a');
    const stored = await next();
    expect(stored.readyPoints).toBe(0);
    expect(await next()).toMatchObject({ readyPoints: 5, overview: stored.overview });
    (await app.nextRun()).finish(62);
    await app.idle();
    expect(app.files.stored.has(waveformPath('a'))).toBe(true);
    expect(app.track('a').bpmDetected).toBe(124);
  });

  it('still shows when there is no room to cache it', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await startApp(pending('a'));
    app.prioritise(['a']);
    app.files.capacityBytes = 0;
    await app.finishNext(1);
    expect((await app.watch('a')()).readyPoints).toBe(10);
    expect(app.track('a').analysisState).toBe('done');
  });
});

it('leaves the decoder to an import, but for the track on the Deck', async () => {
  const app = await startApp([]);
  app.holdBackground(true);
  for (const track of pending('a', 'b')) {
    await app.library.getState().addTrack(track, { fingerprint: 0, lyrics: null });
  }
  await app.idle();
  app.prioritise(['b']);
  (await app.nextRun()).finish();
  await app.idle();
  expect([app.track('a').analysisState, app.track('b').analysisState]).toEqual(['pending', 'done']);

  app.holdBackground(false);
  expect((await app.nextRun()).id).toBe('a');
});
