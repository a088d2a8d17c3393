import { useCallback, useLayoutEffect, useRef, type RefObject } from 'react';
import type { TouchData } from 'react-native-gesture-handler';

import type { Touch } from '@/domain/touch';

type OnMove = (touch: Touch) => void;

/** A gaming mouse reports every millisecond, which is more than is worth handling one by one. */
const CLOSEST_EARLY_MOVES_MS = 3;

/** The landing or lifting that gesture-handler is reporting. Capturing listeners run before it. */
let press = new PointerEvent('pointerup');
for (const type of ['pointerdown', 'pointerup'] as const) {
  window.addEventListener(type, (event) => (press = event), { capture: true });
}

export function touchOf({ id, x, y }: TouchData): Touch {
  return { id, x, y, stampMs: press.timeStamp };
}

function isAfter(point: PointerEvent, last: PointerEvent): boolean {
  if (point.timeStamp !== last.timeStamp) return point.timeStamp > last.timeStamp;
  return point.clientX !== last.clientX || point.clientY !== last.clientY;
}

function follow(down: PointerEvent, id: number, onMove: RefObject<OnMove>, urgent: boolean): void {
  const surface = down.target as Element;
  const measure = (): { box: DOMRect; report: OnMove } => ({
    box: surface.getBoundingClientRect(),
    report: onMove.current,
  });
  let measured = measure();
  let last = down;

  function take(event: PointerEvent): void {
    // A surface that changes its size or scale gets new handlers.
    if (measured.report !== onMove.current) measured = measure();
    const { box, report } = measured;
    for (const point of [...event.getCoalescedEvents(), event]) {
      if (!isAfter(point, last)) continue;
      last = point;
      const { clientX, clientY, timeStamp } = point;
      report({ id, x: clientX - box.left, y: clientY - box.top, stampMs: timeStamp });
    }
  }

  const lifted = new AbortController();
  const on = (type: string, listener: (event: PointerEvent) => void): void =>
    window.addEventListener(
      type,
      (event) => {
        if (event instanceof PointerEvent && event.pointerId === down.pointerId) listener(event);
      },
      { capture: true, signal: lifted.signal },
    );
  on('pointermove', (event) => {
    event.stopPropagation();
    take(event);
  });
  // `pointermove` waits for the next frame. Where a browser tells sooner, sound need not wait.
  if (urgent) {
    on('pointerrawupdate', (event) => {
      if (event.timeStamp - last.timeStamp >= CLOSEST_EARLY_MOVES_MS) take(event);
    });
  }
  on('pointerup', () => lifted.abort());
  on('pointercancel', () => lifted.abort());
}

/**
 * Takes over the moves of a finger that has just landed. Gesture-handler would drop the points
 * between two frames and their times, and would have the page laid out for each move.
 */
export function useFingerFollower(onMove: OnMove, urgent: boolean): (finger: TouchData) => void {
  const latest = useRef(onMove);
  useLayoutEffect(() => {
    latest.current = onMove;
  }, [onMove]);
  return useCallback(({ id }) => follow(press, id, latest, urgent), [urgent]);
}
