import {
  useEffect,
  useRef,
  type KeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
  type TouchEvent,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { LONG_PRESS_MS, PRESS_SLOP, type PressAreaProps } from './press-area';

interface Press {
  x: number;
  y: number;
  longPressTimer: number;
}

const PRESS_KEYS = ['Enter', ' '];

// A browser sends no click for any finger of a touch with several, so those press on lifting.
let severalFingers = false;
document.addEventListener('pointerdown', (event) => (severalFingers = !event.isPrimary), true);

/** A lone pointer presses by its click, which the browser withholds from a tap that stops a scroll. */
export function PressArea({
  disabled,
  holds,
  onPressedChange,
  onPress,
  onLongPress,
  style,
  ...view
}: PressAreaProps): ReactElement {
  const press = useRef<Press | null>(null);
  /** The press became a drag or a long press, so its release and click do nothing. */
  const spent = useRef(false);
  useEffect(() => () => window.clearTimeout(press.current?.longPressTimer), []);

  const end = (): void => {
    if (!press.current) return;
    window.clearTimeout(press.current.longPressTimer);
    press.current = null;
    onPressedChange(false);
  };
  const cancel = (): void => {
    if (press.current) spent.current = true;
    end();
  };
  const longPress = (): void => {
    if (!onLongPress || spent.current) return;
    cancel();
    onLongPress();
  };
  const begin = (x: number, y: number): void => {
    spent.current = false;
    press.current = { x, y, longPressTimer: window.setTimeout(longPress, LONG_PRESS_MS) };
    onPressedChange(true);
  };
  const release = (): void => {
    if (press.current && !disabled) onPress();
    cancel();
  };

  const handlers = {
    onPointerDown: (event: PointerEvent) => {
      spent.current = false;
      if (disabled || press.current || event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      begin(event.clientX, event.clientY);
    },
    onPointerMove: ({ clientX, clientY }: PointerEvent) => {
      const from = press.current;
      if (from && !holds && Math.hypot(clientX - from.x, clientY - from.y) > PRESS_SLOP) cancel();
    },
    onPointerUp: () => (severalFingers ? release() : end()),
    onPointerCancel: cancel,
    onClick: (event: MouseEvent) => {
      if (disabled) return;
      // A screen reader's click can come with no pointer before it, and so no count of clicks.
      if (event.detail === 0) {
        begin(NaN, NaN);
        release();
      } else if (!spent.current) onPress();
    },
    onTouchEnd: (event: TouchEvent) => {
      // Otherwise the click would land on whatever a long press has opened under the finger.
      if (spent.current && event.cancelable) event.preventDefault();
    },
    onContextMenu: (event: MouseEvent) => {
      event.preventDefault();
      if (!disabled) longPress();
    },
    onKeyDown: (event: KeyboardEvent) => {
      if (!PRESS_KEYS.includes(event.key)) return;
      event.preventDefault();
      if (!disabled && !event.repeat && !press.current) begin(NaN, NaN);
    },
    onKeyUp: (event: KeyboardEvent) => {
      if (!PRESS_KEYS.includes(event.key)) return;
      event.preventDefault();
      release();
    },
    onBlur: cancel,
  };

  return (
    <View
      tabIndex={disabled ? -1 : 0}
      style={[styles.area, holds && styles.held, !disabled && styles.enabled, style]}
      {...view}
      // react-native-web hands these the DOM's events, which React Native's types do not know.
      {...(handlers as unknown as ViewProps)}
    />
  );
}

const styles = StyleSheet.create({
  area: { pointerEvents: 'box-only', userSelect: 'none', touchAction: 'manipulation' },
  held: { touchAction: 'none' },
  enabled: { cursor: 'pointer' },
});
