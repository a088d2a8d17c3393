import { useEffect, useEffectEvent, useMemo, type ReactElement, type Ref } from 'react';
import { AppState, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Touch } from '@/domain/touch';
import { runOnUiThread } from '@/lib/ui-thread';

import { touchOf, useFingerFollower } from './finger-path';

/** Worklets, called once for each finger and each point of its path. */
export interface TouchHandlers {
  onDown: (touch: Touch) => void;
  onMove: (touch: Touch) => void;
  onUp: (touch: Touch) => void;
  /** Every finger is gone: the system took the touch, the app lost the screen, or the surface did. */
  onCancel: (stampMs: number) => void;
}

interface TouchSurfaceProps extends ViewProps {
  handlers: TouchHandlers;
  /** Whether a move is heard, and so is wanted sooner than the next frame. */
  urgent?: boolean;
  ref?: Ref<View>;
}

/**
 * On iOS a manual gesture stays active after its touches are cancelled. Elsewhere the cancel is
 * itself a change of state, and another must not start inside it.
 */
const OUTLIVES_CANCEL = Platform.OS === 'ios';

function cancelFingers(fingerIds: SharedValue<number[]>, handlers: TouchHandlers): void {
  'worklet';
  if (fingerIds.get().length === 0) return;
  fingerIds.set([]);
  handlers.onCancel(performance.now());
}

/**
 * Reports raw touches on the UI thread from the moment they land. A pan would not do: it starts
 * only after a dead zone, and averages its fingers.
 */
export function TouchSurface({
  handlers,
  urgent = false,
  style,
  ...view
}: TouchSurfaceProps): ReactElement {
  // Counted here, since iOS and Android need not agree on whether a lifting finger still counts.
  const fingerIds = useSharedValue<number[]>([]);
  const follow = useFingerFollower(handlers.onMove, urgent);

  const gesture = useMemo(
    () =>
      Gesture.Manual()
        .onTouchesDown((event, manager) => {
          'worklet';
          // Claiming the touch at once keeps it from any sheet or navigator around the surface.
          if (fingerIds.get().length === 0) manager.activate();
          for (const finger of event.changedTouches) {
            fingerIds.set([...fingerIds.get(), finger.id]);
            handlers.onDown(touchOf(finger));
            follow?.(finger);
          }
        })
        .onTouchesMove((event) => {
          'worklet';
          for (const finger of event.changedTouches) {
            if (fingerIds.get().includes(finger.id)) handlers.onMove(touchOf(finger));
          }
        })
        .onTouchesUp((event, manager) => {
          'worklet';
          for (const finger of event.changedTouches) {
            if (!fingerIds.get().includes(finger.id)) continue;
            fingerIds.set(fingerIds.get().filter((id) => id !== finger.id));
            handlers.onUp(touchOf(finger));
          }
          if (fingerIds.get().length === 0) manager.end();
        })
        .onTouchesCancelled((_event, manager) => {
          'worklet';
          if (fingerIds.get().length === 0) return;
          cancelFingers(fingerIds, handlers);
          if (OUTLIVES_CANCEL) manager.end();
        }),
    [fingerIds, follow, handlers],
  );

  const cancel = useEffectEvent(() => runOnUiThread(cancelFingers, fingerIds, handlers));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') cancel();
    });
    return () => {
      subscription.remove();
      cancel();
    };
  }, []);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.surface, style]} {...view} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // A browser ties a touch to the element it landed on, and drops it if that child unmounts.
  surface: { pointerEvents: 'box-only' },
});
