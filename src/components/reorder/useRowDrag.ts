import { useCallback, useEffect, useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type DerivedValue,
  type FrameInfo,
  scrollTo,
  type SharedValue,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { clamp } from '@/domain/clamp';
import { sizes } from '@/theme';

const PITCH = sizes.trackRowPitch;
/** A carried row scrolls the list once it is this near an edge, and faster the further it goes. */
const EDGE = PITCH / 2;
const SCROLL_PER_MS_PER_DP = 0.012;
/** After a dropped frame the list moves on, and does not leap. */
const LONGEST_FRAME_MS = 50;

/** The row under the finger. All of it lives on the UI thread. */
export interface RowDrag {
  scrollY: SharedValue<number>;
  /** Of the carried row, from the top of the visible part. The finger sets it. */
  visibleTop: SharedValue<number>;
  /** Of the carried row, from the top of the whole list. */
  top: DerivedValue<number>;
  /** Where it would land. */
  toIndex: DerivedValue<number>;
}

interface RowDragOptions {
  scroller: AnimatedRef<Animated.ScrollView>;
  rowCount: number;
  viewHeight: number;
  isCarrying: boolean;
}

export function useRowDrag({
  scroller,
  rowCount,
  viewHeight,
  isCarrying,
}: RowDragOptions): RowDrag {
  const scrollY = useSharedValue(0);
  const visibleTop = useSharedValue(0);
  const top = useDerivedValue(() =>
    clamp(scrollY.get() + visibleTop.get(), 0, (rowCount - 1) * PITCH),
  );
  const toIndex = useDerivedValue(() => Math.round(top.get() / PITCH));

  // A new callback would lose a frame's time, and the list renders for each row that it passes.
  const onFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const intoTop = Math.min(0, visibleTop.get() - EDGE);
      const intoBottom = Math.max(0, visibleTop.get() + PITCH + EDGE - viewHeight);
      const frameMs = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
      const step = (intoTop + intoBottom) * SCROLL_PER_MS_PER_DP * frameMs;
      if (step === 0) return;
      scrollY.set(clamp(scrollY.get() + step, 0, rowCount * PITCH - viewHeight));
      scrollTo(scroller, 0, scrollY.get(), false);
    },
    [rowCount, scroller, scrollY, viewHeight, visibleTop],
  );
  const edgeScroll = useFrameCallback(onFrame, false);
  useEffect(() => edgeScroll.setActive(isCarrying), [edgeScroll, isCarrying]);

  return useMemo(
    () => ({ scrollY, visibleTop, top, toIndex }),
    [scrollY, visibleTop, top, toIndex],
  );
}
