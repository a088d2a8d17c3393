import { useEffect, useEffectEvent, useMemo } from 'react';
import { useReducedMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TouchHandlers } from '@/components/touch/TouchSurface';
import {
  fingerDown,
  fingerMove,
  fingerUp,
  glideOn,
  IDLE,
  settle,
  type SeekGesture,
  type SeekPort,
  type Strip,
} from '@/domain/seek-gesture';
import type { Landmarks } from '@/domain/seeking';
import {
  abandonScrub,
  beginScrub,
  endScrub,
  isScrubbing,
  moveScrub,
  playhead,
} from '@/hooks/usePlayhead';
import { haptic } from '@/lib/haptics';
import { runOnUiThread } from '@/lib/ui-thread';
import { jumpStore } from '@/stores/app/jump';
import { playerStore } from '@/stores/app/player';

import type { Zoom } from './useZoom';

/** The one gesture that both strips feed. */
export interface Seeker {
  gesture: SharedValue<SeekGesture>;
  port: SeekPort;
}

const { noteJump } = jumpStore.getState();
const seek = (positionMs: number): void => playerStore.getState().seek(positionMs);

function finish({ gesture, port }: Seeker): void {
  'worklet';
  gesture.set(settle(gesture.get(), port));
}

function abandon(gesture: Seeker['gesture']): void {
  'worklet';
  abandonScrub();
  gesture.set(IDLE);
}

function glideFrom(lastFrameAtMs: number | null, seeker: Seeker): void {
  'worklet';
  const { gesture, port } = seeker;
  if (gesture.get().phase !== 'gliding') return;
  requestAnimationFrame((frameAtMs) => {
    // The first frame's length is unknown, and a pause at the lift would be seen.
    const elapsedMs = lastFrameAtMs === null ? 1000 / 60 : frameAtMs - lastFrameAtMs;
    gesture.set(glideOn(gesture.get(), elapsedMs, port));
    glideFrom(frameAtMs, seeker);
  });
}

/** Connects the seek gesture to the playhead, the engine and the zoom. */
export function useSeekGesture(
  trackId: string,
  landmarks: Landmarks,
  { spanMs, settle: settleZoom }: Zoom,
): Seeker {
  const gesture = useSharedValue<SeekGesture>(IDLE);
  const glides = !useReducedMotion();

  const seeker = useMemo((): Seeker => {
    const port: SeekPort = {
      ...landmarks,
      glides,
      isScrubbing,
      beginScrub,
      moveScrub,
      endScrub,
      positionMs: () => {
        'worklet';
        return playhead.positionMs.get();
      },
      spanMs: () => {
        'worklet';
        return spanMs.get();
      },
      isHeld: () => {
        'worklet';
        return playhead.motion.get() === 'held';
      },
      seek: (positionMs) => {
        'worklet';
        scheduleOnRN(seek, positionMs);
      },
      zoom: (nextMs) => {
        'worklet';
        spanMs.set(nextMs);
      },
      onZoomed: () => {
        'worklet';
        scheduleOnRN(settleZoom, spanMs.get());
      },
      onSnapped: () => {
        'worklet';
        scheduleOnRN(haptic, 'tick');
      },
      onJumped: (fromMs) => {
        'worklet';
        scheduleOnRN(noteJump, fromMs);
      },
    };
    return { gesture, port };
  }, [gesture, landmarks, glides, spanMs, settleZoom]);

  useEffect(() => runOnUiThread(abandon, gesture), [gesture, trackId]);
  const leave = useEffectEvent(() => runOnUiThread(finish, seeker));
  useEffect(() => () => leave(), []);
  return seeker;
}

/** Feeds one strip's touches to the gesture. */
export function useStripHandlers(seeker: Seeker, strip: Strip): TouchHandlers {
  return useMemo((): TouchHandlers => {
    const { gesture, port } = seeker;
    return {
      onDown: (touch) => {
        'worklet';
        gesture.set(fingerDown(gesture.get(), touch, strip, port));
      },
      onMove: (touch) => {
        'worklet';
        gesture.set(fingerMove(gesture.get(), touch, strip, port));
      },
      onUp: (touch) => {
        'worklet';
        const before = gesture.get();
        gesture.set(fingerUp(before, touch, strip, port));
        if (before.phase !== 'gliding') glideFrom(null, seeker);
      },
      onCancel: () => {
        'worklet';
        finish(seeker);
      },
    };
  }, [seeker, strip]);
}
