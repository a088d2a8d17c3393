import { describe, expect, it } from 'vitest';

import { BAND_COUNT, MS_PER_POINT, type TrackWaveform } from '@/domain/waveform-detail';
import { resampleColumns } from '@/domain/waveform-shape';
import {
  drawRow,
  planRow,
  TILE_DP,
  viewportToShow,
  type Tile,
  type TileSource,
} from '@/domain/waveform-tiles';

const WIDTH = 350;
const TWO_HOURS_MS = 7_200_000;

/** A silent track but for one point in every band. It counts the points that are read. */
function sourceWithHit(hitMs: number, fields: Partial<TrackWaveform> = {}) {
  const pointCount = TWO_HOURS_MS / MS_PER_POINT;
  const reads = { points: 0 };
  const waveform: TrackWaveform = {
    pointCount,
    readyPoints: pointCount,
    fullLevel: 200,
    overview: new Float32Array(),
    read: async (firstPoint, count) => {
      reads.points += count;
      const hit = Math.floor(hitMs / MS_PER_POINT) - firstPoint;
      return Uint8Array.from({ length: count * BAND_COUNT }, (_, index) =>
        Math.floor(index / BAND_COUNT) === hit ? waveform.fullLevel : 0,
      );
    },
    ...fields,
  };
  const source: TileSource = {
    trackId: 'a',
    waveform,
    grid: null,
    durationMs: TWO_HOURS_MS,
    look: 'bars',
    halfHeight: 50,
  };
  return { source, reads };
}

function rowAt(centreMs: number, spanMs: number) {
  const view = { centreMs, msPerDp: spanMs / WIDTH };
  let plan = planRow(view, 'bars', WIDTH, null);
  while (!plan.complete) plan = planRow(view, 'bars', WIDTH, plan.row);
  return plan.row;
}

/** The times at the middles of the low band's bars that reach full height. */
const fullBarsMs = (tiles: Tile[], msPerDp = 6000 / WIDTH) =>
  tiles.flatMap(({ bands, index }) =>
    [...bands[0].matchAll(/M(-?[\d.]+) -50V/g)].map(
      ([, x]) => (index * TILE_DP + Number(x)) * msPerDp,
    ),
  );

describe('waveform tiles', () => {
  it.each([1000, 1700, 6000, 13_333, 32_000])(
    'start a 2 ms hit at full height in its own bar, nearly two hours in, at %i ms across',
    async (spanMs) => {
      const hitMs = 7_000_123;
      const row = rowAt(hitMs - 200, spanMs);
      const tiles = await drawRow(sourceWithHit(hitMs).source, row, []);
      const [firstMs] = fullBarsMs(tiles, row.msPerDp);
      expect(Math.abs(firstMs - hitMs)).toBeLessThanOrEqual(row.msPerDp + MS_PER_POINT / 2);
    },
  );

  it('fill the view for a quiet recording', async () => {
    const { source } = sourceWithHit(5000, { fullLevel: 40 });
    expect(fullBarsMs(await drawRow(source, rowAt(5000, 6000), []))).not.toEqual([]);
  });

  it('read only the sound near the playhead, and only once', async () => {
    const { source, reads } = sourceWithHit(0);
    const tiles = await drawRow(source, rowAt(3_600_000, 6000), []);
    expect(reads.points * MS_PER_POINT).toBeLessThan(40_000);
    const next = await drawRow(source, rowAt(3_600_000 + (TILE_DP * 6000) / WIDTH, 6000), tiles);
    expect(next.filter((tile) => !tiles.includes(tile))).toHaveLength(1);
  });

  it('fill in as analysis reaches them, leaving the others be', async () => {
    const row = rowAt(60_000, 6000);
    const early = sourceWithHit(0, { readyPoints: 58_000 / MS_PER_POINT }).source;
    const later = sourceWithHit(0, { readyPoints: 60_000 / MS_PER_POINT }).source;
    const before = await drawRow(early, row, []);
    const after = await drawRow(later, row, before);
    expect(after.filter((tile) => !before.includes(tile)).map((tile) => tile.index)).toEqual([13]);
  });

  it('draw a line for the track, and nothing outside it, when there is no waveform', async () => {
    const source = { ...sourceWithHit(0).source, waveform: null, durationMs: 1000 };
    const tiles = await drawRow(source, rowAt(0, 7000), []);
    expect(tiles).toHaveLength(1);
    expect(tiles[0].bands[0].match(/M[\d.]+ -0.5V0.5/g)).toHaveLength(25);
  });

  it('are never reused for another track of the same length', async () => {
    const row = rowAt(5000, 6000);
    const first = await drawRow(sourceWithHit(5000).source, row, []);
    const second = await drawRow({ ...sourceWithHit(60_000).source, trackId: 'b' }, row, first);
    expect(fullBarsMs(second)).toEqual([]);
  });

  it('go on as a line when the stored peaks cannot be read', async () => {
    const { source } = sourceWithHit(0, { read: () => Promise.reject(new Error('Gone')) });
    const [tile] = await drawRow(source, rowAt(0, 6000), []);
    expect(tile.bands[0]).toMatch(/^(M\d+ -0.5V0.5)+$/);
  });

  it('put lines on the beats, and only on the bars once beats would crowd', async () => {
    const source = { ...sourceWithHit(0).source, grid: { firstBeatMs: 100, beatMs: 1000 / 2 } };
    const [close] = await drawRow(source, rowAt(0, 3500), []);
    expect(close).toMatchObject({ beatsX: [10, 60, 110, 160, 210], barsX: [10, 210] });
    const [far] = await drawRow(source, rowAt(0, 32_000), []);
    expect(far.beatsX).toEqual([]);
    expect(far.barsX).toHaveLength(12);
  });

  it('are not redrawn by scratching to and fro across an edge', () => {
    const [left, right] = [2559, 2561].map((dp) => ({ centreMs: dp * 10, msPerDp: 10 }));
    const across = planRow(right, 'bars', WIDTH, rowAt(left.centreMs, 3500)).row;
    const back = planRow(left, 'bars', WIDTH, across).row;
    expect([back.first, back.last]).toEqual([across.first, across.last]);
  });
});

describe('the view after a jump', () => {
  it('is drawn on the hidden sheet, as is a new zoom or look', () => {
    const shown = rowAt(10_000, 7000);
    const sideFor = (centreMs: number, msPerDp: number, look = shown.look) =>
      planRow({ centreMs, msPerDp }, look, WIDTH, shown).row.side;
    expect(sideFor(16_000, 20)).toBe(shown.side);
    for (const side of [sideFor(900_000, 20), sideFor(10_000, 40), sideFor(10_000, 20, 'filled')]) {
      expect(side).toBe(1 - shown.side);
    }
  });

  it('stays where a 32-bit float can place it, through two hours of play', () => {
    let row = rowAt(0, 1000);
    let furthestDp = 0;
    for (let centreMs = 0; centreMs < TWO_HOURS_MS; centreMs += 500) {
      row = planRow({ centreMs, msPerDp: row.msPerDp }, 'bars', WIDTH, row).row;
      furthestDp = Math.max(furthestDp, (row.last - row.origin) * TILE_DP);
    }
    expect(Math.fround(furthestDp + 1 / 64)).toBe(furthestDp + 1 / 64);
  });

  it('keeps the old picture until the new tiles are there, so it is never blank', () => {
    const here = { centreMs: 10_000, msPerDp: 20 };
    const there = { centreMs: 900_000, msPerDp: 20 };
    expect(viewportToShow(there, here, rowAt(10_000, 7000), WIDTH)).toBe(here);
    expect(viewportToShow(there, here, rowAt(900_000, 7000), WIDTH)).toBe(there);
  });

  it('shows the newest tiles when a drag has already gone further', () => {
    const shown = viewportToShow(
      { centreMs: 900_000, msPerDp: 20 },
      { centreMs: 10_000, msPerDp: 20 },
      rowAt(500_000, 7000),
      WIDTH,
    );
    expect(shown.centreMs).toBe(500_000);
  });
});

describe('the overview', () => {
  it('keeps a lone hit when it is squeezed into fewer columns', () => {
    const columns = new Float32Array(666 * BAND_COUNT);
    columns[333 * BAND_COUNT + 1] = 1;
    const squeezed = [...resampleColumns(columns, 100)];
    expect(squeezed.indexOf(1)).toBe(50 * BAND_COUNT + 1);
  });
});
