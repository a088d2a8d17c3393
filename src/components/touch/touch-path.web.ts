import type { TouchData } from 'react-native-gesture-handler';

import type { Touch } from '@/domain/touch';

/** The event being handled, and its points until a surface takes them. */
let pending: { pointerId: number; points: PointerEvent[] } | null = null;
const pointersOnSurfaces = new Set<number>();
let repeating = false;

function record(event: PointerEvent): void {
  if (repeating) return;
  const merged = event.type === 'pointermove' ? event.getCoalescedEvents() : [];
  pending = { pointerId: event.pointerId, points: merged.length > 0 ? merged : [event] };
}

/** Gesture-handler reports no move for the event that crosses a view's edge, so it gets it twice. */
function repeatUnreported(event: PointerEvent): void {
  if (repeating || !pending || !pointersOnSurfaces.has(event.pointerId)) return;
  repeating = true;
  event.target?.dispatchEvent(new PointerEvent(event.type, event));
  repeating = false;
}

function forget(event: PointerEvent): void {
  pointersOnSurfaces.delete(event.pointerId);
}

// Capturing listeners run before gesture-handler's, and bubbling ones after.
for (const type of ['pointerdown', 'pointermove', 'pointerup'] as const) {
  window.addEventListener(type, record, { capture: true });
}
window.addEventListener('pointermove', repeatUnreported);
window.addEventListener('pointerup', forget);
window.addEventListener('pointercancel', forget);

/** Browsers know when each point was touched, and keep the points between two frames. */
export function touchPath({ id, x, y, absoluteX, absoluteY }: TouchData): Touch[] {
  if (!pending) return [];
  const { pointerId, points } = pending;
  pending = null;
  pointersOnSurfaces.add(pointerId);
  return points.map((point) => ({
    id,
    x: x + point.clientX - absoluteX,
    y: y + point.clientY - absoluteY,
    stampMs: point.timeStamp,
  }));
}
