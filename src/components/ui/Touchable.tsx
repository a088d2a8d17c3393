import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { haptic, type HapticKind } from '@/lib/haptics';
import { opacities, sizes } from '@/theme';

import { PressArea } from './PressArea';

export interface TouchableProps {
  /** What a screen reader calls it. */
  label: string;
  role?: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox';
  /** A toggle's state: pressed for a button, selected for a tab, checked for the others. */
  active?: boolean | undefined;
  disabled?: boolean | undefined;
  feel?: HapticKind | 'none';
  onPress?: (() => void) | undefined;
  /** Also by a right click, or by holding Enter. */
  onLongPress?: (() => void) | undefined;
  /** For pads, which act as the finger lands. `onPressOut` always follows. */
  onPressIn?: (() => void) | undefined;
  onPressOut?: (() => void) | undefined;
  style?: StyleProp<ViewStyle>;
  /** Replaces the usual shrink and fade. */
  pressedStyle?: StyleProp<ViewStyle>;
  testID?: string | undefined;
  children?: ReactNode;
}

function stateAttribute(role: TouchableProps['role']): string {
  if (role === 'button') return Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';
  return role === 'tab' ? 'aria-selected' : 'aria-checked';
}

/** The base of every control. Put two side by side rather than one inside another. */
export function Touchable({
  label,
  role = 'button',
  active,
  disabled = false,
  feel = 'light',
  onPress,
  onLongPress,
  onPressIn,
  onPressOut,
  style,
  pressedStyle = styles.pressed,
  testID,
  children,
}: TouchableProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const actsOnLanding = onPressIn !== undefined;

  const act = (action: (() => void) | undefined): void => {
    if (action && feel !== 'none') haptic(feel);
    action?.();
  };

  return (
    <PressArea
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      {...{ [stateAttribute(role)]: active }}
      testID={testID}
      disabled={disabled}
      holds={actsOnLanding}
      onPressedChange={(down) => {
        if (down) act(onPressIn);
        else onPressOut?.();
        setPressed(down);
      }}
      onPress={() => act(onPress)}
      onLongPress={onLongPress && (() => act(onLongPress))}
      style={[styles.box, style, pressed && pressedStyle, disabled && styles.disabled]}
    >
      {children}
    </PressArea>
  );
}

const styles = StyleSheet.create({
  box: { minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: opacities.pressed, transform: [{ scale: 0.97 }] },
  disabled: { opacity: opacities.disabled },
});
