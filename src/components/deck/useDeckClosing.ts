import { useCallback, useEffect, useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDismissKey } from '@/hooks/useDismissKey';
import { goBack } from '@/lib/go-back';
import { durationsMs, space, springs } from '@/theme';

export interface DeckClosing {
  close: () => void;
  /** Give it to the title band alone, so that no drag on a surface can close the Deck. */
  pullDown: PanGesture;
  style: AnimatedStyle<ViewStyle>;
}

const CLOSE_DISTANCE = 130;
const CLOSE_SPEED = 800;

/** The Deck fades in where it will stay, so it can be touched at once, and slides down to close. */
export function useDeckClosing(): DeckClosing {
  const { height } = useWindowDimensions();
  const opacity = useSharedValue(0);
  const drop = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: durationsMs.close })), [opacity]);

  const close = useCallback(() => {
    drop.set(
      withTiming(height, { duration: durationsMs.close }, (finished) => {
        if (finished) scheduleOnRN(goBack);
      }),
    );
  }, [drop, height]);
  useDismissKey(close);

  const pullDown = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(space.lg)
        .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, completed) => {
          const far = translationY > CLOSE_DISTANCE || velocityY > CLOSE_SPEED;
          if (completed && far) scheduleOnRN(close);
          else drop.set(withSpring(0, springs.sheet));
        }),
    [close, drop],
  );

  const style = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: drop.get() }],
  }));

  return { close, pullDown, style };
}
