import { describe, expect, it } from 'vitest';
import { waveformPath } from '@/services/track-files';
import { createWaveformCache } from '@/services/waveform-cache.service';
import { createMemoryFiles } from '../support/memory-files';

const LEVELS = Uint8Array.from({ length: 300 }, (_, index) => index % 251);
const ROOM_FOR_THREE = 1000;

async function fullCache() {
  const files = createMemoryFiles();
  const restart = () => createWaveformCache(files, ROOM_FOR_THREE);
  for (const id of 'abc') await restart().save(id, LEVELS, 200, []);
  const cachedIds = () => [...'abcd'].filter((id) => files.stored.has(waveformPath(id))).join('');
  return { files, restart, cachedIds };
}

describe('the waveform cache', () => {
  it('gives back any range after a restart, with silence past the end', async () => {
    const waveform = await (await fullCache()).restart().open('b');
    expect(waveform).toMatchObject({ pointCount: 100, readyPoints: 100, fullLevel: 200 });
    expect([...(await waveform.read(99, 2))]).toEqual([...LEVELS.slice(297), 0, 0, 0]);
  });

  it('drops the waveform seen longest ago when it is full', async () => {
    const { restart, cachedIds } = await fullCache();
    await restart().open('a');
    await restart().save('d', LEVELS, 200, []);
    expect(cachedIds()).toBe('acd');
  });

  it('never drops the waveform on the Deck', async () => {
    const { restart, cachedIds } = await fullCache();
    await restart().save('d', LEVELS, 200, ['a']);
    expect(cachedIds()).toBe('acd');
  });

  it('uses the room left by a deleted track', async () => {
    const { files, restart, cachedIds } = await fullCache();
    await files.remove(waveformPath('c'));
    await restart().save('d', LEVELS, 200, []);
    expect(cachedIds()).toBe('abd');
  });

  it('keeps to its size when its list of uses was cut short', async () => {
    const { files, restart, cachedIds } = await fullCache();
    const [list] = await files.list('analysis');
    await files.write(list, files.stored.get(list).slice(0, -3));
    await restart().save('d', LEVELS, 200, []);
    expect(cachedIds()).toHaveLength(3);
  });

  it.each([0, 5, 12, 200])('does not take the first %d bytes for a waveform', async (length) => {
    const { files, restart } = await fullCache();
    await files.write(waveformPath('a'), files.stored.get(waveformPath('a')).slice(0, length));
    expect(await restart().open('a')).toBeNull();
  });
});
