import type { TouchData } from 'react-native-gesture-handler';

import type { Touch } from '@/domain/touch';

/**
 * Each pressed pointer's points that no surface has taken yet. They wait here because
 * gesture-handler reports no move for the event in which a pointer crosses a surface's edge.
 */
const unreported = new Map<number, PointerEvent[]>();
let currentPointerId = 0;

function record(event: PointerEvent): void {
  currentPointerId = event.pointerId;
  if (event.type === 'pointerdown') unreported.set(event.pointerId, []);
  const merged = event.type === 'pointermove' ? event.getCoalescedEvents() : [];
  unreported.get(event.pointerId)?.push(...(merged.length > 0 ? merged : [event]));
}

function forget(event: PointerEvent): void {
  unreported.delete(event.pointerId);
}

// Capturing listeners run before gesture-handler's, and bubbling ones after.
for (const type of ['pointerdown', 'pointermove', 'pointerup'] as const) {
  window.addEventListener(type, record, { capture: true });
}
window.addEventListener('pointerup', forget);
window.addEventListener('pointercancel', forget);

/** Browsers know when each point was touched, and keep the points between two frames. */
export function touchPath({ id, x, y, absoluteX, absoluteY }: TouchData): Touch[] {
  const events = unreported.get(currentPointerId)?.splice(0) ?? [];
  return events.map((event) => ({
    id,
    x: x + event.clientX - absoluteX,
    y: y + event.clientY - absoluteY,
    stampMs: event.timeStamp,
  }));
}
