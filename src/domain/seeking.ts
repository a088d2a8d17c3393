/** How a finger's path becomes a position in the track. All of it runs on the UI thread. */
import { clamp } from './clamp';
import { nearestBeatMs, type BeatGrid } from './beat-grid';
import type { Touch } from './touch';

/** How many times slower than the finger the track moves. */
export type Gear = 1 | 4 | 16;

export interface Drag {
  positionMs: number;
  gear: Gear;
  /** Whether any of it was fine seeking, whose result a snap or a glide would spoil. */
  wasFine: boolean;
  /** The finger's last few points, oldest first. */
  trail: Touch[];
}

export interface Glide {
  positionMs: number;
  /** Milliseconds of track per millisecond. */
  rate: number;
  restRate: number;
}

/** What can be landed on. */
export interface Landmarks {
  durationMs: number;
  grid: BeatGrid | null;
  cuesMs: number[];
}

const MIN_SPAN_MS = 1000;
const MAX_SPAN_MS = 32_000;

const QUARTER_GEAR_DP = 48;
const SIXTEENTH_GEAR_DP = 120;
/** A finger that trembles on the border of a gear keeps that gear. */
const GEAR_HOLD_DP = 8;

/** A tapping finger rolls a little. Once it has stayed down, any movement is meant. */
const TAP_ROLL_DP = 3;
const TAP_MS = 180;

const TRAIL_MS = 80;
/** Speeds of the finger, in dp per millisecond. */
const SLOW_SPEED = 0.15;
const FLING_SPEED = 0.4;
const TOP_SPEED = 4;
const REST_SPEED = 0.03;
/** The time constant of a glide's slowing, close to that of a phone's lists. */
const GLIDE_MS = 325;

const SNAP_DP = 6;
const SNAP_MS = 40;
const SNAP_BEAT_GAP_DP = 24;

export function clampSpan(spanMs: number): number {
  'worklet';
  return clamp(spanMs, MIN_SPAN_MS, MAX_SPAN_MS);
}

export function isDragStart(down: Touch, touch: Touch): boolean {
  'worklet';
  const movedDp = Math.hypot(touch.x - down.x, touch.y - down.y);
  return movedDp > TAP_ROLL_DP || (movedDp >= 1 && touch.stampMs - down.stampMs > TAP_MS);
}

/** The gear for a finger that is `outsideDp` above or below the card. */
export function gearAt(outsideDp: number, current: Gear): Gear {
  'worklet';
  if (outsideDp >= SIXTEENTH_GEAR_DP - (current === 16 ? GEAR_HOLD_DP : 0)) return 16;
  return outsideDp >= QUARTER_GEAR_DP - (current > 1 ? GEAR_HOLD_DP : 0) ? 4 : 1;
}

export function startDrag(positionMs: number, touch: Touch): Drag {
  'worklet';
  return { positionMs, gear: 1, wasFine: false, trail: [touch] };
}

/** Each step is added to the last, so a change of gear never makes the track jump. */
export function moveDrag(drag: Drag, touch: Touch, msPerDp: number, gear: Gear): Drag {
  'worklet';
  const lastX = drag.trail[drag.trail.length - 1]?.x ?? touch.x;
  return {
    positionMs: drag.positionMs + ((touch.x - lastX) * msPerDp) / gear,
    gear,
    wasFine: drag.wasFine || gear > 1,
    trail: [...drag.trail.filter(({ stampMs }) => touch.stampMs - stampMs <= TRAIL_MS), touch],
  };
}

/** In dp per millisecond. A finger that rested before it lifted has left no trail. */
function fingerSpeed({ trail }: Drag): number {
  'worklet';
  const first = trail[0];
  const last = trail[trail.length - 1];
  if (!first || !last || last.stampMs <= first.stampMs) return 0;
  return (last.x - first.x) / (last.stampMs - first.stampMs);
}

/** The beat or cue that a released drag lands on, if it does. */
export function snapTarget(drag: Drag, msPerDp: number, landmarks: Landmarks): number | null {
  'worklet';
  if (drag.wasFine || Math.abs(fingerSpeed(drag)) > SLOW_SPEED) return null;
  const { grid, cuesMs, durationMs } = landmarks;
  const scale = Math.abs(msPerDp);
  const beatsMs =
    grid && grid.beatMs / scale >= SNAP_BEAT_GAP_DP ? [nearestBeatMs(grid, drag.positionMs)] : [];
  let reachMs = Math.min(SNAP_MS, SNAP_DP * scale);
  let target: number | null = null;
  for (const markMs of [...beatsMs, ...cuesMs]) {
    const awayMs = Math.abs(markMs - drag.positionMs);
    if (awayMs > reachMs || markMs < 0 || markMs > durationMs) continue;
    reachMs = awayMs;
    target = markMs;
  }
  return target;
}

/** The glide that a released drag is flung into, if it is. */
export function flingGlide(drag: Drag, msPerDp: number): Glide | null {
  'worklet';
  const speed = fingerSpeed(drag);
  if (drag.wasFine || Math.abs(speed) < FLING_SPEED) return null;
  return {
    positionMs: drag.positionMs,
    rate: clamp(speed, -TOP_SPEED, TOP_SPEED) * msPerDp,
    restRate: Math.abs(REST_SPEED * msPerDp),
  };
}

/** The glide `elapsedMs` later, whatever the frame rate. Its rate is 0 once it is over. */
export function advanceGlide(glide: Glide, elapsedMs: number, durationMs: number): Glide {
  'worklet';
  const rate = glide.rate * Math.exp(-elapsedMs / GLIDE_MS);
  const freeMs = glide.positionMs + (glide.rate - rate) * GLIDE_MS;
  const positionMs = clamp(freeMs, 0, durationMs);
  const over = positionMs !== freeMs || Math.abs(rate) < glide.restRate;
  return { positionMs, rate: over ? 0 : rate, restRate: glide.restRate };
}
