import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  EMPTY_HAND,
  landFinger,
  liftFinger,
  moveFinger,
  type ScratchGeometry,
} from '@/domain/scratch-hand';

const STRIP: ScratchGeometry = { kind: 'strip', msPerDp: 5 };
const RECORD: ScratchGeometry = { kind: 'record', radiusDp: 160 };

const touch = (id: number, x: number, y = 40) => ({ id, x, y, stampMs: 0 });
const holding = landFinger(EMPTY_HAND, touch(0, 200), STRIP);

describe('a hand on a scratch surface', () => {
  it('moves the audio from the first pixel, forwards as the waveform is pulled left', () => {
    expect(moveFinger(holding, touch(0, 199), STRIP, 1).offsetMs).toBe(5);
    expect(moveFinger(holding, touch(0, 210), STRIP, 1).offsetMs).toBe(-50);
  });

  it('multiplies the movement by the sensitivity', () => {
    expect(moveFinger(holding, touch(0, 180), STRIP, 0.25).offsetMs).toBe(25);
    expect(moveFinger(holding, touch(0, 180), STRIP, 4).offsetMs).toBe(400);
  });

  it('makes no jump when the zoom changes under the finger', () => {
    const moved = moveFinger(holding, touch(0, 100), STRIP, 1);
    const zoomed = moveFinger(moved, touch(0, 99), { kind: 'strip', msPerDp: 20 }, 1);
    expect(zoomed.offsetMs - moved.offsetMs).toBe(20);
  });

  it('makes no jump when the record changes size under the finger', () => {
    const smaller: ScratchGeometry = { kind: 'record', radiusDp: 120 };
    const held = landFinger(EMPTY_HAND, touch(0, 260, 160), RECORD);
    const resized = moveFinger(held, touch(0, 220, 120), smaller, 1);
    expect(resized.offsetMs).toBe(0);
    expect(moveFinger(resized, touch(0, 120, 220), smaller, 1).offsetMs).toBeCloseTo(450);
  });

  it.each([STRIP, RECORD])('is back at the same sound at the same spot of a $kind', (geometry) => {
    const points = fc.array(
      fc.tuple(fc.integer({ min: 0, max: 320 }), fc.integer({ min: 0, max: 110 })),
      { minLength: 200, maxLength: 400 },
    );
    fc.assert(
      fc.property(points, (path) => {
        const hand = [...path, [200, 40] as const].reduce(
          (moved, [x, y]) => moveFinger(moved, touch(0, x, y), geometry, 1.5),
          landFinger(EMPTY_HAND, touch(0, 200), geometry),
        );
        expect(hand.offsetMs).toBeCloseTo(0, 6);
      }),
      { seed: 4 },
    );
  });

  it('cuts with a second finger, whose movement leaves the record alone', () => {
    const cutting = landFinger(holding, touch(1, 20), STRIP);
    expect(cutting.cutterIds).toEqual([1]);
    expect(moveFinger(cutting, touch(1, 90), STRIP, 1)).toBe(cutting);
    expect(liftFinger(cutting, 1)).toEqual(holding);
  });

  it('never hands the record to the cutting finger', () => {
    const left = liftFinger(landFinger(holding, touch(1, 20), STRIP), 0);
    expect(moveFinger(left, touch(1, 90), STRIP, 1)).toMatchObject({
      holder: null,
      cutterIds: [1],
    });
  });

  it('lets a new finger take the record afresh while another still cuts', () => {
    const moved = moveFinger(holding, touch(0, 100), STRIP, 1);
    const left = liftFinger(landFinger(moved, touch(1, 20), STRIP), 0);
    expect(landFinger(left, touch(0, 300), STRIP)).toEqual({
      holder: { ...touch(0, 300), geometry: STRIP },
      offsetMs: 0,
      cutterIds: [1],
    });
  });

  it.each([NaN, Infinity])('ignores a position or a scale of %s', (bad) => {
    expect(moveFinger(holding, touch(0, bad), STRIP, 1)).toBe(holding);
    expect(moveFinger(holding, touch(0, 10), { kind: 'strip', msPerDp: bad }, 1)).toBe(holding);
  });
});
