/** Keeps the points of the waveforms used most recently. Any of them can be made again. */
import { BAND_COUNT, paddedReader, type TrackWaveform } from '@/domain/waveform-detail';
import { createSerial } from '@/lib/serial';
import type { Files } from './files';
import { WAVEFORM_FOLDER, waveformPath } from './track-files';

const CAPACITY_BYTES = 200_000_000;
/** A line of "path size" for each waveform, the least recently used first. */
const USAGE_PATH = 'analysis/waveform-usage';
/** Raise it when the meaning of a point changes, and older files are rebuilt. */
const FORMAT_VERSION = 1;
/** The version, the count of points and the full level, as 32-bit integers. */
const HEADER_BYTES = 12;

export type CachedWaveform = Omit<TrackWaveform, 'overview'>;

export interface WaveformCache {
  /** Null unless the whole waveform is there. */
  open(trackId: string): Promise<CachedWaveform | null>;
  /** Makes room first, but never at the cost of the tracks in `keptIds`. */
  save(trackId: string, levels: Uint8Array, fullLevel: number, keptIds: string[]): Promise<void>;
}

export function createWaveformCache(files: Files, capacityBytes = CAPACITY_BYTES): WaveformCache {
  const serial = createSerial();

  /** Sizes by path, the least recently used first. */
  async function readUsage(): Promise<Map<string, number>> {
    const stat = await files.stat(USAGE_PATH);
    const text = stat
      ? new TextDecoder().decode(await files.read(USAGE_PATH, 0, stat.sizeBytes))
      : '';
    // What follows the last line break is empty, or was cut short.
    const lines = text
      .split('\n')
      .slice(0, -1)
      .map((line) => line.split(' '));
    return new Map(lines.map(([path = '', size]) => [path, Number(size)]));
  }

  async function noteUse(usage: Map<string, number>, path: string, size: number): Promise<void> {
    usage.delete(path);
    const lines = [...usage.set(path, size)].map((entry) => `${entry.join(' ')}\n`);
    await files.write(USAGE_PATH, new TextEncoder().encode(lines.join('')));
  }

  /** The folder decides what exists: files go with their tracks, and the list can be lost. */
  async function readStored(): Promise<Map<string, number>> {
    const usage = await readUsage();
    const paths = new Set(await files.list(WAVEFORM_FOLDER));
    const stored = new Map<string, number>();
    for (const path of paths) {
      if (!usage.has(path)) stored.set(path, (await files.stat(path))?.sizeBytes ?? 0);
    }
    for (const [path, size] of usage) if (paths.has(path)) stored.set(path, size);
    return stored;
  }

  return {
    open: (trackId) =>
      serial(async () => {
        const path = waveformPath(trackId);
        const size = (await files.stat(path))?.sizeBytes ?? 0;
        if (size < HEADER_BYTES) return null;
        const header = new Uint8Array(await files.read(path, 0, HEADER_BYTES));
        const [version, pointCount = 0, fullLevel = 0] = new Uint32Array(header.buffer);
        if (version !== FORMAT_VERSION || size !== HEADER_BYTES + pointCount * BAND_COUNT)
          return null;
        // On a full disk the order of use goes stale, but the waveform still shows.
        await noteUse(await readUsage(), path, size).catch(console.warn);
        const read = paddedReader(pointCount, (offset, length) =>
          files.read(path, HEADER_BYTES + offset, length),
        );
        return { pointCount, readyPoints: pointCount, fullLevel, read };
      }),

    save: (trackId, levels, fullLevel, keptIds) =>
      serial(async () => {
        const path = waveformPath(trackId);
        const size = HEADER_BYTES + levels.length;
        const stored = await readStored();
        stored.delete(path);
        const kept = new Set(keptIds.map(waveformPath));
        let total = [...stored.values()].reduce((sum, other) => sum + other, size);
        for (const [oldPath, oldSize] of stored) {
          if (total <= capacityBytes) break;
          if (kept.has(oldPath)) continue;
          await files.remove(oldPath);
          stored.delete(oldPath);
          total -= oldSize;
        }
        if (total > capacityBytes) return;
        await noteUse(stored, path, size);
        const header = Uint32Array.of(FORMAT_VERSION, levels.length / BAND_COUNT, fullLevel);
        await files.write(path, new Uint8Array(header.buffer));
        await files.append(path, levels);
      }),
  };
}
