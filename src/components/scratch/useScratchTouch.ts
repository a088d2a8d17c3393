import { deckGestures } from '@deck-engine/index';
import { useId, useMemo } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TouchHandlers } from '@/components/touch/TouchSurface';
import {
  EMPTY_HAND,
  landFinger,
  liftFinger,
  moveFinger,
  type Hand,
  type ScratchGeometry,
} from '@/domain/scratch-hand';
import type { Touch } from '@/domain/touch';

import { holdCut } from './cut';

interface ScratchTouch {
  handlers: TouchHandlers;
  /** The finger that holds the record. */
  holder: DerivedValue<Touch | null>;
}

/** The scratch gesture of both surfaces. It reaches the engine without leaving the UI thread. */
export function useScratchTouch(
  geometry: ScratchGeometry,
  sensitivity: number,
  onGrab: () => void,
): ScratchTouch {
  const surfaceId = useId();
  const hand = useSharedValue(EMPTY_HAND);
  const holder = useDerivedValue<Touch | null>(() => hand.get().holder);

  const handlers = useMemo((): TouchHandlers => {
    const become = (next: Hand, stampMs: number): void => {
      'worklet';
      const last = hand.get();
      if (next === last) return;
      hand.set(next);
      if (next.holder && !last.holder) {
        deckGestures.beginScratch(stampMs);
        scheduleOnRN(onGrab);
      } else if (last.holder && !next.holder) {
        deckGestures.endScratch(stampMs);
      } else if (next.holder !== last.holder) {
        deckGestures.moveScratch(next.offsetMs, stampMs);
      }
      if (next.cutterIds !== last.cutterIds) holdCut(surfaceId, next.cutterIds.length > 0);
    };

    return {
      onDown: (touch) => {
        'worklet';
        become(landFinger(hand.get(), touch, geometry), touch.stampMs);
      },
      onMove: (touch) => {
        'worklet';
        become(moveFinger(hand.get(), touch, geometry, sensitivity), touch.stampMs);
      },
      onUp: (touch) => {
        'worklet';
        become(liftFinger(hand.get(), touch.id), touch.stampMs);
      },
      onCancel: (stampMs) => {
        'worklet';
        become(EMPTY_HAND, stampMs);
      },
    };
  }, [geometry, hand, onGrab, sensitivity, surfaceId]);

  return { handlers, holder };
}
