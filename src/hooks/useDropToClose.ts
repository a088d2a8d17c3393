import { useCallback, useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { goBack } from '@/lib/go-back';
import { durationsMs, space, springs } from '@/theme';

import { useDismissKey } from './useDismissKey';

interface DropOptions {
  /** Whether the screen starts below the window and springs up. */
  rises: boolean;
  /** The screen stays if this gives false. */
  mayClose?: () => Promise<boolean>;
}

export interface DropToClose {
  /** How far the screen is below its place, in dp. */
  drop: SharedValue<number>;
  close: () => void;
  /** For the band that the screen can be pulled down by. */
  pullDown: PanGesture;
}

const CLOSE_DISTANCE = 130;
const CLOSE_SPEED = 800;

/** Slides a screen down and leaves it: on a pull, the back button, Escape or a call of `close`. */
export function useDropToClose({ rises, mayClose }: DropOptions): DropToClose {
  const { height } = useWindowDimensions();
  const drop = useSharedValue(rises ? height : 0);

  const raise = useCallback(() => drop.set(withSpring(0, springs.sheet)), [drop]);
  useEffect(raise, [raise]);

  const close = useCallback(() => {
    void Promise.resolve(mayClose?.() ?? true).then((allowed) => {
      if (!allowed) return raise();
      drop.set(
        withTiming(height, { duration: durationsMs.close }, (finished) => {
          if (finished) scheduleOnRN(goBack);
        }),
      );
    });
  }, [drop, height, mayClose, raise]);
  useDismissKey(close);

  const pullDown = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(space.lg)
        .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, completed) => {
          const far = translationY > CLOSE_DISTANCE || velocityY > CLOSE_SPEED;
          scheduleOnRN(completed && far ? close : raise);
        }),
    [close, drop, raise],
  );

  return { drop, close, pullDown };
}
