import type { ComponentProps, ReactElement } from 'react';
import type { View } from 'react-native';
import Animated from 'react-native-reanimated';

/**
 * `will-change` saves painting the view again each time it moves. Chromium would still sort the
 * whole page into layers, unless the view has a transform animation: this one never starts.
 */
function giveOwnLayer(view: View | null): void {
  if (!(view instanceof HTMLElement)) return;
  view.style.willChange = 'transform';
  view.animate({ transform: 'none' }, { delay: 1000, duration: 1 }).pause();
}

export function MovingView(props: ComponentProps<typeof Animated.View>): ReactElement {
  return <Animated.View {...props} ref={giveOwnLayer} />;
}
