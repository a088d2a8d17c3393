import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { LONG_PRESS_MS, PRESS_SLOP, type PressAreaProps } from './press-area';

const UNLIMITED = 1e6;

/**
 * React Native's own Pressable goes through a single responder, so it is deaf while another
 * finger scratches. Gesture handlers each follow their own finger.
 */
export function PressArea({
  disabled,
  holds,
  onPressedChange,
  onPress,
  onLongPress,
  ...view
}: PressAreaProps): ReactElement {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!disabled)
    .maxDuration(UNLIMITED)
    .maxDistance(holds ? UNLIMITED : PRESS_SLOP)
    .shouldCancelWhenOutside(!holds)
    .onBegin(() => onPressedChange(true))
    .onStart(onPress)
    .onFinalize(() => onPressedChange(false));
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .enabled(!disabled && onLongPress !== undefined)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(PRESS_SLOP)
    .onStart(() => onLongPress?.());

  const activate = (): void => {
    if (disabled) return;
    onPressedChange(true);
    onPress();
    onPressedChange(false);
  };

  return (
    <GestureDetector gesture={Gesture.Race(tap, longPress)}>
      <View
        accessible
        focusable={!disabled}
        collapsable={false}
        onAccessibilityTap={activate}
        accessibilityActions={[
          { name: 'activate' },
          ...(onLongPress ? [{ name: 'longpress' }] : []),
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'longpress' ? onLongPress?.() : activate()
        }
        {...view}
      />
    </GestureDetector>
  );
}
