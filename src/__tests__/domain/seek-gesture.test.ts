import { describe, expect, it } from 'vitest';

import {
  fingerDown,
  fingerMove,
  fingerUp,
  glideOn,
  IDLE,
  settle,
  type SeekPort,
  type Strip,
} from '@/domain/seek-gesture';

const VIEW: Strip = { kind: 'scrolling', left: 0, width: 300, cardTop: 0, cardBottom: 200 };
const OVERVIEW: Strip = { kind: 'overview', left: 10, width: 300, cardTop: -120, cardBottom: 80 };

/** A 300 s track at 1:40, with 6 s across: 20 ms a dp when scrolling, 1 s on the overview. */
function createDeck(options: Partial<SeekPort> = {}) {
  const deck = {
    positionMs: 100_000,
    spanMs: 6000,
    scrubbing: false,
    gesture: IDLE,
    nowMs: 0,
    calls: [] as string[],
    jumpedFromMs: null as number | null,
  };
  const port: SeekPort = {
    durationMs: 300_000,
    grid: null,
    cuesMs: [],
    glides: true,
    positionMs: () => deck.positionMs,
    spanMs: () => deck.spanMs,
    isHeld: () => false,
    isScrubbing: () => deck.scrubbing,
    beginScrub: () => ((deck.scrubbing = true), deck.calls.push('begin')),
    moveScrub: (ms) => (deck.positionMs = ms),
    endScrub: (ms) => ((deck.scrubbing = false), (deck.positionMs = ms), deck.calls.push('end')),
    seek: (ms) => ((deck.positionMs = ms), deck.calls.push('seek')),
    zoom: (ms) => (deck.spanMs = ms),
    onZoomed: () => deck.calls.push('zoomed'),
    onSnapped: () => deck.calls.push('snapped'),
    onJumped: (ms) => (deck.jumpedFromMs = ms),
    ...options,
  };

  function touch(x: number, y = 40, strip = VIEW, id = 0) {
    const send = (step: typeof fingerDown) => {
      deck.gesture = step(deck.gesture, { id, x, y, stampMs: deck.nowMs }, strip, port);
    };
    send(fingerDown);
    const finger = {
      slide(dx: number, dy = 0, overMs = 160) {
        const count = Math.ceil(overMs / 8);
        const [fromX, fromY] = [x, y];
        for (let step = 1; step <= count; step++) {
          deck.nowMs += overMs / count;
          [x, y] = [fromX + (dx * step) / count, fromY + (dy * step) / count];
          send(fingerMove);
        }
        return finger;
      },
      rest: () => ((deck.nowMs += 200), finger),
      lift: () => send(fingerUp),
    };
    return finger;
  }

  function glide(forMs: number, frameMs = 16) {
    for (let ms = 0; ms < forMs; ms += frameMs) deck.gesture = glideOn(deck.gesture, frameMs, port);
    deck.nowMs += forMs;
  }
  const cancel = () => (deck.gesture = settle(deck.gesture, port));
  return Object.assign(deck, { touch, glide, cancel });
}

describe('dragging the waveform', () => {
  it('moves it one-to-one, losing none of the first pixels', () => {
    const deck = createDeck();
    deck.touch(200).slide(-50).rest().lift();
    expect(deck.positionMs).toBeCloseTo(101_000);
    expect(deck.calls).toEqual(['begin', 'end']);
  });

  it('follows a deliberate nudge of one dp', () => {
    const deck = createDeck();
    deck.touch(200).rest().slide(1).rest().lift();
    expect(deck.positionMs).toBeCloseTo(99_980);
  });

  it('leaves the music alone for a tap, even one that rolls', () => {
    const deck = createDeck();
    deck.touch(200).slide(2, 1, 60).lift();
    expect(deck.calls).toEqual([]);
  });

  it('starts from where the music has got to while the finger rested', () => {
    const deck = createDeck();
    const finger = deck.touch(200).rest();
    deck.positionMs = 100_200;
    finger.slide(-10);
    expect(deck.positionMs).toBeCloseTo(100_400);
  });

  it('stops at an end and comes back with the first step', () => {
    const deck = createDeck();
    deck.positionMs = 1000;
    const finger = deck.touch(20).slide(200);
    expect(deck.positionMs).toBe(0);
    finger.slide(-10);
    expect(deck.positionMs).toBeCloseTo(200);
  });

  it('lets go where it is when the touch is cancelled', () => {
    const deck = createDeck();
    deck.touch(200).slide(-100, 0, 40);
    deck.cancel();
    expect(deck).toMatchObject({ scrubbing: false, gesture: IDLE });
    expect(deck.positionMs).toBeCloseTo(102_000);
  });

  it('does nothing more once the track has changed under the finger', () => {
    const deck = createDeck();
    const finger = deck.touch(200).slide(-50);
    Object.assign(deck, { scrubbing: false, positionMs: 0 });
    finger.slide(-50).lift();
    expect(deck).toMatchObject({ positionMs: 0, calls: ['begin'], gesture: IDLE });
  });

  it('offers a way back only when the old place has left the view', () => {
    const deck = createDeck();
    deck.touch(250).slide(-100).rest().lift();
    expect(deck.jumpedFromMs).toBeNull();
    deck.touch(250).slide(-200).rest().lift();
    expect(deck.jumpedFromMs).toBeCloseTo(102_000);
  });
});

describe('a fling', () => {
  it('glides on, equally far at 60 and 120 frames a second', () => {
    const [slow, fast] = [16, 8].map((frameMs) => {
      const deck = createDeck();
      deck.touch(250).slide(-160, 0, 80).lift();
      deck.glide(3000, frameMs);
      expect(deck.calls).toEqual(['begin', 'end']);
      return deck.positionMs;
    });
    expect(slow).toBeGreaterThan(113_000);
    expect(Math.abs(slow - fast)).toBeLessThan(20);
  });

  it('stops at the end of the track', () => {
    const deck = createDeck();
    deck.positionMs = 295_000;
    deck.touch(250).slide(-160, 0, 80).lift();
    deck.glide(200);
    expect(deck).toMatchObject({ positionMs: 300_000, scrubbing: false });
  });

  it('can be caught, and is then undone as one jump', () => {
    const deck = createDeck();
    deck.touch(250).slide(-160, 0, 80).lift();
    deck.glide(100);
    const caughtMs = deck.positionMs;
    const finger = deck.touch(100);
    deck.glide(500);
    finger.lift();
    expect(deck).toMatchObject({
      positionMs: caughtMs,
      jumpedFromMs: 100_000,
      calls: ['begin', 'end'],
    });
  });

  it('does not glide with reduced motion', () => {
    const deck = createDeck({ glides: false });
    deck.touch(250).slide(-160, 0, 80).lift();
    expect(deck.scrubbing).toBe(false);
    expect(deck.positionMs).toBeCloseTo(103_200);
  });
});

describe('fine seeking', () => {
  it.each([
    ['47 dp below', VIEW, 247, -800],
    ['48 dp below', VIEW, 248, -200],
    ['48 dp above', VIEW, -48, -200],
    ['120 dp below', VIEW, 320, -50],
    ['48 dp below, on the overview', OVERVIEW, 128, 10_000],
    ['120 dp above, on the overview', OVERVIEW, -240, 2500],
  ])('sets the speed %s, with no jump on the way', (_name, strip, y, movedMs) => {
    const deck = createDeck();
    const finger = deck.touch(112, 40, strip).slide(0, y - 40);
    expect(deck.positionMs).toBe(100_000);
    finger.slide(40).rest().lift();
    expect(deck.positionMs).toBeCloseTo(100_000 + movedMs);
  });

  it('keeps its gear for a finger that trembles on the border', () => {
    const deck = createDeck();
    deck.touch(100).slide(0, 209).slide(0, -4).slide(40);
    expect(deck.positionMs).toBeCloseTo(99_800);
  });
});

describe('snapping', () => {
  const grid = { firstBeatMs: 0, beatMs: 500 };

  it.each([
    ['lands on a beat 30 ms away', 6000, 1030, 1000],
    ['leaves a beat 50 ms away', 6000, 1050, 1050],
    ['leaves a beat 30 ms but 9 dp away', 1000, 530, 530],
    ['lands on a beat 15 ms and 4.5 dp away', 1000, 515, 500],
    ['leaves beats that are under 24 dp apart', 7000, 1010, 1010],
  ])('%s', (_name, spanMs, draggedMs, landedMs) => {
    const deck = createDeck({ grid });
    deck.spanMs = spanMs;
    deck
      .touch(280)
      .slide((-draggedMs / spanMs) * 300)
      .rest()
      .lift();
    expect(deck.positionMs).toBeCloseTo(100_000 + landedMs);
    expect(deck.calls.includes('snapped')).toBe(draggedMs !== landedMs);
  });

  it('lands on a cue that is nearer than the beat', () => {
    const deck = createDeck({ grid, cuesMs: [101_035] });
    deck.touch(280).slide(-51.5).rest().lift();
    expect(deck.positionMs).toBe(101_035);
  });

  it('leaves a release that is still moving', () => {
    const deck = createDeck({ grid });
    deck.touch(280).slide(-51, 0, 200).lift();
    expect(deck.positionMs).toBeCloseTo(101_020);
  });

  it('never spoils a fine seek, even if the finger comes back to lift', () => {
    const deck = createDeck({ grid });
    deck.touch(280).slide(0, 220).slide(-4).slide(0, -220).rest().lift();
    expect(deck.positionMs).toBeCloseTo(100_020);
  });
});

describe('the overview', () => {
  it('jumps to a tap and offers the way back', () => {
    const deck = createDeck();
    deck.touch(235, 20, OVERVIEW).lift();
    expect(deck).toMatchObject({ positionMs: 225_000, jumpedFromMs: 100_000, calls: ['seek'] });
  });

  it('keeps the playhead under a dragging finger, also after going past an end', () => {
    const deck = createDeck();
    const finger = deck.touch(250, 20, OVERVIEW).slide(90);
    expect(deck.positionMs).toBe(300_000);
    finger.slide(-180, 0, 40).lift();
    expect(deck.positionMs).toBeCloseTo(150_000);
  });

  it('takes over from a glide', () => {
    const deck = createDeck();
    deck.touch(250).slide(-160, 0, 80).lift();
    deck.touch(40, 20, OVERVIEW).lift();
    deck.glide(500);
    expect(deck).toMatchObject({ positionMs: 30_000, scrubbing: false });
  });

  it('is ignored while another finger drags the waveform', () => {
    const deck = createDeck();
    const finger = deck.touch(200).slide(-50);
    deck.touch(40, 20, OVERVIEW).slide(30).lift();
    finger.rest().lift();
    expect(deck.positionMs).toBeCloseTo(101_000);
  });

  it('only jumps, and never starts a drag, while another finger scratches', () => {
    const deck = createDeck({ isHeld: () => true });
    deck.touch(40, 20, OVERVIEW).slide(30).lift();
    expect(deck).toMatchObject({ positionMs: 60_000, calls: ['seek'] });
  });
});

describe('a pinch', () => {
  it('zooms with the fingers’ gap, leaves the music alone and is remembered', () => {
    const deck = createDeck();
    const first = deck.touch(100);
    const second = deck.touch(200, 40, VIEW, 1).slide(50);
    first.slide(-50);
    second.lift();
    first.slide(80).lift();
    expect(deck.spanMs).toBeCloseTo(3000);
    expect(deck.calls).toEqual(['zoomed']);
  });

  it('stays between 1 s and 32 s, and answers at once on the way back', () => {
    const deck = createDeck();
    deck.touch(0);
    const second = deck.touch(30, 40, VIEW, 1).slide(270);
    expect(deck.spanMs).toBe(1000);
    second.slide(-150);
    expect(deck.spanMs).toBeCloseTo(2000);
    deck.cancel();
    deck.spanMs = 20_000;
    deck.touch(0);
    deck.touch(200, 40, VIEW, 1).slide(-150);
    expect(deck.spanMs).toBe(32_000);
  });

  it('ends the drag that its first finger began', () => {
    const deck = createDeck();
    deck.touch(100).slide(-5);
    deck.touch(200, 40, VIEW, 1);
    expect(deck.scrubbing).toBe(false);
  });
});
