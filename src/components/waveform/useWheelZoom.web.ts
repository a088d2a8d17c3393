import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import { clampSpan } from '@/domain/seeking';

import type { Zoom } from './useZoom';

/** Wheel travel that doubles the span. A trackpad's pinch comes as small steps with Ctrl held. */
const DOUBLING_PX = 400;
const PINCH_DOUBLING_PX = 70;
/** A wheel has no lift, so the zoom is remembered once it has been still this long. */
const STILL_MS = 200;

/** Zooms with a mouse wheel or trackpad over the view, while `zoom` is given. */
export function useWheelZoom(view: RefObject<View | null>, zoom: Zoom | null): void {
  const spanMs = zoom?.spanMs;
  const settle = zoom?.settle;
  useEffect(() => {
    const element = view.current as HTMLElement | null;
    if (!element || !spanMs || !settle) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const doublings = event.deltaY / (event.ctrlKey ? PINCH_DOUBLING_PX : DOUBLING_PX);
      const nextMs = clampSpan(spanMs.get() * 2 ** doublings);
      spanMs.set(nextMs);
      clearTimeout(timer);
      timer = setTimeout(() => settle(nextMs), STILL_MS);
    };
    // React's own wheel listener is passive, and could not stop the page from zooming too.
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [view, spanMs, settle]);
}
