/**
 * What touches on the two strips mean: a tap, a drag, a glide or a pinch. One state serves both
 * strips, so they never pull the track two ways. Each step is a worklet that returns the next.
 */
import { clamp } from './clamp';
import {
  advanceGlide,
  clampSpan,
  flingGlide,
  gearAt,
  isDragStart,
  moveDrag,
  snapTarget,
  startDrag,
  type Drag,
  type Glide,
  type Landmarks,
} from './seeking';
import type { Touch } from './touch';

/** Where a strip's touches are measured from, in dp. */
export interface Strip {
  kind: 'scrolling' | 'overview';
  /** The part that draws the track. */
  left: number;
  width: number;
  cardTop: number;
  cardBottom: number;
}

/** What the gesture reads and drives. Each function is a worklet. */
export interface SeekPort extends Landmarks {
  glides: boolean;
  positionMs: () => number;
  spanMs: () => number;
  /** Whether a scratching finger has the track. */
  isHeld: () => boolean;
  /** False once the engine has ended a drag by itself. */
  isScrubbing: () => boolean;
  beginScrub: () => void;
  moveScrub: (positionMs: number) => void;
  endScrub: (positionMs: number) => void;
  seek: (positionMs: number) => void;
  zoom: (spanMs: number) => void;
  onZoomed: () => void;
  onSnapped: () => void;
  onJumped: (fromMs: number) => void;
}

export type SeekGesture =
  | { phase: 'idle' }
  | { phase: 'pressed'; strip: Strip['kind']; finger: Touch }
  | { phase: 'dragging'; strip: Strip['kind']; finger: Touch; fromMs: number; drag: Drag }
  | { phase: 'gliding'; fromMs: number; glide: Glide }
  | { phase: 'pinching'; fingers: [Touch, Touch]; spanTimesGap: number }
  /** The finger left over from a pinch. It moves nothing, but can be joined for another. */
  | { phase: 'resting'; strip: 'scrolling'; finger: Touch };

type OneFinger = Extract<SeekGesture, { finger: Touch }>;
type Pinch = Extract<SeekGesture, { phase: 'pinching' }>;

export const IDLE: SeekGesture = { phase: 'idle' };

/** A drag that starts this near the overview's playhead picks it up where it is. */
const GRAB_DP = 12;
const MIN_PINCH_GAP_DP = 24;

export function overviewMsAt(x: number, strip: Strip, durationMs: number): number {
  'worklet';
  return clamp((x - strip.left) / strip.width, 0, 1) * durationMs;
}

/** The overview's playhead goes with the finger. The scrolling track goes with it instead. */
function msPerDp(strip: Strip, port: SeekPort): number {
  'worklet';
  return (strip.kind === 'overview' ? port.durationMs : -port.spanMs()) / strip.width;
}

function gapDp([first, second]: [Touch, Touch]): number {
  'worklet';
  return Math.max(MIN_PINCH_GAP_DP, Math.hypot(first.x - second.x, first.y - second.y));
}

/** A move is a jump, worth undoing, when where it began has gone out of view. */
function noteJump(fromMs: number, toMs: number, port: SeekPort): void {
  'worklet';
  if (Math.abs(toMs - fromMs) > port.spanMs() / 2) port.onJumped(fromMs);
}

function land(fromMs: number, toMs: number, port: SeekPort): SeekGesture {
  'worklet';
  port.endScrub(toMs);
  noteJump(fromMs, toMs, port);
  return IDLE;
}

function unlessEnded(gesture: SeekGesture, port: SeekPort): SeekGesture {
  'worklet';
  const scrubs = gesture.phase === 'dragging' || gesture.phase === 'gliding';
  return scrubs && !port.isScrubbing() ? IDLE : gesture;
}

/** Ends whatever is going on where it has got to, as a cancelled touch must. */
export function settle(current: SeekGesture, port: SeekPort): SeekGesture {
  'worklet';
  const gesture = unlessEnded(current, port);
  if (gesture.phase === 'pinching') port.onZoomed();
  if (gesture.phase !== 'dragging' && gesture.phase !== 'gliding') return IDLE;
  return land(gesture.fromMs, port.positionMs(), port);
}

export function fingerDown(
  current: SeekGesture,
  finger: Touch,
  strip: Strip,
  port: SeekPort,
): SeekGesture {
  'worklet';
  const gesture = unlessEnded(current, port);
  if (gesture.phase === 'gliding' && strip.kind === 'scrolling') {
    const drag = startDrag(gesture.glide.positionMs, finger);
    return { phase: 'dragging', strip: strip.kind, finger, fromMs: gesture.fromMs, drag };
  }
  if (gesture.phase === 'idle' || gesture.phase === 'gliding') {
    settle(gesture, port);
    return { phase: 'pressed', strip: strip.kind, finger };
  }
  if (gesture.phase === 'pinching' || gesture.strip === 'overview' || strip.kind === 'overview') {
    return gesture;
  }
  settle(gesture, port);
  const fingers: [Touch, Touch] = [gesture.finger, finger];
  return { phase: 'pinching', fingers, spanTimesGap: port.spanMs() * gapDp(fingers) };
}

function beginDrag(down: Touch, strip: Strip, port: SeekPort): SeekGesture {
  'worklet';
  const fromMs = port.positionMs();
  let startMs = fromMs;
  if (strip.kind === 'overview') {
    const underMs = overviewMsAt(down.x, strip, port.durationMs);
    if (Math.abs(underMs - fromMs) > GRAB_DP * msPerDp(strip, port)) startMs = underMs;
  }
  port.beginScrub();
  const drag = startDrag(startMs, down);
  return { phase: 'dragging', strip: strip.kind, finger: down, fromMs, drag };
}

function follow(drag: Drag, finger: Touch, strip: Strip, port: SeekPort): Drag {
  'worklet';
  const outsideDp = Math.max(strip.cardTop - finger.y, finger.y - strip.cardBottom);
  const moved = moveDrag(drag, finger, msPerDp(strip, port), gearAt(outsideDp, drag.gear));
  const positionMs = clamp(moved.positionMs, 0, port.durationMs);
  port.moveScrub(positionMs);
  // Past an end, the overview's playhead waits for the finger to come back to it, as a slider's
  // does. The scrolling track answers at once, as a list does.
  return strip.kind === 'overview' && moved.gear === 1 ? moved : { ...moved, positionMs };
}

function isLedBy(gesture: SeekGesture, finger: Touch, strip: Strip): gesture is OneFinger {
  'worklet';
  return 'finger' in gesture && gesture.strip === strip.kind && gesture.finger.id === finger.id;
}

function movePinch(pinch: Pinch, finger: Touch, port: SeekPort): Pinch {
  'worklet';
  const [first, second] = pinch.fingers;
  const fingers: [Touch, Touch] = [
    finger.id === first.id ? finger : first,
    finger.id === second.id ? finger : second,
  ];
  const spanMs = clampSpan(pinch.spanTimesGap / gapDp(fingers));
  port.zoom(spanMs);
  return { phase: 'pinching', fingers, spanTimesGap: spanMs * gapDp(fingers) };
}

function liftFromPinch(pinch: Pinch, finger: Touch, port: SeekPort): SeekGesture {
  'worklet';
  const [remaining, other] = pinch.fingers.filter(({ id }) => id !== finger.id);
  // A third finger, which had no part in the pinch, has lifted.
  if (!remaining || other) return pinch;
  port.onZoomed();
  return { phase: 'resting', strip: 'scrolling', finger: remaining };
}

export function fingerMove(
  current: SeekGesture,
  finger: Touch,
  strip: Strip,
  port: SeekPort,
): SeekGesture {
  'worklet';
  if (current.phase === 'pinching' && strip.kind === 'scrolling')
    return movePinch(current, finger, port);
  let gesture = unlessEnded(current, port);
  if (!isLedBy(gesture, finger, strip)) return gesture;
  if (gesture.phase === 'resting') return { ...gesture, finger };
  if (gesture.phase === 'pressed' && isDragStart(gesture.finger, finger) && !port.isHeld()) {
    gesture = beginDrag(gesture.finger, strip, port);
  }
  if (gesture.phase !== 'dragging') return gesture;
  return { ...gesture, finger, drag: follow(gesture.drag, finger, strip, port) };
}

export function fingerUp(
  current: SeekGesture,
  finger: Touch,
  strip: Strip,
  port: SeekPort,
): SeekGesture {
  'worklet';
  const gesture = unlessEnded(current, port);
  if (gesture.phase === 'pinching' && strip.kind === 'scrolling')
    return liftFromPinch(gesture, finger, port);
  if (!isLedBy(gesture, finger, strip)) return gesture;
  if (gesture.phase !== 'dragging') {
    if (strip.kind === 'overview') {
      const toMs = overviewMsAt(finger.x, strip, port.durationMs);
      noteJump(port.positionMs(), toMs, port);
      port.seek(toMs);
    }
    return IDLE;
  }

  const drag = follow(gesture.drag, finger, strip, port);
  const scale = msPerDp(strip, port);
  const glide = strip.kind === 'scrolling' && port.glides ? flingGlide(drag, scale) : null;
  if (glide) return { phase: 'gliding', fromMs: gesture.fromMs, glide };
  const snapMs = snapTarget(drag, scale, port);
  if (snapMs !== null) port.onSnapped();
  return land(gesture.fromMs, snapMs ?? port.positionMs(), port);
}

export function glideOn(current: SeekGesture, elapsedMs: number, port: SeekPort): SeekGesture {
  'worklet';
  const gesture = unlessEnded(current, port);
  if (gesture.phase !== 'gliding') return gesture;
  const glide = advanceGlide(gesture.glide, elapsedMs, port.durationMs);
  if (glide.rate === 0) return land(gesture.fromMs, glide.positionMs, port);
  port.moveScrub(glide.positionMs);
  return { ...gesture, glide };
}
