import type { TouchData } from 'react-native-gesture-handler';

import type { Touch } from '@/domain/touch';

/** A gaming mouse reports every millisecond, which is more than is worth handling one by one. */
const CLOSEST_EARLY_MOVES_MS = 3;

/** The event being handled, and its new points until a surface takes them. */
let pending: { pointerId: number; points: PointerEvent[] } | null = null;
/** For each pointer that is down on a surface, the last point that the surface took. */
const lastTaken = new Map<number, PointerEvent>();
let relaying = false;

function isNew(point: PointerEvent, last: PointerEvent | undefined): boolean {
  if (!last) return true;
  if (point.timeStamp !== last.timeStamp) return point.timeStamp > last.timeStamp;
  return point.clientX !== last.clientX || point.clientY !== last.clientY;
}

function recordPress(event: PointerEvent): void {
  pending = { pointerId: event.pointerId, points: [event] };
}

function recordMove(event: PointerEvent): void {
  const merged = event.getCoalescedEvents();
  const last = lastTaken.get(event.pointerId);
  const points = (merged.length > 0 ? merged : [event]).filter((point) => isNew(point, last));
  pending = points.length > 0 ? { pointerId: event.pointerId, points } : null;
}

function takeMove(event: PointerEvent): void {
  if (relaying) return;
  recordMove(event);
  // Its points have all been relayed early, and handling it again would cost a layout.
  if (!pending && lastTaken.has(event.pointerId)) event.stopPropagation();
}

/** Has gesture-handler report the pending points, by giving it a move of our own. */
function relay(event: PointerEvent): void {
  if (relaying || !pending || !lastTaken.has(event.pointerId)) return;
  relaying = true;
  event.target?.dispatchEvent(new PointerEvent('pointermove', event));
  relaying = false;
}

/** `pointermove` waits for the next frame. Where a browser tells sooner, sound need not wait. */
function relayEarly(event: Event): void {
  if (!(event instanceof PointerEvent)) return;
  const last = lastTaken.get(event.pointerId);
  if (!last || event.timeStamp - last.timeStamp < CLOSEST_EARLY_MOVES_MS) return;
  recordMove(event);
  relay(event);
}

function forget(event: PointerEvent): void {
  lastTaken.delete(event.pointerId);
}

// Capturing listeners run before gesture-handler's, and bubbling ones after.
window.addEventListener('pointerdown', recordPress, { capture: true });
window.addEventListener('pointerup', recordPress, { capture: true });
window.addEventListener('pointermove', takeMove, { capture: true });
window.addEventListener('pointerrawupdate', relayEarly);
// Gesture-handler reports no move for the event that crosses a view's edge.
window.addEventListener('pointermove', relay);
window.addEventListener('pointerup', forget);
window.addEventListener('pointercancel', forget);

/** Browsers know when each point was touched, and keep the points between two frames. */
export function touchPath({ id, x, y, absoluteX, absoluteY }: TouchData): Touch[] {
  if (!pending) return [];
  const { pointerId, points } = pending;
  pending = null;
  return points.map((point) => {
    lastTaken.set(pointerId, point);
    return {
      id,
      x: x + point.clientX - absoluteX,
      y: y + point.clientY - absoluteY,
      stampMs: point.timeStamp,
    };
  });
}
